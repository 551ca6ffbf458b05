import type { ComponentType } from 'react';
import { MarketPriceScreen } from '../../screens/market-price/MarketPriceScreen';
import { TipArticleScreen } from '../../screens/tips/TipArticleScreen';
import { TipsScreen } from '../../screens/tips/TipsScreen';
import { ModelTrendScreen } from '../../screens/trends/ModelTrendScreen';
import { TrendsScreen } from '../../screens/trends/TrendsScreen';
import { ConnectedCarScreen } from '../../screens/connected-car/ConnectedCarScreen';
import { EstimateScreen } from '../../screens/estimate/EstimateScreen';
import { ManualEstimateScreen } from '../../screens/estimate/ManualEstimateScreen';
import { MyCarsScreen } from '../../screens/estimate/MyCarsScreen';
import { PlateEntryScreen } from '../../screens/estimate/PlateEntryScreen';
import { EditProfileScreen } from '../../screens/accounts/EditProfileScreen';
import { SignInScreen } from '../../screens/accounts/SignInScreen';
import { VerifyContactScreen } from '../../screens/accounts/VerifyContactScreen';
import { InspectionFormScreen } from '../../screens/inspections/InspectionFormScreen';
import { JobDetailScreen } from '../../screens/inspections/JobDetailScreen';
import { BookInspectionScreen } from '../../screens/sale-requests/BookInspectionScreen';
import { BookingConfirmationScreen } from '../../screens/sale-requests/BookingConfirmationScreen';
import { SaleRequestDetailScreen } from '../../screens/sale-requests/SaleRequestDetailScreen';
import { SaleRequestsScreen } from '../../screens/sale-requests/SaleRequestsScreen';
import { FavoritesScreen } from '../../screens/listings/FavoritesScreen';
import { PreferencesScreen } from '../../screens/recommendations/PreferencesScreen';
import { CarDetailScreen } from '../../screens/car-detail/CarDetailScreen';
import { PayoutAccountScreen } from '../../screens/offers/PayoutAccountScreen';
import { CheckoutScreen } from '../../screens/orders/CheckoutScreen';
import { OrderDetailScreen } from '../../screens/orders/OrderDetailScreen';
import { OrdersScreen } from '../../screens/orders/OrdersScreen';
import { DiagnosisScreen } from '../../screens/car-detail/DiagnosisScreen';
import { HistoryLookupScreen } from '../../screens/history/HistoryLookupScreen';
import { HistoryReportScreen } from '../../screens/history/HistoryReportScreen';
import { CorporateInquiryScreen } from '../../screens/corporate/CorporateInquiryScreen';
import { CorporateScreen } from '../../screens/corporate/CorporateScreen';
import { DataDeletionScreen } from '../../screens/deletion/DataDeletionScreen';
import { AppSettingsScreen } from '../../screens/settings/AppSettingsScreen';
import { LicensesScreen } from '../../screens/settings/LicensesScreen';
import type { RootScreenProps, RootStackParamList } from '../types';

type StackRoutes = {
  [Name in Exclude<keyof RootStackParamList, 'Tabs'>]?: {
    component: ComponentType<RootScreenProps<Name>>;
    /** The deep link path after `carchi://`. */
    path: string;
    isMembersOnly?: boolean;
  };
};

export const stackRoutes: StackRoutes = {
  CarDetail: { component: CarDetailScreen, path: 'cars/:listingId' },
  Diagnosis: { component: DiagnosisScreen, path: 'cars/:listingId/diagnosis' },
  HistoryLookup: { component: HistoryLookupScreen, path: 'insights/history' },
  HistoryReport: {
    component: HistoryReportScreen,
    path: 'insights/history/report',
    isMembersOnly: true,
  },

  Trends: { component: TrendsScreen, path: 'insights/trends' },
  ModelTrend: { component: ModelTrendScreen, path: 'insights/trends/:model' },
  MarketPrice: { component: MarketPriceScreen, path: 'insights/market-price' },
  Tips: { component: TipsScreen, path: 'insights/tips' },
  TipArticle: { component: TipArticleScreen, path: 'insights/tips/:slug' },

  ConnectedCar: {
    component: ConnectedCarScreen,
    path: 'connected-car',
    isMembersOnly: true,
  },
  Favorites: {
    component: FavoritesScreen,
    path: 'my/favorites',
    isMembersOnly: true,
  },
  Preferences: {
    component: PreferencesScreen,
    path: 'my/preferences',
    isMembersOnly: true,
  },
  PlateEntry: { component: PlateEntryScreen, path: 'sell' },
  ManualEstimate: { component: ManualEstimateScreen, path: 'sell/manual' },
  Estimate: {
    component: EstimateScreen,
    path: 'estimates/:estimateId',
    isMembersOnly: true,
  },
  MyCars: { component: MyCarsScreen, path: 'my/cars', isMembersOnly: true },
  SignIn: { component: SignInScreen, path: 'sign-in' },
  EditProfile: {
    component: EditProfileScreen,
    path: 'profile',
    isMembersOnly: true,
  },
  VerifyContact: {
    component: VerifyContactScreen,
    path: 'profile/verify/:channel',
    isMembersOnly: true,
  },
  AppSettings: { component: AppSettingsScreen, path: 'settings' },
  Licenses: { component: LicensesScreen, path: 'licenses' },
  Corporate: {
    component: CorporateScreen,
    path: 'my/corporate',
    isMembersOnly: true,
  },
  CorporateInquiry: {
    component: CorporateInquiryScreen,
    path: 'my/corporate/inquiry',
    isMembersOnly: true,
  },
  DataDeletion: {
    component: DataDeletionScreen,
    path: 'my/deletion',
    isMembersOnly: true,
  },
  JobDetail: {
    component: JobDetailScreen,
    path: 'jobs/:jobId',
    isMembersOnly: true,
  },
  InspectionForm: {
    component: InspectionFormScreen,
    path: 'jobs/:jobId/inspection',
    isMembersOnly: true,
  },
  BookInspection: {
    component: BookInspectionScreen,
    path: 'book/:estimateId',
    isMembersOnly: true,
  },
  BookingConfirmation: {
    component: BookingConfirmationScreen,
    path: 'sales/:saleRequestId/booked',
    isMembersOnly: true,
  },
  SaleRequestDetail: {
    component: SaleRequestDetailScreen,
    path: 'sales/:saleRequestId',
    isMembersOnly: true,
  },
  PayoutAccount: {
    component: PayoutAccountScreen,
    path: 'sales/:saleRequestId/payout',
    isMembersOnly: true,
  },
  SaleRequests: {
    component: SaleRequestsScreen,
    path: 'sales',
    isMembersOnly: true,
  },
  Checkout: {
    component: CheckoutScreen,
    path: 'checkout/:listingId',
    isMembersOnly: true,
  },
  OrderDetail: {
    component: OrderDetailScreen,
    path: 'orders/:orderId',
    isMembersOnly: true,
  },
  Orders: { component: OrdersScreen, path: 'orders', isMembersOnly: true },
};
