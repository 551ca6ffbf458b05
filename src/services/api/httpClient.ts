import axios, { type AxiosInstance } from 'axios';

const REQUEST_TIMEOUT_MS = 15_000;

export function createHttpClient(apiBaseUrl: string): AxiosInstance {
  return axios.create({
    baseURL: apiBaseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // Repeats the name of an array parameter without brackets, as Express parses it.
    paramsSerializer: { indexes: null },
    transitional: { clarifyTimeoutError: true },
  });
}
