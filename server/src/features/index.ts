import { accountsFeature } from './accounts/index.js';
import { appraisersFeature } from './appraisers/index.js';
import { corporateFeature } from './corporate/index.js';
import { deletionFeature } from './deletion/index.js';
import type { Feature } from './feature.js';
import { districtsFeature } from './districts/index.js';
import { historyFeature } from './history/index.js';
import { inspectionsFeature } from './inspections/index.js';
import { marketPriceFeature } from './market-price/index.js';
import { tipsFeature } from './tips/index.js';
import { ordersFeature } from './orders/index.js';
import { payoutsFeature } from './payouts/index.js';
import { photosFeature } from './photos/index.js';
import { pricingFeature } from './pricing/index.js';
import { saleRequestsFeature } from './sale-requests/index.js';
import { favoritesFeature } from './favorites/index.js';
import { listingsFeature } from './listings/index.js';
import { recommendationsFeature } from './recommendations/index.js';
import { systemFeature } from './system/index.js';
import { vehiclesFeature } from './vehicles/index.js';
import { connectedCarFeature } from './connected-car/index.js';
import { trendsFeature } from './trends/index.js';

export const features: Feature[] = [
  systemFeature,
  pricingFeature,
  districtsFeature,
  photosFeature,
  accountsFeature,
  vehiclesFeature,
  connectedCarFeature,
  trendsFeature,
  marketPriceFeature,
  tipsFeature,
  appraisersFeature,
  saleRequestsFeature,
  listingsFeature,
  historyFeature,
  favoritesFeature,
  recommendationsFeature,
  inspectionsFeature,
  payoutsFeature,
  ordersFeature,
  corporateFeature,
  deletionFeature,
];

export const routes = features.flatMap(feature => feature.routes ?? []);
export const jobs = features.flatMap(feature => feature.jobs ?? []);
