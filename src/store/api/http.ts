import type { Dispatch } from '@reduxjs/toolkit';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { API_URL } from '../../utils/device/settings';
import { accountClosed, tokenRefused } from '../session/sessionEvents';
import { failureOfReply, type Result, UNREACHABLE } from './failure';

// Longer than the 15 seconds that the server allows the receipt reader.
const TIMEOUT_MS = 30_000;

function resultOf<Data>({ status, data, headers }: AxiosResponse): Result<Data> {
  // A Wi-Fi sign-in page also answers 200, and must not pass for the server's reply.
  if (status === 204 || (status < 300 && typeof data === 'object')) return { data: data || null };
  return { error: failureOfReply(status, data, Number(headers['retry-after']) * 1000 || 0) };
}

/** Never rejects. */
export function callServer<Data>(config: AxiosRequestConfig, token: string | null): Promise<Result<Data>> {
  const headers = { ...config.headers, Authorization: token && `Bearer ${token}` };
  return axios
    .request({ baseURL: API_URL, timeout: TIMEOUT_MS, validateStatus: null, ...config, headers })
    .then(resultOf<Data>, () => ({ error: UNREACHABLE }));
}

/** The server as one sign-in sees it. Once that sign-in ends, nothing more is sent and late replies are dropped. */
export type SessionClient = {
  isCurrent: () => boolean;
  call: <Data>(config: AxiosRequestConfig) => Promise<Result<Data>>;
};

export function sessionClient(store: { dispatch: Dispatch; getState: () => unknown }): SessionClient {
  const currentToken = (): string | null => (store.getState() as { session: { token: string | null } }).session.token;
  const token = currentToken();
  const isCurrent = (): boolean => token !== null && token === currentToken();

  async function call<Data>(config: AxiosRequestConfig): Promise<Result<Data>> {
    if (!isCurrent()) return { error: UNREACHABLE };
    const result = await callServer<Data>(config, token);
    if (!isCurrent()) return { error: UNREACHABLE };
    if (result.error?.status === 401) {
      const { reason } = result.error;
      if (reason === 'account_deleted') store.dispatch(accountClosed());
      store.dispatch(tokenRefused({ reason }));
    }
    return result;
  }

  return { isCurrent, call };
}
