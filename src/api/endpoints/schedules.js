import { api } from '../baseApi';
import { definePagedQuery } from '../pagedQuery';
import { buildDelete, buildGet, buildPatch, buildPost } from '../requests';

const schedulesApi = api.injectEndpoints({
  endpoints: build => ({
    getSchedules: definePagedQuery(build, {
      query: storeId => buildGet(`/stores/${storeId}/schedules`),
      providesTags: ['ScheduleList'],
    }),
    createSchedule: build.mutation({
      query: ({ storeId, ...body }) =>
        buildPost(`/stores/${storeId}/schedules`, body),
      invalidatesTags: ['ScheduleList'],
    }),
    updateSchedule: build.mutation({
      query: ({ scheduleId, ...changes }) =>
        buildPatch(`/schedules/${scheduleId}`, changes),
      invalidatesTags: ['ScheduleList'],
    }),
    deleteSchedule: build.mutation({
      query: scheduleId => buildDelete(`/schedules/${scheduleId}`),
      invalidatesTags: ['ScheduleList'],
    }),
  }),
});

export const {
  useGetSchedulesInfiniteQuery,
  useCreateScheduleMutation,
  useUpdateScheduleMutation,
  useDeleteScheduleMutation,
} = schedulesApi;
