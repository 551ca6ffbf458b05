import { StatusBar } from 'react-native';
import {
  AppProviders,
  type AppDependencies,
} from './src/components/AppProviders';
import { ToastHost } from './src/components/ui/ToastHost';
import { AppNavigationContainer } from './src/navigation/navigators/AppNavigationContainer';
import { RootNavigator } from './src/navigation/navigators/RootNavigator';

export default function App(dependencies: AppDependencies) {
  return (
    <AppProviders {...dependencies}>
      <StatusBar barStyle="light-content" />
      <AppNavigationContainer>
        <RootNavigator />
      </AppNavigationContainer>
      <ToastHost />
    </AppProviders>
  );
}
