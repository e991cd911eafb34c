import { PAGING_OPTIONS, queryApi } from './queryApi';

const LATEST_SNAPSHOTS_PAGE = { limit: 3, offset: 0 };

async function listSnapshotGroups(snapshotRepository, page) {
  const counts = await snapshotRepository.countByDevice(page);
  return Promise.all(
    counts.map(async ({ deviceId, snapshotCount }) => ({
      id: deviceId,
      snapshotCount,
      latestSnapshots: await snapshotRepository.listByDevice(
        deviceId,
        LATEST_SNAPSHOTS_PAGE,
      ),
    })),
  );
}

export const {
  useSnapshotQuery,
  useSnapshotGroupsInfiniteQuery,
  useDeviceSnapshotsInfiniteQuery,
  useAlarmEventsInfiniteQuery,
} = queryApi.injectEndpoints({
  endpoints: builder => ({
    snapshot: builder.query({
      query: id => services => services.snapshotRepository.findById(id),
      providesTags: ['Snapshots'],
    }),
    snapshotGroups: builder.infiniteQuery({
      query:
        ({ pageParam }) =>
        services =>
          listSnapshotGroups(services.snapshotRepository, pageParam),
      infiniteQueryOptions: PAGING_OPTIONS,
      providesTags: ['Snapshots'],
    }),
    deviceSnapshots: builder.infiniteQuery({
      query:
        ({ queryArg: deviceId, pageParam }) =>
        services =>
          services.snapshotRepository.listByDevice(deviceId, pageParam),
      infiniteQueryOptions: PAGING_OPTIONS,
      providesTags: ['Snapshots'],
    }),
    alarmEvents: builder.infiniteQuery({
      query:
        ({ queryArg: deviceId, pageParam }) =>
        services =>
          services.alarmEventRepository.listByDevice(deviceId, pageParam),
      infiniteQueryOptions: PAGING_OPTIONS,
      providesTags: ['Snapshots'],
    }),
  }),
});
