import type { ComponentType } from 'react';
import { ModelTrendScreen } from '../../screens/trends/ModelTrendScreen';
import { TrendsScreen } from '../../screens/trends/TrendsScreen';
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
  Trends: { component: TrendsScreen, path: 'insights/trends' },
  ModelTrend: { component: ModelTrendScreen, path: 'insights/trends/:model' },
};
