import { readDeviceSettings } from '../slices/connectionSlice';
import { queryApi } from './queryApi';

// Both take the connection id, so that no result outlives its connection.
export const { useDeviceSettingsQuery, useCountersQuery } =
  queryApi.injectEndpoints({
    endpoints: builder => ({
      deviceSettings: builder.query({
        query: () => (services, dispatch) => dispatch(readDeviceSettings()),
      }),
      counters: builder.query({
        query: () => services => services.link.readCounters(),
        providesTags: ['Counters'],
      }),
    }),
  });
