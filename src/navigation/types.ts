import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  Home: undefined;
  Buy: { model?: string; year?: number; query?: string } | undefined;
  Jobs: undefined;
  Insights: undefined;
  MyPage: undefined;
};

export interface ManualEstimateParams {
  plate?: string;
  model?: string;
  year?: number;
  trimId?: string;
  mileage?: string;
  /** Comma-separated option codes. */
  options?: string;
  reason?: 'unlinked' | 'linkUnavailable' | 'otherCar' | 'notInCatalog';
}

export interface MarketPriceParams {
  model?: string;
  year?: number;
  trimId?: string;
}

/** A `model` parameter is the English catalogue name, such as "Santa Fe". */
export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  SignIn: undefined;
  EditProfile: undefined;
  VerifyContact: { channel: 'sms' | 'email' };
  ConnectedCar: { state?: string; code?: string; error?: string } | undefined;

  PlateEntry: undefined;
  ManualEstimate: ManualEstimateParams | undefined;
  Estimate: { estimateId: string };
  MyCars: undefined;

  BookInspection: { estimateId: string };
  BookingConfirmation: { saleRequestId: string };
  SaleRequests: undefined;
  SaleRequestDetail: { saleRequestId: string };
  PayoutAccount: { saleRequestId: string };

  AppSettings: undefined;
  Licenses: undefined;
  Corporate: undefined;
  CorporateInquiry: undefined;
  DataDeletion: undefined;

  JobDetail: { jobId: string };
  InspectionForm: { jobId: string };

  Favorites: undefined;
  Preferences: undefined;
  CarDetail: { listingId: string };
  Diagnosis: { listingId: string };
  HistoryLookup: undefined;
  HistoryReport: { plate: string };

  Checkout: { listingId: string };
  Orders: undefined;
  OrderDetail: { orderId: string; opensCardSheet?: boolean };

  Trends: undefined;
  ModelTrend: { model: string };
  MarketPrice: MarketPriceParams | undefined;
  Tips: undefined;
  TipArticle: { slug: string };
};

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
