import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

/** Hides the native splash once `isReady`. Every screen that can appear first calls it. */
export function useHideSplash(isReady) {
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);
}
