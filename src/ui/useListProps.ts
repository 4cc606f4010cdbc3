import { useBottomPadding } from './useBottomPadding';

/** Returns the props that every `FlatList` shares: the gutter, and a bound on mounted rows. */
export function useListProps(extraBottomPadding = 0) {
  const paddingBottom = useBottomPadding() + extraBottomPadding;

  return {
    contentContainerStyle: { flexGrow: 1, paddingHorizontal: 20, paddingBottom },
    initialNumToRender: 8,
    windowSize: 7,
  };
}
