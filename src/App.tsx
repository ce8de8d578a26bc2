import { useEffect, type ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ErrorToastHost } from './components/feedback/ErrorToast';
import { useIncomingLinks, useOpenApp, useRefreshTimer } from './hooks/useAppLifecycle';
import { useAppSelector } from './hooks/useAppStore';
import { DependenciesContext, useDependencies } from './hooks/useDependencies';
import { RootNavigator } from './navigation/RootNavigator';
import type { AppDependencies } from './platform/AppDependencies';
import { selectDatabaseFailure, selectIsLoaded } from './redux/slices/appSlice';
import { selectSettings } from './redux/slices/settingsSlice';
import type { AppStore } from './redux/store';
import { DatabaseErrorScreen } from './screens/DatabaseError/DatabaseErrorScreen';
import { LaunchScreen } from './screens/Launch/LaunchScreen';
import { ThemeProvider, useTheme } from './theme/ThemeProvider';

interface AppProps {
  store: AppStore;
  dependencies: AppDependencies;
}

export function App({ store, dependencies }: AppProps): ReactNode {
  return (
    <Provider store={store}>
      <DependenciesContext value={dependencies}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <LifecycleEffects />
            <ThemedApp />
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </DependenciesContext>
    </Provider>
  );
}

/** A component of its own, so that the state these hooks select renders no screen again. */
function LifecycleEffects(): ReactNode {
  useOpenApp();
  useIncomingLinks();
  useRefreshTimer();
  return null;
}

function ThemedApp(): ReactNode {
  const { systemAppearance } = useDependencies();
  const { themeMode, accent } = useAppSelector(selectSettings);

  useEffect(() => systemAppearance.setThemeMode(themeMode), [systemAppearance, themeMode]);

  return (
    <ThemeProvider themeMode={themeMode} accent={accent}>
      <AppFrame>
        <RootScreen />
        <ErrorToastHost />
      </AppFrame>
    </ThemeProvider>
  );
}

/** Screens draw under the top and bottom bars. In landscape, this keeps them clear of the sides. */
function AppFrame({ children }: { children: ReactNode }): ReactNode {
  const { colors, colorScheme } = useTheme();
  const { left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      <View style={[styles.fill, { marginLeft: left, marginRight: right }]}>{children}</View>
    </View>
  );
}

function RootScreen(): ReactNode {
  const isLoaded = useAppSelector(selectIsLoaded);
  const databaseFailure = useAppSelector(selectDatabaseFailure);
  if (databaseFailure) {
    return <DatabaseErrorScreen failure={databaseFailure} />;
  }
  return isLoaded ? <RootNavigator /> : <LaunchScreen />;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
