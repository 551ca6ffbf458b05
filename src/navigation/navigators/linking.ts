import {
  findFocusedRoute,
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';
import type { RootStackParamList } from '../types';
import { stackRoutes } from './stackRoutes';

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ['carchi://'],
  // A repeated query parameter is parsed as an array, which no screen accepts.
  getStateFromPath(path, config) {
    const state = getStateFromPath(path, config);
    const params = (state && findFocusedRoute(state)?.params) ?? {};
    return Object.values(params).some(Array.isArray) ? undefined : state;
  },
  config: {
    // Keeps the tabs beneath a linked screen, so that Back stays in the app.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Home: '',
          Buy: { path: 'buy', parse: { year: Number } },
          Jobs: 'jobs',
          Insights: 'insights',
          MyPage: 'my',
        },
      },
      ...Object.fromEntries(
        Object.entries(stackRoutes).map(([name, { path }]) => [
          name,
          { path, parse: { year: Number } },
        ]),
      ),
    },
  },
};
