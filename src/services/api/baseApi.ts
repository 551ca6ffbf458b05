import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { AxiosProgressEvent } from 'axios';
import { clockOffsetMeasured } from '../../store/serverClockSlice';
import type { StoreServices } from '../../store/services';
import { sessionExpired, type SessionState } from '../../store/sessionSlice';
import { selectLanguage, type SettingsState } from '../../store/settingsSlice';
import type { NetworkState } from '../../store/networkSlice';
import { toRequestFailure, type RequestFailure } from './requestFailure';

interface ApiRequest {
  url: string;
  method?: string;
  params?: object;
  body?: unknown;
  timeoutMs?: number;
  onUploadProgress?(event: AxiosProgressEvent): void;
}

interface RequestState {
  session: SessionState;
  settings: SettingsState;
  network: NetworkState;
}

const sendRequest: BaseQueryFn<ApiRequest, unknown, RequestFailure> = async (
  request,
  queryApi,
) => {
  const { httpClient, responseCache } = queryApi.extra as StoreServices;
  const getState = () => queryApi.getState() as RequestState;
  const { token } = getState().session;
  const { url, method = 'GET', params } = request;
  const cacheKey =
    method === 'GET' ? httpClient.getUri({ baseURL: '', url, params }) : null;
  const readCache = async () =>
    cacheKey === null ? undefined : responseCache.readResponse(cacheKey);

  // Without a connection the request could wait for the whole timeout before the cache is read.
  const offlineData = getState().network.isOffline
    ? await readCache()
    : undefined;
  if (offlineData !== undefined) {
    return { data: offlineData };
  }

  try {
    const { data } = await httpClient.request({
      url,
      method,
      params,
      data: request.body,
      timeout: request.timeoutMs,
      signal: queryApi.signal,
      onUploadProgress: request.onUploadProgress,
      headers: {
        'Accept-Language': selectLanguage(getState()),
        Authorization: token && `Bearer ${token}`,
      },
    });
    // Measured here because a cached response repeats an old `serverTime`.
    if (typeof data?.serverTime === 'string') {
      queryApi.dispatch(
        clockOffsetMeasured(Date.parse(data.serverTime) - Date.now()),
      );
    }
    // A response that arrives after sign-out must not repopulate the cleared cache.
    if (cacheKey !== null && getState().session.token === token) {
      responseCache.writeResponse(cacheKey, data);
    }
    return { data };
  } catch (error) {
    const failure = toRequestFailure(error);
    if (
      failure.kind === 'refused' &&
      failure.status === 401 &&
      token &&
      getState().session.token === token
    ) {
      queryApi.dispatch(sessionExpired());
    }
    const cachedData =
      failure.kind === 'network' || failure.kind === 'timeout'
        ? await readCache()
        : undefined;
    return cachedData === undefined ? { error: failure } : { data: cachedData };
  }
};

export const baseApi = createApi({
  baseQuery: sendRequest,
  endpoints: () => ({}),
  refetchOnFocus: true,
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: 15,
});
