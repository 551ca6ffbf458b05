import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { MemberGate } from '../../components/ui/MemberGate';
import type { RootStackParamList } from '../types';
import { stackRoutes } from './stackRoutes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

function renderMemberLayout({ children }: { children: ReactElement }) {
  return <MemberGate>{children}</MemberGate>;
}

export function RootNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {Object.entries(stackRoutes).map(
        ([name, { component, isMembersOnly }]) => (
          <Stack.Screen
            key={name}
            name={name as keyof RootStackParamList}
            component={component as ComponentType}
            layout={isMembersOnly ? renderMemberLayout : undefined}
          />
        ),
      )}
    </Stack.Navigator>
  );
}
