import { createContext, type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { createRequiredContext } from '../state/createRequiredContext';
import { hideToast } from './toast';
import { OVERLAY_ANIMATION_MS } from './tokens';

/**
 * Shows the rendered overlay until it calls `close`, and resolves the value passed to `close`.
 * Resolves undefined when the lock removes the overlay, and for the second of two quick taps.
 */
type PresentOverlay = <Result>(
  render: (close: (result?: Result) => void) => ReactNode,
) => Promise<Result | undefined>;

interface Overlay {
  id: number;
  element: ReactNode;
  isClosing: boolean;
}

const [OverlayContext, usePresentOverlay] = createRequiredContext<PresentOverlay>('OverlayContext');

export { usePresentOverlay };

/** True for an overlay that is animating away. */
export const OverlayClosingContext = createContext(false);

/**
 * Hosts dialogs and sheets as ordinary views. A native `Modal` or `Alert` would stay above the lock
 * screen and show in the app switcher.
 */
export function OverlayProvider({ children }: { children: ReactNode }) {
  const [overlays, setOverlays] = useState<Overlay[]>([]);
  const nextIdRef = useRef(0);
  const resolversRef = useRef(new Set<(result: undefined) => void>());
  // Until an overlay has rendered, it does not cover the control that opened it.
  const isOpeningRef = useRef(false);

  useEffect(() => {
    isOpeningRef.current = false;
  }, [overlays]);

  useEffect(() => {
    const resolvers = resolversRef.current;
    return () => resolvers.forEach((resolve) => resolve(undefined));
  }, []);

  const presentOverlay: PresentOverlay = useCallback((render) => {
    function closeOverlay(id: number) {
      isOpeningRef.current = false;
      setOverlays((list) =>
        list.map((overlay) => (overlay.id === id ? { ...overlay, isClosing: true } : overlay)),
      );
      setTimeout(
        () => setOverlays((list) => list.filter((overlay) => overlay.id !== id)),
        OVERLAY_ANIMATION_MS,
      );
    }

    if (isOpeningRef.current) return Promise.resolve(undefined);
    isOpeningRef.current = true;
    Keyboard.dismiss();
    hideToast();

    return new Promise((resolve) => {
      const id = nextIdRef.current++;
      const element = render((result) => {
        closeOverlay(id);
        resolversRef.current.delete(resolve);
        resolve(result);
      });
      resolversRef.current.add(resolve);
      setOverlays((list) => [...list, { id, element, isClosing: false }]);
    });
  }, []);

  const topOverlay = overlays.filter((overlay) => !overlay.isClosing).pop();

  return (
    <OverlayContext value={presentOverlay}>
      <View className="flex-1" collapsable={false} aria-hidden={topOverlay !== undefined}>
        {children}
      </View>
      {overlays.map((overlay) => (
        <View
          key={overlay.id}
          className="absolute inset-0"
          collapsable={false}
          aria-hidden={overlay !== topOverlay}
        >
          <OverlayClosingContext value={overlay.isClosing}>{overlay.element}</OverlayClosingContext>
        </View>
      ))}
    </OverlayContext>
  );
}
