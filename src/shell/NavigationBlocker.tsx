import { useNavigationContainerRef } from 'expo-router';
import { useEffect } from 'react';

/**
 * Mounted while another screen replaces the navigator. The router then stores a navigation in the
 * root route, and the next navigator would open on that screen, with no list beneath it.
 */
export function NavigationBlocker() {
  const containerRef = useNavigationContainerRef();

  useEffect(
    () =>
      containerRef.addListener('state', ({ data }) => {
        const routes = data.state?.routes ?? [];
        const route = routes.at(-1);
        if (route && (routes.length > 1 || route.params || route.state)) {
          containerRef.resetRoot({ routes: [{ key: route.key, name: route.name }] });
        }
      }),
    [containerRef],
  );

  return null;
}
