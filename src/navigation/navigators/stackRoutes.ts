import type { ComponentType } from 'react';
import type { RootScreenProps, RootStackParamList } from '../types';

type StackRoutes = {
  [Name in Exclude<keyof RootStackParamList, 'Tabs'>]?: {
    component: ComponentType<RootScreenProps<Name>>;
    /** The deep link path after `carchi://`. */
    path: string;
    isMembersOnly?: boolean;
  };
};

export const stackRoutes: StackRoutes = {};
