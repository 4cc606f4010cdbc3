import { useCallback, useEffect, useRef } from 'react';

/** Returns a function with which a long task checks that the lock has not unmounted its screen. */
export function useIsMounted(): () => boolean {
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  return useCallback(() => isMountedRef.current, []);
}
