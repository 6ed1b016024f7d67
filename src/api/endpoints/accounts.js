import { api } from '../baseApi';
import {
  buildDelete,
  buildPatch,
  buildPost,
  buildPut,
  getItems,
} from '../requests';

const accountsApi = api.injectEndpoints({
  endpoints: build => ({
    register: build.mutation({
      query: body => buildPost('/auth/register', body),
    }),
    login: build.mutation({
      query: body => buildPost('/auth/login', body),
    }),
    refreshSession: build.mutation({
      query: () => buildPost('/auth/refresh'),
    }),
    requestEmailLink: build.mutation({
      query: ({ email, language }) =>
        buildPost('/auth/email-link', { email, language }),
    }),
    redeemEmailLink: build.mutation({
      query: body => buildPost('/auth/email-link/redeem', body),
    }),
    changePassword: build.mutation({
      query: body => buildPut('/me/password', body),
    }),
    getMe: build.query({
      query: () => '/me',
      providesTags: ['Me'],
    }),
    updateMe: build.mutation({
      query: changes => buildPatch('/me', changes),
    }),
    deleteMe: build.mutation({
      query: () => buildDelete('/me'),
    }),
    createDataExportLink: build.mutation({
      query: () => buildPost('/me/export-link'),
    }),
    getImpact: build.query({
      query: () => '/me/impact',
      providesTags: ['Impact'],
    }),
    getSocialLinks: build.query({
      query: () => '/social-links',
      transformResponse: getItems,
    }),
  }),
});

export const {
  useRegisterMutation,
  useLoginMutation,
  useRequestEmailLinkMutation,
  useRedeemEmailLinkMutation,
  useChangePasswordMutation,
  useGetMeQuery,
  useUpdateMeMutation,
  useDeleteMeMutation,
  useCreateDataExportLinkMutation,
  useGetImpactQuery,
  useGetSocialLinksQuery,
} = accountsApi;
