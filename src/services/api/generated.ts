import { baseApi as api } from './baseApi';
export const addTagTypes = [
  'System',
  'Catalog',
  'Districts',
  'Photos',
  'Auth',
  'Account',
  'Estimates',
  'Vehicles',
  'ConnectedCar',
  'Trends',
  'Tips',
  'SaleRequests',
  'Listings',
  'Favorites',
  'Recommendations',
  'Preferences',
  'AppraiserJobs',
  'MileageQuotes',
  'Orders',
  'Corporate',
] as const;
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
      getReadiness: build.query<GetReadinessApiResponse, GetReadinessApiArg>({
        query: () => ({ url: `/ready` }),
        providesTags: ['System'],
      }),
      getCapabilities: build.query<
        GetCapabilitiesApiResponse,
        GetCapabilitiesApiArg
      >({
        query: () => ({ url: `/capabilities` }),
        providesTags: ['System'],
      }),
      getCatalog: build.query<GetCatalogApiResponse, GetCatalogApiArg>({
        query: () => ({ url: `/catalog` }),
        providesTags: ['Catalog'],
      }),
      getTrims: build.query<GetTrimsApiResponse, GetTrimsApiArg>({
        query: queryArg => ({
          url: `/catalog/trims`,
          params: {
            model: queryArg.model,
            year: queryArg.year,
          },
        }),
        providesTags: ['Catalog'],
      }),
      searchDistricts: build.query<
        SearchDistrictsApiResponse,
        SearchDistrictsApiArg
      >({
        query: queryArg => ({
          url: `/districts`,
          params: {
            query: queryArg.query,
          },
        }),
        providesTags: ['Districts'],
      }),
      listNearbyDistricts: build.query<
        ListNearbyDistrictsApiResponse,
        ListNearbyDistrictsApiArg
      >({
        query: queryArg => ({
          url: `/districts/nearby`,
          params: {
            lat: queryArg.lat,
            lng: queryArg.lng,
          },
        }),
        providesTags: ['Districts'],
      }),
      uploadPhoto: build.mutation<UploadPhotoApiResponse, UploadPhotoApiArg>({
        query: queryArg => ({
          url: `/photos`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Photos'],
      }),
      getPhoto: build.query<GetPhotoApiResponse, GetPhotoApiArg>({
        query: queryArg => ({
          url: `/photos/${encodeURIComponent(String(queryArg.id))}`,
          params: {
            size: queryArg.size,
          },
        }),
        providesTags: ['Photos'],
      }),
      requestSignInCode: build.mutation<
        RequestSignInCodeApiResponse,
        RequestSignInCodeApiArg
      >({
        query: queryArg => ({
          url: `/auth/code`,
          method: 'POST',
          body: queryArg.contact,
        }),
        invalidatesTags: ['Auth'],
      }),
      verifySignInCode: build.mutation<
        VerifySignInCodeApiResponse,
        VerifySignInCodeApiArg
      >({
        query: queryArg => ({
          url: `/auth/verify`,
          method: 'POST',
          body: queryArg.codeSubmission,
        }),
        invalidatesTags: ['Auth'],
      }),
      signUp: build.mutation<SignUpApiResponse, SignUpApiArg>({
        query: queryArg => ({
          url: `/auth/signup`,
          method: 'POST',
          body: queryArg.signUpRequest,
        }),
        invalidatesTags: ['Auth'],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: () => ({ url: `/auth/signout`, method: 'POST' }),
        invalidatesTags: ['Auth'],
      }),
      getCurrentUser: build.query<
        GetCurrentUserApiResponse,
        GetCurrentUserApiArg
      >({
        query: () => ({ url: `/me` }),
        providesTags: ['Account'],
      }),
      updateProfile: build.mutation<
        UpdateProfileApiResponse,
        UpdateProfileApiArg
      >({
        query: queryArg => ({
          url: `/me`,
          method: 'PATCH',
          body: queryArg.profileChanges,
        }),
        invalidatesTags: ['Account'],
      }),
      requestContactCode: build.mutation<
        RequestContactCodeApiResponse,
        RequestContactCodeApiArg
      >({
        query: queryArg => ({
          url: `/me/contact/code`,
          method: 'POST',
          body: queryArg.contact,
        }),
        invalidatesTags: ['Auth'],
      }),
      verifyContact: build.mutation<
        VerifyContactApiResponse,
        VerifyContactApiArg
      >({
        query: queryArg => ({
          url: `/me/contact/verify`,
          method: 'POST',
          body: queryArg.codeSubmission,
        }),
        invalidatesTags: ['Account'],
      }),
      getEstimate: build.query<GetEstimateApiResponse, GetEstimateApiArg>({
        query: queryArg => ({
          url: `/estimates/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['Estimates'],
      }),
      estimateByPlate: build.mutation<
        EstimateByPlateApiResponse,
        EstimateByPlateApiArg
      >({
        query: queryArg => ({
          url: `/vehicles/by-plate`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Vehicles', 'ConnectedCar'],
      }),
      estimateManually: build.mutation<
        EstimateManuallyApiResponse,
        EstimateManuallyApiArg
      >({
        query: queryArg => ({
          url: `/vehicles/manual`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Vehicles'],
      }),
      listMyVehicles: build.query<
        ListMyVehiclesApiResponse,
        ListMyVehiclesApiArg
      >({
        query: () => ({ url: `/me/vehicles` }),
        providesTags: ['Vehicles'],
      }),
      repeatEstimate: build.mutation<
        RepeatEstimateApiResponse,
        RepeatEstimateApiArg
      >({
        query: queryArg => ({
          url: `/me/vehicles/${encodeURIComponent(String(queryArg.id))}/estimates`,
          method: 'POST',
        }),
        invalidatesTags: ['Vehicles', 'ConnectedCar'],
      }),
      removeMyVehicle: build.mutation<
        RemoveMyVehicleApiResponse,
        RemoveMyVehicleApiArg
      >({
        query: queryArg => ({
          url: `/me/vehicles/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Vehicles'],
      }),
      getConnectedCar: build.query<
        GetConnectedCarApiResponse,
        GetConnectedCarApiArg
      >({
        query: () => ({ url: `/me/connected-car` }),
        providesTags: ['ConnectedCar'],
      }),
      linkConnectedCar: build.mutation<
        LinkConnectedCarApiResponse,
        LinkConnectedCarApiArg
      >({
        query: queryArg => ({
          url: `/me/connected-car`,
          method: 'PUT',
          body: queryArg.body,
        }),
        invalidatesTags: ['ConnectedCar'],
      }),
      unlinkConnectedCar: build.mutation<
        UnlinkConnectedCarApiResponse,
        UnlinkConnectedCarApiArg
      >({
        query: () => ({ url: `/me/connected-car`, method: 'DELETE' }),
        invalidatesTags: ['ConnectedCar'],
      }),
      startConnectedCarConsent: build.mutation<
        StartConnectedCarConsentApiResponse,
        StartConnectedCarConsentApiArg
      >({
        query: () => ({ url: `/me/connected-car/consents`, method: 'POST' }),
        invalidatesTags: [],
      }),
      returnFromConnectedCarConsent: build.query<
        ReturnFromConnectedCarConsentApiResponse,
        ReturnFromConnectedCarConsentApiArg
      >({
        query: queryArg => ({
          url: `/connected-car/callback`,
          params: {
            state: queryArg.state,
            code: queryArg.code,
            error: queryArg.error,
          },
        }),
        providesTags: [],
      }),
      getTrends: build.query<GetTrendsApiResponse, GetTrendsApiArg>({
        query: queryArg => ({
          url: `/insights/trends`,
          params: {
            month: queryArg.month,
            metric: queryArg.metric,
            brand: queryArg.brand,
          },
        }),
        providesTags: ['Trends'],
      }),
      getModelTrend: build.query<GetModelTrendApiResponse, GetModelTrendApiArg>(
        {
          query: queryArg => ({
            url: `/insights/trends/${encodeURIComponent(String(queryArg.model))}`,
            params: {
              month: queryArg.month,
              metric: queryArg.metric,
            },
          }),
          providesTags: ['Trends'],
        },
      ),
      getMarketPrice: build.query<
        GetMarketPriceApiResponse,
        GetMarketPriceApiArg
      >({
        query: queryArg => ({
          url: `/insights/market-price`,
          params: {
            model: queryArg.model,
            year: queryArg.year,
            trimId: queryArg.trimId,
          },
        }),
        providesTags: ['Catalog'],
      }),
      listTips: build.query<ListTipsApiResponse, ListTipsApiArg>({
        query: () => ({ url: `/tips` }),
        providesTags: ['Tips'],
      }),
      getInspectionSlots: build.query<
        GetInspectionSlotsApiResponse,
        GetInspectionSlotsApiArg
      >({
        query: () => ({ url: `/inspection-slots` }),
        providesTags: ['SaleRequests'],
      }),
      getBookingEligibility: build.query<
        GetBookingEligibilityApiResponse,
        GetBookingEligibilityApiArg
      >({
        query: queryArg => ({
          url: `/estimates/${encodeURIComponent(String(queryArg.id))}/booking-eligibility`,
        }),
        providesTags: ['SaleRequests'],
      }),
      createSaleRequest: build.mutation<
        CreateSaleRequestApiResponse,
        CreateSaleRequestApiArg
      >({
        query: queryArg => ({
          url: `/sale-requests`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['SaleRequests'],
      }),
      listSaleRequests: build.query<
        ListSaleRequestsApiResponse,
        ListSaleRequestsApiArg
      >({
        query: () => ({ url: `/sale-requests` }),
        providesTags: ['SaleRequests'],
      }),
      getSaleRequest: build.query<
        GetSaleRequestApiResponse,
        GetSaleRequestApiArg
      >({
        query: queryArg => ({
          url: `/sale-requests/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['SaleRequests'],
      }),
      getSaleRequestPhoto: build.query<
        GetSaleRequestPhotoApiResponse,
        GetSaleRequestPhotoApiArg
      >({
        query: queryArg => ({
          url: `/sale-requests/${encodeURIComponent(String(queryArg.id))}/photos/${encodeURIComponent(String(queryArg.photoId))}`,
          params: {
            size: queryArg.size,
          },
        }),
        providesTags: ['SaleRequests'],
      }),
      rescheduleSaleRequest: build.mutation<
        RescheduleSaleRequestApiResponse,
        RescheduleSaleRequestApiArg
      >({
        query: queryArg => ({
          url: `/sale-requests/${encodeURIComponent(String(queryArg.id))}/reschedule`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['SaleRequests'],
      }),
      cancelSaleRequest: build.mutation<
        CancelSaleRequestApiResponse,
        CancelSaleRequestApiArg
      >({
        query: queryArg => ({
          url: `/sale-requests/${encodeURIComponent(String(queryArg.id))}/cancel`,
          method: 'POST',
        }),
        invalidatesTags: ['SaleRequests'],
      }),
      acceptOffer: build.mutation<AcceptOfferApiResponse, AcceptOfferApiArg>({
        query: queryArg => ({
          url: `/sale-requests/${encodeURIComponent(String(queryArg.id))}/accept`,
          method: 'POST',
        }),
        invalidatesTags: ['SaleRequests'],
      }),
      declineOffer: build.mutation<DeclineOfferApiResponse, DeclineOfferApiArg>(
        {
          query: queryArg => ({
            url: `/sale-requests/${encodeURIComponent(String(queryArg.id))}/decline`,
            method: 'POST',
          }),
          invalidatesTags: ['SaleRequests'],
        },
      ),
      searchListings: build.query<
        SearchListingsApiResponse,
        SearchListingsApiArg
      >({
        query: queryArg => ({
          url: `/listings`,
          params: {
            query: queryArg.query,
            brand: queryArg.brand,
            models: queryArg.models,
            hashtags: queryArg.hashtags,
            minYear: queryArg.minYear,
            maxYear: queryArg.maxYear,
            minPriceKrw: queryArg.minPriceKrw,
            maxPriceKrw: queryArg.maxPriceKrw,
            minMileageKm: queryArg.minMileageKm,
            maxMileageKm: queryArg.maxMileageKm,
            sort: queryArg.sort,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['Listings'],
      }),
      countListings: build.query<CountListingsApiResponse, CountListingsApiArg>(
        {
          query: queryArg => ({
            url: `/listings/count`,
            params: {
              query: queryArg.query,
              brand: queryArg.brand,
              models: queryArg.models,
              hashtags: queryArg.hashtags,
              minYear: queryArg.minYear,
              maxYear: queryArg.maxYear,
              minPriceKrw: queryArg.minPriceKrw,
              maxPriceKrw: queryArg.maxPriceKrw,
              minMileageKm: queryArg.minMileageKm,
              maxMileageKm: queryArg.maxMileageKm,
            },
          }),
          providesTags: ['Listings'],
        },
      ),
      getListingFilters: build.query<
        GetListingFiltersApiResponse,
        GetListingFiltersApiArg
      >({
        query: () => ({ url: `/listings/filters` }),
        providesTags: [],
      }),
      getListing: build.query<GetListingApiResponse, GetListingApiArg>({
        query: queryArg => ({
          url: `/listings/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['Listings'],
      }),
      getListingDiagnosis: build.query<
        GetListingDiagnosisApiResponse,
        GetListingDiagnosisApiArg
      >({
        query: queryArg => ({
          url: `/listings/${encodeURIComponent(String(queryArg.id))}/diagnosis`,
        }),
        providesTags: [],
      }),
      getListingMedia: build.query<
        GetListingMediaApiResponse,
        GetListingMediaApiArg
      >({
        query: queryArg => ({
          url: `/media/${encodeURIComponent(String(queryArg.fileName))}`,
        }),
        providesTags: [],
      }),
      lookUpHistory: build.query<LookUpHistoryApiResponse, LookUpHistoryApiArg>(
        {
          query: queryArg => ({
            url: `/history/lookup`,
            method: 'POST',
            body: queryArg.body,
          }),
          providesTags: [],
        },
      ),
      listFavorites: build.query<ListFavoritesApiResponse, ListFavoritesApiArg>(
        {
          query: () => ({ url: `/favorites` }),
          providesTags: ['Favorites', 'Listings'],
        },
      ),
      addFavorite: build.mutation<AddFavoriteApiResponse, AddFavoriteApiArg>({
        query: queryArg => ({
          url: `/favorites/${encodeURIComponent(String(queryArg.id))}`,
          method: 'PUT',
        }),
        invalidatesTags: ['Favorites'],
      }),
      removeFavorite: build.mutation<
        RemoveFavoriteApiResponse,
        RemoveFavoriteApiArg
      >({
        query: queryArg => ({
          url: `/favorites/${encodeURIComponent(String(queryArg.id))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Favorites'],
      }),
      getRecommendations: build.query<
        GetRecommendationsApiResponse,
        GetRecommendationsApiArg
      >({
        query: () => ({ url: `/recommendations` }),
        providesTags: ['Recommendations', 'Listings'],
      }),
      getPreferences: build.query<
        GetPreferencesApiResponse,
        GetPreferencesApiArg
      >({
        query: () => ({ url: `/me/preferences` }),
        providesTags: ['Preferences'],
      }),
      savePreferences: build.mutation<
        SavePreferencesApiResponse,
        SavePreferencesApiArg
      >({
        query: queryArg => ({
          url: `/me/preferences`,
          method: 'PUT',
          body: queryArg.preferences,
        }),
        invalidatesTags: ['Preferences', 'Recommendations'],
      }),
      recordListingView: build.mutation<
        RecordListingViewApiResponse,
        RecordListingViewApiArg
      >({
        query: queryArg => ({
          url: `/listings/${encodeURIComponent(String(queryArg.id))}/views`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      clearRecentViews: build.mutation<
        ClearRecentViewsApiResponse,
        ClearRecentViewsApiArg
      >({
        query: () => ({ url: `/me/recent-views`, method: 'DELETE' }),
        invalidatesTags: ['Recommendations'],
      }),
      getAppraiserSchedule: build.query<
        GetAppraiserScheduleApiResponse,
        GetAppraiserScheduleApiArg
      >({
        query: () => ({ url: `/appraiser/jobs` }),
        providesTags: ['AppraiserJobs'],
      }),
      getAppraiserJob: build.query<
        GetAppraiserJobApiResponse,
        GetAppraiserJobApiArg
      >({
        query: queryArg => ({
          url: `/appraiser/jobs/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['AppraiserJobs'],
      }),
      getMileageQuote: build.query<
        GetMileageQuoteApiResponse,
        GetMileageQuoteApiArg
      >({
        query: queryArg => ({
          url: `/appraiser/jobs/${encodeURIComponent(String(queryArg.id))}/mileage-quote`,
          params: {
            mileage: queryArg.mileage,
          },
        }),
        providesTags: ['MileageQuotes'],
      }),
      submitInspection: build.mutation<
        SubmitInspectionApiResponse,
        SubmitInspectionApiArg
      >({
        query: queryArg => ({
          url: `/appraiser/jobs/${encodeURIComponent(String(queryArg.id))}/inspection`,
          method: 'PUT',
          body: queryArg.body,
        }),
        invalidatesTags: ['AppraiserJobs'],
      }),
      confirmOffer: build.mutation<ConfirmOfferApiResponse, ConfirmOfferApiArg>(
        {
          query: queryArg => ({
            url: `/appraiser/jobs/${encodeURIComponent(String(queryArg.id))}/offer`,
            method: 'POST',
            body: queryArg.body,
          }),
          invalidatesTags: ['AppraiserJobs'],
        },
      ),
      savePayoutAccount: build.mutation<
        SavePayoutAccountApiResponse,
        SavePayoutAccountApiArg
      >({
        query: queryArg => ({
          url: `/sale-requests/${encodeURIComponent(String(queryArg.id))}/payout-account`,
          method: 'PUT',
          body: queryArg.body,
        }),
        invalidatesTags: ['SaleRequests'],
      }),
      startCheckout: build.mutation<
        StartCheckoutApiResponse,
        StartCheckoutApiArg
      >({
        query: queryArg => ({
          url: `/checkouts`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Orders', 'Listings'],
      }),
      getCheckout: build.query<GetCheckoutApiResponse, GetCheckoutApiArg>({
        query: queryArg => ({
          url: `/checkouts/${encodeURIComponent(String(queryArg.listingId))}`,
        }),
        providesTags: ['Orders'],
      }),
      releaseReservation: build.mutation<
        ReleaseReservationApiResponse,
        ReleaseReservationApiArg
      >({
        query: queryArg => ({
          url: `/checkouts/${encodeURIComponent(String(queryArg.listingId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['Orders', 'Listings'],
      }),
      getQuote: build.query<GetQuoteApiResponse, GetQuoteApiArg>({
        query: queryArg => ({
          url: `/checkouts/${encodeURIComponent(String(queryArg.listingId))}/quote`,
          params: {
            depositKrw: queryArg.depositKrw,
          },
        }),
        providesTags: ['Orders'],
      }),
      createOrder: build.mutation<CreateOrderApiResponse, CreateOrderApiArg>({
        query: queryArg => ({
          url: `/orders`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Orders'],
      }),
      listOrders: build.query<ListOrdersApiResponse, ListOrdersApiArg>({
        query: () => ({ url: `/orders` }),
        providesTags: ['Orders'],
      }),
      getOrder: build.query<GetOrderApiResponse, GetOrderApiArg>({
        query: queryArg => ({
          url: `/orders/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ['Orders'],
      }),
      payDepositByCard: build.mutation<
        PayDepositByCardApiResponse,
        PayDepositByCardApiArg
      >({
        query: queryArg => ({
          url: `/orders/${encodeURIComponent(String(queryArg.id))}/card-payment`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Orders', 'Listings'],
      }),
      cancelOrder: build.mutation<CancelOrderApiResponse, CancelOrderApiArg>({
        query: queryArg => ({
          url: `/orders/${encodeURIComponent(String(queryArg.id))}/cancel`,
          method: 'POST',
        }),
        invalidatesTags: ['Orders', 'Listings'],
      }),
      getCorporateOverview: build.query<
        GetCorporateOverviewApiResponse,
        GetCorporateOverviewApiArg
      >({
        query: () => ({ url: `/me/corporate` }),
        providesTags: ['Corporate'],
      }),
      submitBusiness: build.mutation<
        SubmitBusinessApiResponse,
        SubmitBusinessApiArg
      >({
        query: queryArg => ({
          url: `/me/business`,
          method: 'PUT',
          body: queryArg.body,
        }),
        invalidatesTags: ['Corporate'],
      }),
      createInquiry: build.mutation<
        CreateInquiryApiResponse,
        CreateInquiryApiArg
      >({
        query: queryArg => ({
          url: `/corporate-inquiries`,
          method: 'POST',
          body: queryArg.body,
        }),
        invalidatesTags: ['Corporate'],
      }),
      getDeletionStatus: build.query<
        GetDeletionStatusApiResponse,
        GetDeletionStatusApiArg
      >({
        query: () => ({ url: `/me/deletion` }),
        providesTags: ['Account', 'Orders', 'SaleRequests'],
      }),
      requestDeletion: build.mutation<
        RequestDeletionApiResponse,
        RequestDeletionApiArg
      >({
        query: () => ({ url: `/me/deletion`, method: 'POST' }),
        invalidatesTags: ['Account', 'Orders', 'SaleRequests', 'Listings'],
      }),
      withdrawDeletion: build.mutation<
        WithdrawDeletionApiResponse,
        WithdrawDeletionApiArg
      >({
        query: () => ({ url: `/me/deletion`, method: 'DELETE' }),
        invalidatesTags: ['Account', 'Orders', 'SaleRequests'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type GetHealthApiResponse = /** status 200 Success */ {
  status: 'ok';
};
export type GetHealthApiArg = void;
export type GetReadinessApiResponse = /** status 200 Success */ {
  status: 'ready';
};
export type GetReadinessApiArg = void;
export type GetCapabilitiesApiResponse = /** status 200 Success */ Capabilities;
export type GetCapabilitiesApiArg = void;
export type GetCatalogApiResponse = /** status 200 Success */ Catalog;
export type GetCatalogApiArg = void;
export type GetTrimsApiResponse = /** status 200 Success */ TrimList;
export type GetTrimsApiArg = {
  model: string;
  year: number;
};
export type SearchDistrictsApiResponse = /** status 200 Success */ DistrictList;
export type SearchDistrictsApiArg = {
  query: string;
};
export type ListNearbyDistrictsApiResponse =
  /** status 200 Success */ DistrictList;
export type ListNearbyDistrictsApiArg = {
  lat?: number | null;
  lng?: number | null;
};
export type UploadPhotoApiResponse = /** status 201 Success */ Photo;
export type UploadPhotoApiArg = {
  body: {
    file: Blob;
  };
};
export type GetPhotoApiResponse = /** status 200 Success */ Blob;
export type GetPhotoApiArg = {
  id: string;
  size?: 'full' | 'thumbnail';
};
export type RequestSignInCodeApiResponse =
  /** status 200 Success */ CodeDelivery;
export type RequestSignInCodeApiArg = {
  contact: Contact;
};
export type VerifySignInCodeApiResponse =
  /** status 200 Success */ SignInResult;
export type VerifySignInCodeApiArg = {
  codeSubmission: CodeSubmission;
};
export type SignUpApiResponse = /** status 201 Success */ Session;
export type SignUpApiArg = {
  signUpRequest: SignUpRequest;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type GetCurrentUserApiResponse = /** status 200 Success */ User;
export type GetCurrentUserApiArg = void;
export type UpdateProfileApiResponse = /** status 200 Success */ User;
export type UpdateProfileApiArg = {
  profileChanges: ProfileChanges;
};
export type RequestContactCodeApiResponse =
  /** status 200 Success */ CodeDelivery;
export type RequestContactCodeApiArg = {
  contact: Contact;
};
export type VerifyContactApiResponse = /** status 200 Success */ User;
export type VerifyContactApiArg = {
  codeSubmission: CodeSubmission;
};
export type GetEstimateApiResponse = /** status 200 Success */ Estimate;
export type GetEstimateApiArg = {
  id: string;
};
export type EstimateByPlateApiResponse = /** status 201 Success */ Estimate;
export type EstimateByPlateApiArg = {
  body: {
    plate: string;
  };
};
export type EstimateManuallyApiResponse = /** status 201 Success */ Estimate;
export type EstimateManuallyApiArg = {
  body: {
    plate?: string;
    model: string;
    year: number;
    trimId?: string;
    mileage: string;
    options: string[];
  };
};
export type ListMyVehiclesApiResponse = /** status 200 Success */ {
  latestEstimates: Estimate[];
};
export type ListMyVehiclesApiArg = void;
export type RepeatEstimateApiResponse = /** status 201 Success */ Estimate;
export type RepeatEstimateApiArg = {
  id: string;
};
export type RemoveMyVehicleApiResponse = unknown;
export type RemoveMyVehicleApiArg = {
  id: string;
};
export type GetConnectedCarApiResponse = /** status 200 Success */ {
  link?: ConnectedCarLink;
};
export type GetConnectedCarApiArg = void;
export type LinkConnectedCarApiResponse = unknown;
export type LinkConnectedCarApiArg = {
  body: {
    state: string;
    code: string;
  };
};
export type UnlinkConnectedCarApiResponse = unknown;
export type UnlinkConnectedCarApiArg = void;
export type StartConnectedCarConsentApiResponse = /** status 201 Success */ {
  consentUrl: string;
};
export type StartConnectedCarConsentApiArg = void;
export type ReturnFromConnectedCarConsentApiResponse = unknown;
export type ReturnFromConnectedCarConsentApiArg = {
  state?: string;
  code?: string;
  error?: string;
};
export type GetTrendsApiResponse = /** status 200 Success */ Trends;
export type GetTrendsApiArg = {
  /** YYYY-MM. Defaults to the latest month with data. */
  month?: string;
  metric?: TrendMetric;
  brand?: TrendBrandFilter;
};
export type GetModelTrendApiResponse = /** status 200 Success */ ModelTrend;
export type GetModelTrendApiArg = {
  model: string;
  /** YYYY-MM. Defaults to the latest month with data. */
  month?: string;
  metric?: TrendMetric;
};
export type GetMarketPriceApiResponse = /** status 200 Success */ MarketPrice;
export type GetMarketPriceApiArg = {
  model?: string;
  year?: number;
  trimId?: string;
};
export type ListTipsApiResponse = /** status 200 Success */ TipList;
export type ListTipsApiArg = void;
export type GetInspectionSlotsApiResponse =
  /** status 200 Success */ SlotAvailability;
export type GetInspectionSlotsApiArg = void;
export type GetBookingEligibilityApiResponse =
  /** status 200 Success */ BookingEligibility;
export type GetBookingEligibilityApiArg = {
  id: string;
};
export type CreateSaleRequestApiResponse =
  /** status 201 Success */ SaleRequest;
export type CreateSaleRequestApiArg = {
  body: {
    idempotencyKey: string;
    estimateId: string;
    address: AddressInput;
    slotStart: string;
    photoIds?: string[];
  };
};
export type ListSaleRequestsApiResponse =
  /** status 200 Success */ SaleRequestSummary[];
export type ListSaleRequestsApiArg = void;
export type GetSaleRequestApiResponse = /** status 200 Success */ SaleRequest;
export type GetSaleRequestApiArg = {
  id: string;
};
export type GetSaleRequestPhotoApiResponse = /** status 200 Success */ Blob;
export type GetSaleRequestPhotoApiArg = {
  id: string;
  photoId: string;
  size?: 'full' | 'thumbnail';
};
export type RescheduleSaleRequestApiResponse =
  /** status 200 Success */ SaleRequest;
export type RescheduleSaleRequestApiArg = {
  id: string;
  body: {
    slotStart: string;
  };
};
export type CancelSaleRequestApiResponse =
  /** status 200 Success */ SaleRequest;
export type CancelSaleRequestApiArg = {
  id: string;
};
export type AcceptOfferApiResponse = /** status 200 Success */ SaleRequest;
export type AcceptOfferApiArg = {
  id: string;
};
export type DeclineOfferApiResponse = /** status 200 Success */ SaleRequest;
export type DeclineOfferApiArg = {
  id: string;
};
export type SearchListingsApiResponse = /** status 200 Success */ ListingPage;
export type SearchListingsApiArg = {
  query?: string;
  brand?: 'main' | 'premium';
  models?: string[];
  hashtags?: HashtagCode[];
  minYear?: number;
  maxYear?: number;
  minPriceKrw?: number;
  maxPriceKrw?: number;
  minMileageKm?: number;
  maxMileageKm?: number;
  sort?: 'newest' | 'price_asc' | 'price_desc' | 'mileage_asc' | 'year_desc';
  cursor?: string;
  limit?: number;
};
export type CountListingsApiResponse = /** status 200 Success */ ListingCount;
export type CountListingsApiArg = {
  query?: string;
  brand?: 'main' | 'premium';
  models?: string[];
  hashtags?: HashtagCode[];
  minYear?: number;
  maxYear?: number;
  minPriceKrw?: number;
  maxPriceKrw?: number;
  minMileageKm?: number;
  maxMileageKm?: number;
};
export type GetListingFiltersApiResponse =
  /** status 200 Success */ ListingFilters;
export type GetListingFiltersApiArg = void;
export type GetListingApiResponse = /** status 200 Success */ ListingDetail;
export type GetListingApiArg = {
  id: string;
};
export type GetListingDiagnosisApiResponse =
  /** status 200 Success */ Diagnosis;
export type GetListingDiagnosisApiArg = {
  id: string;
};
export type GetListingMediaApiResponse = /** status 200 Success */ Blob;
export type GetListingMediaApiArg = {
  fileName: string;
};
export type LookUpHistoryApiResponse = /** status 200 Success */ {
  report?: HistoryReport;
};
export type LookUpHistoryApiArg = {
  body: {
    plate: string;
  };
};
export type ListFavoritesApiResponse = /** status 200 Success */ FavoriteList;
export type ListFavoritesApiArg = void;
export type AddFavoriteApiResponse = unknown;
export type AddFavoriteApiArg = {
  id: string;
};
export type RemoveFavoriteApiResponse = unknown;
export type RemoveFavoriteApiArg = {
  id: string;
};
export type GetRecommendationsApiResponse =
  /** status 200 Success */ RecommendationList;
export type GetRecommendationsApiArg = void;
export type GetPreferencesApiResponse = /** status 200 Success */ Preferences;
export type GetPreferencesApiArg = void;
export type SavePreferencesApiResponse = /** status 200 Success */ Preferences;
export type SavePreferencesApiArg = {
  preferences: Preferences;
};
export type RecordListingViewApiResponse = unknown;
export type RecordListingViewApiArg = {
  id: string;
  body: {
    installationId?: string;
  };
};
export type ClearRecentViewsApiResponse = unknown;
export type ClearRecentViewsApiArg = void;
export type GetAppraiserScheduleApiResponse =
  /** status 200 Success */ AppraiserSchedule;
export type GetAppraiserScheduleApiArg = void;
export type GetAppraiserJobApiResponse =
  /** status 200 Success */ AppraiserJobDetail;
export type GetAppraiserJobApiArg = {
  id: string;
};
export type GetMileageQuoteApiResponse = /** status 200 Success */ MileageQuote;
export type GetMileageQuoteApiArg = {
  id: string;
  mileage: string;
};
export type SubmitInspectionApiResponse =
  /** status 200 Success */ AppraiserJobDetail;
export type SubmitInspectionApiArg = {
  id: string;
  body: {
    mileage: string;
    notes: string;
    photoIds: string[];
    lines: ManualOfferLine[];
  };
};
export type ConfirmOfferApiResponse =
  /** status 200 Success */ AppraiserJobDetail;
export type ConfirmOfferApiArg = {
  id: string;
  body: {
    offerKrw: number;
    isDeviationConfirmed?: boolean;
  };
};
export type SavePayoutAccountApiResponse =
  /** status 200 Success */ MaskedAccount;
export type SavePayoutAccountApiArg = {
  id: string;
  body: {
    bankCode: BankCode;
    number: string;
    holder: string;
  };
};
export type StartCheckoutApiResponse = /** status 201 Success */ Checkout;
export type StartCheckoutApiArg = {
  body: {
    listingId: string;
    replacesReservation?: boolean;
  };
};
export type GetCheckoutApiResponse = /** status 200 Success */ Checkout;
export type GetCheckoutApiArg = {
  listingId: string;
};
export type ReleaseReservationApiResponse = unknown;
export type ReleaseReservationApiArg = {
  listingId: string;
};
export type GetQuoteApiResponse = /** status 200 Success */ Quote;
export type GetQuoteApiArg = {
  listingId: string;
  depositKrw?: number | null;
};
export type CreateOrderApiResponse = /** status 201 Success */ Order;
export type CreateOrderApiArg = {
  body: {
    idempotencyKey: string;
    listingId: string;
    depositKrw: number;
    payment:
      | {
          method: 'instalment';
          termMonths: number;
          depositChannel: DepositChannel;
        }
      | {
          method: 'card';
        }
      | {
          method: 'cash';
        };
    address: AddressInput;
    contactPhone: string;
  };
};
export type ListOrdersApiResponse = /** status 200 Success */ OrderSummary[];
export type ListOrdersApiArg = void;
export type GetOrderApiResponse = /** status 200 Success */ Order;
export type GetOrderApiArg = {
  id: string;
};
export type PayDepositByCardApiResponse = /** status 200 Success */ Order;
export type PayDepositByCardApiArg = {
  id: string;
  body: {
    cardCode: string;
  };
};
export type CancelOrderApiResponse = /** status 200 Success */ Order;
export type CancelOrderApiArg = {
  id: string;
};
export type GetCorporateOverviewApiResponse =
  /** status 200 Success */ CorporateOverview;
export type GetCorporateOverviewApiArg = void;
export type SubmitBusinessApiResponse = unknown;
export type SubmitBusinessApiArg = {
  body: {
    businessNo: string;
    company: string;
  };
};
export type CreateInquiryApiResponse =
  /** status 201 Success */ CorporateInquiry;
export type CreateInquiryApiArg = {
  body: {
    businessNo: string;
    company: string;
    idempotencyKey: string;
    contactPhone: string;
    vehicleCount: number;
    direction: InquiryDirection;
  };
};
export type GetDeletionStatusApiResponse =
  /** status 200 Success */ DeletionStatus;
export type GetDeletionStatusApiArg = void;
export type RequestDeletionApiResponse =
  /** status 200 Success */ DeletionStatus;
export type RequestDeletionApiArg = void;
export type WithdrawDeletionApiResponse =
  /** status 200 Success */ DeletionStatus;
export type WithdrawDeletionApiArg = void;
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
export type LocalizedText = {
  en: string;
  ko: string;
};
export type CatalogModel = {
  model: string;
  name: LocalizedText;
  brand: 'main' | 'premium';
  bodyType:
    'cityCar' | 'sedan' | 'fastback' | 'compactSuv' | 'largeSuv' | 'van';
  years: number[];
};
export type Catalog = {
  modelVersion: string;
  dataMonth: string;
  brands: {
    brand: 'main' | 'premium';
    name: LocalizedText;
  }[];
  options: {
    code: string;
    name: LocalizedText;
  }[];
  models: CatalogModel[];
};
export type Trim = {
  trimId: string;
  name: LocalizedText;
  generation: string;
  fuel: 'gasoline' | 'diesel' | 'hybrid' | 'lpg' | 'electric' | 'hydrogen';
  sampleCount: number;
  usualOptions: string[];
};
export type TrimList = {
  usualOptions: string[];
  trims: Trim[];
};
export type District = {
  code: string;
  name: LocalizedText;
  province: LocalizedText;
  fullName: LocalizedText;
  lat: number;
  lng: number;
};
export type DistrictList = {
  districts: District[];
};
export type Photo = {
  id: string;
  url: string;
  thumbnailUrl: string;
};
export type CodeDelivery = {
  resendAfterSeconds: number;
  expiresInSeconds: number;
};
export type Contact =
  | {
      channel: 'sms';
      recipient: string;
    }
  | {
      channel: 'email';
      recipient: string;
    };
export type AccountType = 'individual' | 'corporate';
export type User = {
  id: string;
  role: 'member' | 'corporate' | 'appraiser';
  accountType: AccountType;
  name: string;
  phone: string;
  isPhoneVerified: boolean;
  email: string | null;
  businessNo: string | null;
  createdAt: string;
  deletionRequestedAt: string | null;
};
export type Session = {
  token: string;
  user: User;
};
export type SignInResult =
  | {
      status: 'signedIn';
      session: Session;
    }
  | {
      status: 'signUpRequired';
      signUpToken: string;
    };
export type CodeSubmission = {
  contact: Contact;
  code: string;
};
export type SignUpRequest = {
  signUpToken: string;
  name: string;
  phone: string;
  accountType: AccountType;
};
export type ProfileChanges = {
  name?: string;
  phone?: string;
};
export type Vehicle = {
  id: string;
  plate: string | null;
  brand: 'main' | 'premium';
  model: string;
  modelName: LocalizedText;
  bodyType:
    'cityCar' | 'sedan' | 'fastback' | 'compactSuv' | 'largeSuv' | 'van';
  year: number;
  trimId: string | null;
  trimName: {
    en: string;
    ko: string;
  } | null;
  mileageKm: number;
  options: string[];
  source: 'connected' | 'manual';
};
export type Estimate = {
  id: string;
  vehicle: Vehicle;
  modelValueKrw: number;
  optionLines: {
    option: string;
    name: LocalizedText;
    valueKrw: number;
  }[];
  baseKrw: number;
  lowKrw: number;
  highKrw: number;
  listingCount: number;
  isDataThin: boolean;
  dataMonth: string;
  modelVersion: string;
  createdAt: string;
};
export type ConnectedCarLink = {
  model: string;
  modelName: LocalizedText;
  bodyType:
    'cityCar' | 'sedan' | 'fastback' | 'compactSuv' | 'largeSuv' | 'van';
  year: number;
  plate: string;
  linkedAt: string;
  isExpired: boolean;
};
export type TrendMetric = 'views' | 'sales';
export type TrendBrandFilter = 'all' | 'main' | 'premium';
export type TrendComparisonStatus =
  'comparable' | 'no_data' | 'other_source' | 'incomplete';
export type TrendComparison = {
  month: string;
  status: TrendComparisonStatus;
  /** Both sides cover the first this many days. Null for whole months. */
  dayCount: number | null;
  currentTotal: number | null;
  earlierTotal: number | null;
  /** 0.25 is +25%. Null when the months are not comparable or the earlier value is 0. */
  change: number | null;
};
export type TrendItem = {
  rank: number;
  /** The English name, which identifies the model. */
  model: string;
  name: LocalizedText;
  brand: 'main' | 'premium';
  bodyType:
    'cityCar' | 'sedan' | 'fastback' | 'compactSuv' | 'largeSuv' | 'van';
  value: number;
  share: number;
  previousValue: number | null;
  previousRank: number | null;
  /** Positive for a rise. */
  rankChange: number | null;
  isNew: boolean;
  /** 0.25 is +25%. Null when the months are not comparable or the earlier value is 0. */
  change: number | null;
};
export type Trends = {
  month: string;
  metric: TrendMetric;
  brand: TrendBrandFilter;
  /** Oldest first. */
  availableMonths: string[];
  /** Null for the marketplace's own count. */
  source: string | null;
  isPartial: boolean;
  /** Days counted so far, including today. Null for a whole or imported month. */
  elapsedDayCount: number | null;
  total: number;
  previousMonth: TrendComparison;
  sameMonthLastYear: TrendComparison;
  biggestRiser: {
    model: string;
    name: LocalizedText;
    rank: number;
    rankChange: number;
  } | null;
  items: TrendItem[];
};
export type ModelTrendMonth = {
  month: string;
  /** Null when the month has no data for any model. */
  value: number | null;
  /** Null for the marketplace's own count. */
  source: string | null;
  isPartial: boolean;
  /** Among all brands. */
  rank: number | null;
  share: number | null;
  comparisonStatus: TrendComparisonStatus;
  /** Both sides cover the first this many days. Null for whole months. */
  comparedDayCount: number | null;
  /** 0.25 is +25%. Null when the months are not comparable or the earlier value is 0. */
  change: number | null;
};
export type ModelTrend = {
  /** The English name, which identifies the model. */
  model: string;
  name: LocalizedText;
  brand: 'main' | 'premium';
  bodyType:
    'cityCar' | 'sedan' | 'fastback' | 'compactSuv' | 'largeSuv' | 'van';
  metric: TrendMetric;
  /** Twelve months, oldest first. */
  months: ModelTrendMonth[];
};
export type PricePoint = {
  mileageKm: number;
  lowKrw: number;
  typicalKrw: number;
  highKrw: number;
  estimateLowKrw: number;
  estimateHighKrw: number;
};
export type MarketPrice = {
  car: CatalogModel;
  year: number;
  trim: {
    trimId: string;
    name: LocalizedText;
    generation: string;
    fuel: 'gasoline' | 'diesel' | 'hybrid' | 'lpg' | 'electric' | 'hydrogen';
    sampleCount: number;
    usualOptions: string[];
  } | null;
  points: PricePoint[];
  defaultMileageKm: number;
  sampleCount: number;
  isYearInferred: boolean;
  isDataThin: boolean;
  dataMonth: string;
};
export type TipBlock = {
  type: 'heading' | 'paragraph' | 'bullet' | 'step' | 'callout';
  text: string;
  stepNumber?: number;
};
export type Tip = {
  slug: string;
  topic: 'buying' | 'selling';
  cover:
    | 'chart'
    | 'checklist'
    | 'document'
    | 'tire'
    | 'coins'
    | 'shield'
    | 'key'
    | 'tag';
  action: 'browseCars' | 'sellCar' | 'marketPrice' | 'historyLookup';
  title: LocalizedText;
  summary: LocalizedText;
  blocks: {
    en: TipBlock[];
    ko: TipBlock[];
  };
  readingMinutes: {
    en: number;
    ko: number;
  };
  publishedAt: string;
};
export type TipList = {
  items: Tip[];
};
export type SlotAvailability = {
  hasAppraisers: boolean;
  days: {
    date: string;
    slots: {
      start: string;
      isAvailable: boolean;
    }[];
  }[];
};
export type BookingEligibility = {
  estimate: Estimate;
  openSaleRequestId: string | null;
  blocker:
    ('deletionRequested' | 'estimateExpired' | 'visitLimit' | null) | null;
};
export type SaleState =
  | 'requested'
  | 'scheduled'
  | 'inspected'
  | 'offered'
  | 'accepted'
  | 'declined'
  | 'paid'
  | 'cancelled';
export type Findings = {
  mileageKm: number;
  notes: string;
  photos: Photo[];
  submittedAt: string;
};
export type OfferLine = {
  reason:
    | 'mileage'
    | 'bodywork'
    | 'accidentRepair'
    | 'tires'
    | 'interior'
    | 'mechanical'
    | 'equipment'
    | 'serviceHistory'
    | 'condition'
    | 'other';
  detail: string;
  amountKrw: number;
};
export type ItemizedOffer = {
  baseKrw: number;
  lines: OfferLine[];
  totalKrw: number;
};
export type BankCode =
  | '004'
  | '088'
  | '020'
  | '081'
  | '011'
  | '003'
  | '090'
  | '092'
  | '089'
  | '023'
  | '027'
  | '031'
  | '032'
  | '039'
  | '034'
  | '037'
  | '035'
  | '007'
  | '002'
  | '012'
  | '045'
  | '048'
  | '050'
  | '071';
export type SaleRequest = {
  id: string;
  state: SaleState;
  isOpen: boolean;
  estimate: Estimate;
  slotStart: string;
  slotProblem: ('missed' | 'noAppraiser' | null) | null;
  finalOfferKrw: number | null;
  offerExpiresAt: string | null;
  isOfferExpired: boolean;
  needsPayoutAccount: boolean;
  createdAt: string;
  updatedAt: string;
  address: LocalizedText;
  lat: number;
  lng: number;
  photos: Photo[];
  appraiser: {
    name: string;
    phone: string;
  } | null;
  inspection: {
    findings: Findings;
    offer: ItemizedOffer;
  } | null;
  payoutAccount: {
    bankCode: BankCode;
    maskedNumber: string;
    holder: string;
  } | null;
  serverTime: string;
  canCancel: boolean;
  canReschedule: boolean;
  events: {
    state: SaleState;
    actor: 'seller' | 'appraiser' | 'operator' | 'system';
    reason:
      | (
          | 'rescheduled'
          | 'visitMissed'
          | 'appraiserDeactivated'
          | 'expired'
          | null
        )
      | null;
    createdAt: string;
  }[];
};
export type AddressInput = {
  districtCode: string;
  lat: number;
  lng: number;
  detail: string;
};
export type SaleRequestSummary = {
  id: string;
  state: SaleState;
  isOpen: boolean;
  estimate: Estimate;
  slotStart: string;
  slotProblem: ('missed' | 'noAppraiser' | null) | null;
  finalOfferKrw: number | null;
  offerExpiresAt: string | null;
  isOfferExpired: boolean;
  needsPayoutAccount: boolean;
  createdAt: string;
  updatedAt: string;
};
export type HashtagCode =
  | 'family'
  | 'first_car'
  | 'commute'
  | 'camping'
  | 'eco'
  | 'fuel_saver'
  | 'low_mileage'
  | 'nearly_new'
  | 'one_owner'
  | 'fully_loaded'
  | 'business'
  | 'sporty';
export type Hashtag = {
  code: HashtagCode;
  name: LocalizedText;
};
export type ListingSummary = {
  id: string;
  brand: 'main' | 'premium';
  model: string;
  modelName: LocalizedText;
  trimName: {
    en: string;
    ko: string;
  } | null;
  bodyType:
    'cityCar' | 'sedan' | 'fastback' | 'compactSuv' | 'largeSuv' | 'van';
  year: number;
  fuel: 'gasoline' | 'diesel' | 'hybrid' | 'lpg' | 'electric' | 'hydrogen';
  fuelName: LocalizedText;
  color:
    | 'white'
    | 'silver'
    | 'gray'
    | 'black'
    | 'blue'
    | 'red'
    | 'green'
    | 'beige'
    | 'brown'
    | 'orange'
    | 'yellow';
  mileageKm: number;
  priceKrw: number;
  hashtags: Hashtag[];
  thumbnailUrl: string;
  photoUrl: string;
  state: 'available' | 'reserved' | 'sold';
  market: {
    level: 'below' | 'fair' | 'above';
    marketPriceKrw: number;
    lowKrw: number;
    highKrw: number;
    differenceKrw: number;
  } | null;
};
export type ListingPage = {
  items: ListingSummary[];
  nextCursor: string | null;
};
export type ListingCount = {
  count: number;
  isCapped: boolean;
};
export type ListingFilters = {
  hashtags: Hashtag[];
  bounds: {
    year: {
      min: number;
      max: number;
    };
    priceKrw: {
      min: number;
      max: number;
    };
    mileageKm: {
      min: number;
      max: number;
    };
  } | null;
};
export type DiagnosisItem = {
  code: string;
  name: LocalizedText;
  result: 'pass' | 'repaired' | 'replaced';
};
export type DiagnosisSummary = {
  itemTotal: number;
  passedCount: number;
  repairedCount: number;
  replacedCount: number;
  inspectedOn: string;
  categories: {
    code:
      | 'exterior'
      | 'frame'
      | 'interior'
      | 'electronics'
      | 'engine_room'
      | 'underbody'
      | 'wheels'
      | 'road_test';
    name: LocalizedText;
    itemTotal: number;
    passedCount: number;
    repairedCount: number;
    replacedCount: number;
  }[];
  findings: DiagnosisItem[];
};
export type Sensory = {
  tireTreadMm: {
    frontLeft: number;
    frontRight: number;
    rearLeft: number;
    rearRight: number;
  };
  airQualityIndex: number;
  engineNoiseDb: number;
  engineAudioUrl: string;
};
export type ListingDetail = {
  id: string;
  brand: 'main' | 'premium';
  model: string;
  modelName: LocalizedText;
  trimName: {
    en: string;
    ko: string;
  } | null;
  bodyType:
    'cityCar' | 'sedan' | 'fastback' | 'compactSuv' | 'largeSuv' | 'van';
  year: number;
  fuel: 'gasoline' | 'diesel' | 'hybrid' | 'lpg' | 'electric' | 'hydrogen';
  fuelName: LocalizedText;
  color:
    | 'white'
    | 'silver'
    | 'gray'
    | 'black'
    | 'blue'
    | 'red'
    | 'green'
    | 'beige'
    | 'brown'
    | 'orange'
    | 'yellow';
  mileageKm: number;
  priceKrw: number;
  hashtags: Hashtag[];
  thumbnailUrl: string;
  photoUrl: string;
  state: 'available' | 'reserved' | 'sold';
  market: {
    level: 'below' | 'fair' | 'above';
    marketPriceKrw: number;
    lowKrw: number;
    highKrw: number;
    differenceKrw: number;
  } | null;
  plate: string;
  brandName: LocalizedText;
  trimId: string | null;
  colorName: LocalizedText;
  options: {
    code: string;
    name: LocalizedText;
  }[];
  photos: {
    url: string;
    thumbnailUrl: string;
  }[];
  listedAt: string;
  diagnosis: DiagnosisSummary;
  sensory: Sensory;
  history: {
    ownershipStatus: 'normal' | 'seized' | 'mortgaged';
    maintenanceCount: number;
    lastMaintenanceDate: string | null;
    accidentCount: number;
    accidentCostKrw: number;
    inspectionCount: number;
    lastInspection: {
      date: string;
      result: 'pass' | 'fail';
    } | null;
    fetchedAt: string;
  } | null;
  isReservedByViewer: boolean;
  reservedUntil: string | null;
};
export type DiagnosisCategory = {
  code:
    | 'exterior'
    | 'frame'
    | 'interior'
    | 'electronics'
    | 'engine_room'
    | 'underbody'
    | 'wheels'
    | 'road_test';
  name: LocalizedText;
  itemTotal: number;
  passedCount: number;
  repairedCount: number;
  replacedCount: number;
  items: DiagnosisItem[];
};
export type Diagnosis = {
  itemTotal: number;
  passedCount: number;
  repairedCount: number;
  replacedCount: number;
  inspectedOn: string;
  categories: DiagnosisCategory[];
};
export type HistoryReport = {
  plate: string;
  ownershipStatus: 'normal' | 'seized' | 'mortgaged';
  maintenance: {
    date: string;
    km: number;
    work: LocalizedText;
  }[];
  accidents: {
    date: string;
    costKrw: number;
    parts: LocalizedText[];
  }[];
  inspections: {
    date: string;
    result: 'pass' | 'fail';
  }[];
  fetchedAt: string;
};
export type FavoriteList = {
  items: ListingSummary[];
};
export type RecommendationReason =
  | {
      type: 'similar_to_favorite';
      modelName: LocalizedText;
    }
  | {
      type: 'similar_to_viewed';
      modelName: LocalizedText;
    }
  | {
      type: 'similar_to_owned';
      modelName: LocalizedText;
    }
  | {
      type: 'hashtag';
      hashtagName: LocalizedText;
    }
  | {
      type: 'within_budget';
      budgetKrw: number;
    }
  | {
      type: 'popular';
    }
  | {
      type: 'new_arrival';
    };
export type Recommendation = {
  listing: ListingSummary;
  reason: RecommendationReason;
};
export type RecommendationList = {
  isPersonalized: boolean;
  items: Recommendation[];
};
export type Preferences = {
  budgetKrw: number | null;
  hashtags: HashtagCode[];
};
export type AppraiserJob = {
  id: string;
  status: 'scheduled' | 'inspected' | 'offered';
  slotStart: string;
  estimate: Estimate;
  districtName: LocalizedText;
  location: {
    address: LocalizedText;
    lat: number;
    lng: number;
  } | null;
  finalOfferKrw: number | null;
};
export type AppraiserSchedule = {
  date: string;
  unfinished: AppraiserJob[];
  today: AppraiserJob[];
  upcoming: AppraiserJob[];
};
export type AppraiserJobDetail = {
  id: string;
  status: 'scheduled' | 'inspected' | 'offered';
  slotStart: string;
  estimate: Estimate;
  districtName: LocalizedText;
  location: {
    address: LocalizedText;
    lat: number;
    lng: number;
  } | null;
  finalOfferKrw: number | null;
  seller: {
    name: string;
    phone: string;
  } | null;
  sellerPhotos: Photo[];
  canInspect: boolean;
  inspection: {
    findings: Findings;
    offer: ItemizedOffer;
  } | null;
  offerExpiresAt: string | null;
};
export type MileageQuote = {
  mileageKm: number;
  amountKrw: number | null;
};
export type ManualOfferLine = {
  reason:
    | 'bodywork'
    | 'accidentRepair'
    | 'tires'
    | 'interior'
    | 'mechanical'
    | 'equipment'
    | 'serviceHistory'
    | 'condition'
    | 'other';
  detail: string;
  amountKrw: number;
};
export type MaskedAccount = {
  bankCode: BankCode;
  maskedNumber: string;
  holder: string;
};
export type AffiliatedCard = {
  code: string;
  name: LocalizedText;
};
export type Checkout = {
  listing: ListingSummary;
  status: 'active' | 'expired' | 'released' | 'completed';
  expiresAt: string;
  serverTime: string;
  durationMs: number;
  orderId: string | null;
  priceKrw: number;
  depositRange: {
    minimumKrw: number;
    maximumKrw: number;
  };
  depositPresets: {
    percent: number;
    amountKrw: number;
  }[];
  cards: AffiliatedCard[];
};
export type Instalment = {
  termMonths: number;
  aprPct: number;
  monthlyKrw: number;
  totalInterestKrw: number;
};
export type Quote = {
  depositKrw: number;
  balanceKrw: number;
  instalments: Instalment[];
};
export type OrderState =
  'pending' | 'deposit_paid' | 'contracted' | 'delivered' | 'cancelled';
export type PaymentMethod = 'instalment' | 'card' | 'cash';
export type DepositChannel = 'card' | 'transfer';
export type DepositPayment = {
  channel: DepositChannel;
  state:
    'processing' | 'declined' | 'failed' | 'paid' | 'refund_due' | 'refunded';
  paymentRef: string | null;
  receivedAt: string | null;
  refundedAt: string | null;
};
export type Order = {
  id: string;
  number: string;
  state: OrderState;
  isOpen: boolean;
  isExpired: boolean;
  expiresAt: string;
  listing: ListingSummary;
  priceKrw: number;
  createdAt: string;
  serverTime: string;
  durationMs: number;
  method: PaymentMethod;
  depositChannel: DepositChannel;
  depositKrw: number;
  balanceKrw: number;
  instalment: {
    termMonths: number;
    aprPct: number;
    monthlyKrw: number;
    totalInterestKrw: number;
  } | null;
  delivery: {
    address: LocalizedText;
    contactPhone: string;
  } | null;
  paymentOptions: {
    cards: AffiliatedCard[];
    transferAccount: {
      bank: LocalizedText;
      number: string;
      holder: string;
    };
  } | null;
  payments: DepositPayment[];
  events: {
    state: OrderState;
    actor: 'buyer' | 'operator' | 'system';
    createdAt: string;
  }[];
};
export type OrderSummary = {
  id: string;
  number: string;
  state: OrderState;
  isOpen: boolean;
  isExpired: boolean;
  expiresAt: string;
  listing: ListingSummary;
  priceKrw: number;
  createdAt: string;
};
export type InquiryDirection = 'buy' | 'sell';
export type CorporateInquiry = {
  id: string;
  businessNo: string;
  company: string;
  contactPhone: string;
  vehicleCount: number;
  direction: InquiryDirection;
  state: 'new' | 'contacted' | 'closed';
  createdAt: string;
};
export type CorporateOverview = {
  registration: {
    businessNo: string;
    company: string;
    state: 'pending' | 'verified' | 'rejected';
    submittedAt: string;
  } | null;
  inquiries: CorporateInquiry[];
};
export type DeletionBlocker = {
  type: 'order' | 'refund' | 'payout';
  id: string;
};
export type DeletionStatus = {
  requestedAt: string | null;
  purgeAt: string;
  gracePeriodDays: number;
  blockers: DeletionBlocker[];
  visitCount: number;
  offerCount: number;
  hasReservation: boolean;
};
export const {
  useGetHealthQuery,
  useLazyGetHealthQuery,
  useGetReadinessQuery,
  useLazyGetReadinessQuery,
  useGetCapabilitiesQuery,
  useLazyGetCapabilitiesQuery,
  useGetCatalogQuery,
  useLazyGetCatalogQuery,
  useGetTrimsQuery,
  useLazyGetTrimsQuery,
  useSearchDistrictsQuery,
  useLazySearchDistrictsQuery,
  useListNearbyDistrictsQuery,
  useLazyListNearbyDistrictsQuery,
  useUploadPhotoMutation,
  useGetPhotoQuery,
  useLazyGetPhotoQuery,
  useRequestSignInCodeMutation,
  useVerifySignInCodeMutation,
  useSignUpMutation,
  useSignOutMutation,
  useGetCurrentUserQuery,
  useLazyGetCurrentUserQuery,
  useUpdateProfileMutation,
  useRequestContactCodeMutation,
  useVerifyContactMutation,
  useGetEstimateQuery,
  useLazyGetEstimateQuery,
  useEstimateByPlateMutation,
  useEstimateManuallyMutation,
  useListMyVehiclesQuery,
  useLazyListMyVehiclesQuery,
  useRepeatEstimateMutation,
  useRemoveMyVehicleMutation,
  useGetConnectedCarQuery,
  useLazyGetConnectedCarQuery,
  useLinkConnectedCarMutation,
  useUnlinkConnectedCarMutation,
  useStartConnectedCarConsentMutation,
  useReturnFromConnectedCarConsentQuery,
  useLazyReturnFromConnectedCarConsentQuery,
  useGetTrendsQuery,
  useLazyGetTrendsQuery,
  useGetModelTrendQuery,
  useLazyGetModelTrendQuery,
  useGetMarketPriceQuery,
  useLazyGetMarketPriceQuery,
  useListTipsQuery,
  useLazyListTipsQuery,
  useGetInspectionSlotsQuery,
  useLazyGetInspectionSlotsQuery,
  useGetBookingEligibilityQuery,
  useLazyGetBookingEligibilityQuery,
  useCreateSaleRequestMutation,
  useListSaleRequestsQuery,
  useLazyListSaleRequestsQuery,
  useGetSaleRequestQuery,
  useLazyGetSaleRequestQuery,
  useGetSaleRequestPhotoQuery,
  useLazyGetSaleRequestPhotoQuery,
  useRescheduleSaleRequestMutation,
  useCancelSaleRequestMutation,
  useAcceptOfferMutation,
  useDeclineOfferMutation,
  useSearchListingsQuery,
  useLazySearchListingsQuery,
  useCountListingsQuery,
  useLazyCountListingsQuery,
  useGetListingFiltersQuery,
  useLazyGetListingFiltersQuery,
  useGetListingQuery,
  useLazyGetListingQuery,
  useGetListingDiagnosisQuery,
  useLazyGetListingDiagnosisQuery,
  useGetListingMediaQuery,
  useLazyGetListingMediaQuery,
  useLookUpHistoryQuery,
  useLazyLookUpHistoryQuery,
  useListFavoritesQuery,
  useLazyListFavoritesQuery,
  useAddFavoriteMutation,
  useRemoveFavoriteMutation,
  useGetRecommendationsQuery,
  useLazyGetRecommendationsQuery,
  useGetPreferencesQuery,
  useLazyGetPreferencesQuery,
  useSavePreferencesMutation,
  useRecordListingViewMutation,
  useClearRecentViewsMutation,
  useGetAppraiserScheduleQuery,
  useLazyGetAppraiserScheduleQuery,
  useGetAppraiserJobQuery,
  useLazyGetAppraiserJobQuery,
  useGetMileageQuoteQuery,
  useLazyGetMileageQuoteQuery,
  useSubmitInspectionMutation,
  useConfirmOfferMutation,
  useSavePayoutAccountMutation,
  useStartCheckoutMutation,
  useGetCheckoutQuery,
  useLazyGetCheckoutQuery,
  useReleaseReservationMutation,
  useGetQuoteQuery,
  useLazyGetQuoteQuery,
  useCreateOrderMutation,
  useListOrdersQuery,
  useLazyListOrdersQuery,
  useGetOrderQuery,
  useLazyGetOrderQuery,
  usePayDepositByCardMutation,
  useCancelOrderMutation,
  useGetCorporateOverviewQuery,
  useLazyGetCorporateOverviewQuery,
  useSubmitBusinessMutation,
  useCreateInquiryMutation,
  useGetDeletionStatusQuery,
  useLazyGetDeletionStatusQuery,
  useRequestDeletionMutation,
  useWithdrawDeletionMutation,
} = injectedRtkApi;
