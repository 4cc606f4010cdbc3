import { useNavigation } from 'expo-router';

/** Returns a function that leaves the screen. A second quick call would also leave the one below. */
export function useGoBack() {
  const navigation = useNavigation();

  return function goBack() {
    if (navigation.isFocused()) navigation.goBack();
  };
}
