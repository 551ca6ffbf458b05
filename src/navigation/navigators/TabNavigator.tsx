import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {
  getFocusedRouteNameFromRoute,
  useRoute,
} from '@react-navigation/native';
import { useCurrentUserQuery } from '../../hooks/useCurrentUser';
import { useOfflineFavorites } from '../../hooks/useFavorites';
import { MyPageScreen } from '../../screens/accounts/MyPageScreen';
import { HomeScreen } from '../../screens/home/HomeScreen';
import { InsightsScreen } from '../../screens/insights/InsightsScreen';
import { JobsScreen } from '../../screens/inspections/JobsScreen';
import { BuyScreen } from '../../screens/listings/BuyScreen';
import type { TabParamList } from '../types';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export function TabNavigator() {
  useOfflineFavorites();
  const { currentData: user, isFetching } = useCurrentUserQuery();
  const isOnJobsTab = getFocusedRouteNameFromRoute(useRoute()) === 'Jobs';
  // A link to Jobs at launch arrives before the role is known.
  const hasJobsTab = user
    ? user.role === 'appraiser'
    : isFetching && isOnJobsTab;
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Buy" component={BuyScreen} />
      {hasJobsTab && <Tab.Screen name="Jobs" component={JobsScreen} />}
      <Tab.Screen name="Insights" component={InsightsScreen} />
      <Tab.Screen name="MyPage" component={MyPageScreen} />
    </Tab.Navigator>
  );
}
