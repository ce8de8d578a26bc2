import {
  DefaultTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import type { Destination } from '../domain/destination';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { destinationOpened, selectPendingDestination } from '../redux/slices/appSlice';
import { AboutScreen } from '../screens/About/AboutScreen';
import { BackupScreen } from '../screens/Backup/BackupScreen';
import { DiagnosticsScreen } from '../screens/Diagnostics/DiagnosticsScreen';
import { LocationTaskEditScreen } from '../screens/LocationTaskEdit/LocationTaskEditScreen';
import { PermissionsScreen } from '../screens/Permissions/PermissionsScreen';
import { ScheduleEditScreen } from '../screens/ScheduleEdit/ScheduleEditScreen';
import { SoundScreen } from '../screens/Sound/SoundScreen';
import { TaskEditScreen } from '../screens/TaskEdit/TaskEditScreen';
import type { Theme } from '../theme/theme';
import { useTheme } from '../theme/ThemeProvider';
import type { RootStackParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParams>();

/** Lets an open `AppModal` close first: iOS cannot present the discard question beside it. */
const DESTINATION_DELAY_MS = 100;

function getTabParams(destination: Destination): RootStackParams['Tabs'] {
  switch (destination.type) {
    case 'list':
      return { screen: 'List' };
    case 'quickAdd':
      return { screen: 'List', params: { focusQuickAdd: true } };
    case 'locationTask':
      return { screen: 'Map', params: { locationTaskId: destination.locationTaskId } };
    case 'geoUri':
      return { screen: 'Map', params: { geoUri: destination.uri } };
  }
}

function createNavigationTheme({ colorScheme, colors }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
}

export function RootNavigator(): ReactNode {
  const dispatch = useAppDispatch();
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const destination = useAppSelector(selectPendingDestination);

  useEffect(() => {
    if (!isReady || !destination) {
      return;
    }
    Keyboard.dismiss();
    const timeoutId = setTimeout(() => {
      dispatch(destinationOpened());
      navigationRef.dispatch(StackActions.popTo('Tabs', getTabParams(destination)));
    }, DESTINATION_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [destination, dispatch, isReady, navigationRef]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Diagnostics" component={DiagnosticsScreen} />
        <Stack.Screen name="Sound" component={SoundScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Group screenOptions={{ presentation: 'modal' }}>
          <Stack.Screen name="TaskEdit" component={TaskEditScreen} />
          <Stack.Screen name="LocationTaskEdit" component={LocationTaskEditScreen} />
          <Stack.Screen name="ScheduleEdit" component={ScheduleEditScreen} />
          <Stack.Screen name="Permissions" component={PermissionsScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
