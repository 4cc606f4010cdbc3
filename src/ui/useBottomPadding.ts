import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_BOTTOM_PADDING = 16;

/** Returns the padding that keeps content clear of the home indicator or navigation bar. */
export function useBottomPadding(): number {
  const { bottom } = useSafeAreaInsets();
  return Math.max(bottom + 4, MIN_BOTTOM_PADDING);
}
