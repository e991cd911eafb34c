import { PAGING_OPTIONS, queryApi } from './queryApi';

export const {
  useTransferLogsQuery,
  useInterruptedLogQuery,
  useLogSummariesInfiniteQuery,
} = queryApi.injectEndpoints({
  endpoints: builder => ({
    transferLogs: builder.query({
      query: ids => services => services.transferLogRepository.listByIds(ids),
      providesTags: ['TransferLogs'],
    }),
    interruptedLog: builder.query({
      query: deviceId => services =>
        services.transferLogRepository.findInterrupted(deviceId),
      providesTags: ['TransferLogs'],
    }),
    logSummaries: builder.infiniteQuery({
      query:
        ({ pageParam }) =>
        services =>
          services.transferLogRepository.listSummaries(pageParam),
      infiniteQueryOptions: PAGING_OPTIONS,
      providesTags: ['TransferLogs'],
    }),
  }),
});
