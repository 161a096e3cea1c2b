import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from './useServices';

interface MapStatus {
  /** `unavailable` is a build without a map key, which a retry cannot fix. */
  status: 'loading' | 'loaded' | 'timedOut' | 'unavailable';
  /** A key for the surface, so that a retry mounts a new one. */
  retryCount: number;
  markLoaded(): void;
  retryLoading(): void;
}

export function useMapStatus(onTimeout: () => void): MapStatus {
  const { map } = useServices();
  const [status, setStatus] = useState<MapStatus['status']>('loading');
  const [retryCount, setRetryCount] = useState(0);
  // A map loads no tiles while another screen covers it.
  const isWaiting = useIsFocused() && map.isAvailable && status === 'loading';
  const handleTimeout = useEffectEvent(() => {
    setStatus('timedOut');
    onTimeout();
  });

  useEffect(() => {
    if (!isWaiting) return;
    const timeout = setTimeout(() => handleTimeout(), map.tileTimeoutMs);
    return () => clearTimeout(timeout);
  }, [isWaiting, map]);

  return {
    status: map.isAvailable ? status : 'unavailable',
    retryCount,
    markLoaded: () => setStatus('loaded'),
    retryLoading() {
      setStatus('loading');
      setRetryCount(retryCount + 1);
    },
  };
}
