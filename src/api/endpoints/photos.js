import { api } from '../baseApi';
import { buildPost } from '../requests';

const UPLOAD_TIMEOUT_MS = 120_000;

const buildUpload = ({ file, onProgress }) => {
  const form = new FormData();
  form.append('file', file);
  return {
    ...buildPost('/photos', form),
    // Outside a browser, axios would label the body as URL-encoded.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
  };
};

const photosApi = api.injectEndpoints({
  endpoints: build => ({
    uploadPhoto: build.mutation({
      query: buildUpload,
    }),
  }),
});

export const { useUploadPhotoMutation } = photosApi;
