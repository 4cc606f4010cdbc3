import { useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

const MARGIN_ABOVE_FIELD = 8;

/** Records where each field of an editor is, to scroll to the first invalid one. */
export function useFieldScroll() {
  const scrollRef = useRef<ScrollView>(null);
  const offsetsRef = useRef(new Map<string, number>());

  return {
    scrollRef,

    /** Returns the `onLayout` handler of a field that is a direct child of the editor's content. */
    trackField: (fieldName: string) => (event: LayoutChangeEvent) => {
      offsetsRef.current.set(fieldName, event.nativeEvent.layout.y);
    },

    scrollToFirstError(errors: object) {
      const offsets = Object.keys(errors).map(
        (fieldName) => offsetsRef.current.get(fieldName) ?? 0,
      );
      scrollRef.current?.scrollTo({
        y: Math.max(0, Math.min(...offsets) - MARGIN_ABOVE_FIELD),
        animated: false,
      });
    },
  };
}
