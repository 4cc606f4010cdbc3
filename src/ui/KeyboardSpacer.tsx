import { View } from 'react-native';

import { useKeyboardHeight } from './useKeyboardHeight';

/** As the last child of a screen, shortens the content above it so that it ends at the keyboard. */
export function KeyboardSpacer() {
  return <View testID="keyboard-spacer" style={{ height: useKeyboardHeight() }} />;
}
