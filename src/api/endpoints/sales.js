import { api } from '../baseApi';
import { buildGet, buildPost } from '../requests';

const salesApi = api.injectEndpoints({
  endpoints: build => ({
    getSales: build.query({
      query: ({ storeId, ...params }) =>
        buildGet(`/stores/${storeId}/sales`, params),
      providesTags: ['Sales'],
    }),
    createSalesExportLink: build.mutation({
      query: ({ storeId, ...body }) =>
        buildPost(`/stores/${storeId}/sales-export-link`, body),
    }),
  }),
});

export const { useGetSalesQuery, useCreateSalesExportLinkMutation } = salesApi;
