import { baseApi as api } from './baseApi';
export const addTagTypes = ['System'] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ['System'],
      }),
      getCapabilities: build.query<
        GetCapabilitiesApiResponse,
        GetCapabilitiesApiArg
      >({
        query: () => ({ url: `/capabilities` }),
        providesTags: ['System'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type GetHealthApiResponse = /** status 200 Success */ {
  status: 'ok';
};
export type GetHealthApiArg = void;
export type GetCapabilitiesApiResponse = /** status 200 Success */ Capabilities;
export type GetCapabilitiesApiArg = void;
export type ErrorBody = {
  code: string;
  message: string;
  fieldErrors?: {
    [key: string]: string;
  };
  retryAfterSeconds?: number;
};
export type Capabilities = {
  hasSms: boolean;
  hasConnectedCar: boolean;
  hasCardPayment: boolean;
  customerCenterPhone: string;
};
export const {
  useGetHealthQuery,
  useLazyGetHealthQuery,
  useGetCapabilitiesQuery,
  useLazyGetCapabilitiesQuery,
} = injectedRtkApi;
