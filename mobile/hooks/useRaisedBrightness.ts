import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useIsInForeground } from './useIsInForeground';
import { useServices } from './useServices';

/** Keeps the display bright and awake while `isEnabled` and the caller's screen is visible. */
export function useRaisedBrightness(isEnabled: boolean): void {
  const { brightness } = useServices();
  const isScreenFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const isRaised = isEnabled && isScreenFocused && isInForeground;

  useEffect(() => {
    if (!isRaised) return;
    void brightness.raiseBrightness();
    return () => void brightness.restoreBrightness();
  }, [brightness, isRaised]);
}
