const DEBUG_API_URL = 'http://localhost:8000';

/** Builds the app's `config` from the values that .env compiled in. */
export const createConfig = ({ apiUrl, isDebugBuild }) => {
  if (!isDebugBuild && !apiUrl?.startsWith('https://')) {
    throw new Error(
      `API_URL must start with https:// in a release build, received ${apiUrl}`,
    );
  }
  return { apiUrl: (apiUrl || DEBUG_API_URL).replace(/\/+$/, '') };
};
