import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useServiceContext } from '../contexts/ServiceContext';
import { toDateString } from '../domain/date';
import { getLocalTime } from '../domain/time';

const MILLISECONDS_PER_MINUTE = 60_000;

/**
 * Calls `listener` at each minute boundary and on foreground, since timers pause in the background.
 */
function subscribeToClock(clock, listener) {
  let timeoutId;

  function handleTick() {
    clearTimeout(timeoutId);
    const elapsedMs = clock.now().getTime() % MILLISECONDS_PER_MINUTE;
    timeoutId = setTimeout(handleTick, MILLISECONDS_PER_MINUTE - elapsedMs);
    listener();
  }

  handleTick();
  const appStateSubscription = AppState.addEventListener('change', handleTick);
  return () => {
    clearTimeout(timeoutId);
    appStateSubscription.remove();
  };
}

function useClockValue(formatDateObject) {
  const { clock } = useServiceContext();
  const subscribe = useCallback((listener) => subscribeToClock(clock, listener), [clock]);
  return useSyncExternalStore(subscribe, () => formatDateObject(clock.now()));
}

/** Returns the local date and re-renders at midnight. */
export function useToday() {
  return useClockValue(toDateString);
}

/** Returns the local `{ date, time }` and re-renders each minute. */
export function useNow() {
  return { date: useToday(), time: useClockValue(getLocalTime) };
}
