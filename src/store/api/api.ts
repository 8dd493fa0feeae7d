import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import type { AxiosRequestConfig } from 'axios';
import type { Page } from '../../utils/domain/schemas/fields';
import type { Failure } from './failure';
import { callServer, sessionClient } from './http';

export type Cursor = string | null;

const baseQuery: BaseQueryFn<AxiosRequestConfig & { isOpen?: boolean }, unknown, Failure> = (
  { isOpen, ...config },
  store,
) => (isOpen ? callServer(config, null) : sessionClient(store).call(config));

export const byCursor = {
  initialPageParam: null,
  getNextPageParam: (lastPage: Page<unknown>): Cursor => lastPage.nextCursor,
};

// A record that was just deleted or decided is not read again under the screen that is closing.
export function changedBySettling(_result: unknown, error?: Failure): ('Account' | 'Lists' | 'Record')[] {
  return error ? ['Account', 'Lists', 'Record'] : ['Account', 'Lists'];
}

/** Each feature adds its endpoints, in a file beside this one. */
export const api = createApi({
  baseQuery,
  tagTypes: ['Account', 'Lists', 'Record', 'Payouts'],
  refetchOnFocus: true,
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});
