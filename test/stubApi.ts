import axios, { AxiosError } from 'axios';

/**
 * Answers the requests of HTTP clients created afterwards, and returns the list of requests.
 * `responses` maps "GET /path" to a body, or to a function of the request that returns `{ status, data }`.
 */
export function stubApi(responses = {}) {
  const requests = [];
  axios.defaults.adapter = async config => {
    requests.push(config);
    const entry = responses[`${config.method.toUpperCase()} ${config.url}`];
    if (entry === undefined) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const response = {
      status: 200,
      headers: {},
      config,
      ...(typeof entry === 'function' ? await entry(config) : { data: entry }),
    };
    if (response.status >= 400) {
      throw new AxiosError(
        'Request failed',
        AxiosError.ERR_BAD_REQUEST,
        config,
        null,
        response,
      );
    }
    return response;
  };
  return requests;
}
