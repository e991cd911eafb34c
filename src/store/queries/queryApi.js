import { createApi } from '@reduxjs/toolkit/query/react';
import { serializeError } from '../../domain/errors';

const PAGE_SIZE = 30;

/** An endpoint's `query` returns a function of `(services, dispatch)`. */
async function runServiceQuery(loadData, { extra, dispatch }) {
  try {
    return { data: await loadData(extra, dispatch) };
  } catch (error) {
    return { error: serializeError(error) };
  }
}

/** Data that is read on demand, from the database or the board, and not kept. */
export const queryApi = createApi({
  reducerPath: 'queries',
  baseQuery: runServiceQuery,
  keepUnusedDataFor: 0,
  tagTypes: ['Counters', 'Snapshots', 'TransferLogs'],
  endpoints: () => ({}),
});

export function invalidateQueries(...tags) {
  return queryApi.util.invalidateTags(tags);
}

/** Options of an infinite query whose `pageParam` is `{limit, offset}`. */
export const PAGING_OPTIONS = {
  initialPageParam: { limit: PAGE_SIZE, offset: 0 },
  getNextPageParam: (lastPage, pages, { limit, offset }) =>
    lastPage.length === limit ? { limit, offset: offset + limit } : undefined,
};
