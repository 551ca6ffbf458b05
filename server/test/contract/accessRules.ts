/** `owner` owns the resources that the request names; of an appraiser's job, it is the assignee. */
export const CALLERS = [
  'guest',
  'otherMember',
  'corporateMember',
  'unassignedAppraiser',
  'owner',
] as const;
export type Caller = (typeof CALLERS)[number];

/** The status of a refusal, or 'ok' for the operation's documented success. */
export type Outcome = 'ok' | number;

function defineRule(...outcomes: Outcome[]) {
  return Object.fromEntries(
    CALLERS.map((caller, index) => [caller, outcomes[index]]),
  ) as Record<Caller, Outcome>;
}

// The arguments are in the order of CALLERS.
const anyone = defineRule('ok', 'ok', 'ok', 'ok', 'ok');
const anyAccount = defineRule(401, 'ok', 'ok', 'ok', 'ok');
const customerOnly = defineRule(401, 'ok', 'ok', 403, 'ok');
const ownerOnly = defineRule(401, 404, 404, 404, 'ok');
const appraiserOnly = defineRule(401, 403, 403, 'ok', 'ok');
const assigneeOnly = defineRule(401, 403, 403, 404, 'ok');
/** The request carries a code that was sent for the owner. */
const codeHolderOnly = defineRule(401, 400, 400, 400, 'ok');
/** The request names a car that the owner has linked, consented to link or reserved. */
const carHolderOnly = defineRule(401, 409, 409, 409, 'ok');

export const ACCESS_RULES: Record<string, Record<Caller, Outcome>> = {
  getHealth: anyone,
  getReadiness: anyone,
  getCapabilities: anyone,
  getCatalog: anyone,
  getTrims: anyone,
  searchDistricts: anyone,
  listNearbyDistricts: anyone,
  getTrends: anyone,
  getModelTrend: anyone,
  getMarketPrice: anyone,
  listTips: anyone,
  lookUpHistory: anyAccount,

  requestSignInCode: anyone,
  verifySignInCode: anyone,
  signUp: anyone,
  signOut: anyAccount,
  getCurrentUser: anyAccount,
  updateProfile: anyAccount,
  requestContactCode: anyAccount,
  verifyContact: codeHolderOnly,
  getCorporateOverview: anyAccount,
  submitBusiness: customerOnly,
  createInquiry: customerOnly,
  getDeletionStatus: anyAccount,
  requestDeletion: anyAccount,
  withdrawDeletion: anyAccount,

  uploadPhoto: anyAccount,
  getPhoto: ownerOnly,
  getConnectedCar: anyAccount,
  startConnectedCarConsent: anyAccount,
  returnFromConnectedCarConsent: anyone,
  linkConnectedCar: carHolderOnly,
  unlinkConnectedCar: anyAccount,
  estimateByPlate: carHolderOnly,
  estimateManually: anyAccount,
  getEstimate: ownerOnly,
  listMyVehicles: anyAccount,
  repeatEstimate: ownerOnly,
  removeMyVehicle: ownerOnly,

  getInspectionSlots: anyAccount,
  getBookingEligibility: ownerOnly,
  createSaleRequest: ownerOnly,
  listSaleRequests: anyAccount,
  getSaleRequest: ownerOnly,
  getSaleRequestPhoto: ownerOnly,
  rescheduleSaleRequest: ownerOnly,
  cancelSaleRequest: ownerOnly,
  acceptOffer: ownerOnly,
  declineOffer: ownerOnly,
  savePayoutAccount: ownerOnly,

  getAppraiserSchedule: appraiserOnly,
  getAppraiserJob: assigneeOnly,
  getMileageQuote: assigneeOnly,
  submitInspection: assigneeOnly,
  confirmOffer: assigneeOnly,

  searchListings: anyone,
  countListings: anyone,
  getListingFilters: anyone,
  getListing: anyone,
  getListingDiagnosis: anyone,
  getListingMedia: anyone,
  recordListingView: anyone,
  getRecommendations: anyone,
  listFavorites: anyAccount,
  addFavorite: anyAccount,
  removeFavorite: anyAccount,
  getPreferences: anyAccount,
  savePreferences: anyAccount,
  clearRecentViews: anyAccount,

  startCheckout: anyAccount,
  getCheckout: ownerOnly,
  // Each caller releases only its own reservation; access.test.ts checks that the owner's remains.
  releaseReservation: anyAccount,
  getQuote: ownerOnly,
  createOrder: carHolderOnly,
  listOrders: anyAccount,
  getOrder: ownerOnly,
  payDepositByCard: ownerOnly,
  cancelOrder: ownerOnly,
};
