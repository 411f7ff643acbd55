import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppearanceProvider } from './src/components/AppearanceProvider';
import { TapSuppressor } from './src/components/TapSuppressor';
import { FONT_FAMILY } from './src/constants/typography';
import { ServiceProvider } from './src/contexts/ServiceContext';
import { DEFAULT_SETTINGS } from './src/domain/schemas/settings';
import { usePreferencesQuery } from './src/hooks/usePreferences';
import { RootNavigator } from './src/navigation/RootNavigator';
import { DatabaseFailureScreen, RenderFailureScreen } from './src/screens/Failure/FailureScreen';

const FONT_SOURCES = {
  [FONT_FAMILY.regular]: require('./assets/fonts/MPLUS1p-Regular.ttf'),
  [FONT_FAMILY.bold]: require('./assets/fonts/MPLUS1p-Bold.ttf'),
  ...MaterialCommunityIcons.font,
};

SplashScreen.preventAutoHideAsync();

function AppContent() {
  // The fonts and the database load in parallel. After a font error, the system font is used.
  const [hasLoadedFonts, fontError] = useFonts(FONT_SOURCES);
  const { data: preferences, error, refetch } = usePreferencesQuery();
  if (!hasLoadedFonts && !fontError) return null;

  return (
    <AppearanceProvider settings={preferences?.settings ?? DEFAULT_SETTINGS}>
      <ErrorBoundary FallbackComponent={RenderFailureScreen}>
        {preferences && <RootNavigator />}
      </ErrorBoundary>
      {!preferences && error && <DatabaseFailureScreen error={error} onRetry={refetch} />}
    </AppearanceProvider>
  );
}

/** `adapters` holds every dependency on the device; see docs/architecture.md. */
export function App({ adapters }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServiceProvider adapters={adapters}>
            <AppContent />
          </ServiceProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
      <TapSuppressor />
    </GestureHandlerRootView>
  );
}
