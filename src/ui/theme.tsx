import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { type ReactNode, useEffect } from 'react';
import { useColorScheme, View } from 'react-native';

import { useDeviceServices } from '../device/DeviceServicesContext';
import { usePreference } from '../settings-store/SettingsStoreContext';
import { createRequiredContext } from '../state/createRequiredContext';
import { type ColorScheme, palettes } from './tokens';

function createTheme(colorScheme: ColorScheme) {
  const palette = palettes[colorScheme];
  const variables = Object.entries(palette).map(([name, color]) => [`--${name}`, color]);
  return { colorScheme, palette, cssVariables: vars(Object.fromEntries(variables)) };
}

const THEMES = { light: createTheme('light'), dark: createTheme('dark') };

const [ThemeContext, useTheme] = createRequiredContext<typeof THEMES.light>('ThemeContext');

export { useTheme };

export function ThemeProvider({ children }: { children: ReactNode }) {
  const { setAppearance } = useDeviceServices();
  const appearance = usePreference('appearance');
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[appearance === 'system' ? systemColorScheme : appearance];

  useEffect(() => setAppearance(appearance), [setAppearance, appearance]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.colorScheme === 'dark' ? 'light' : 'dark'} />
      <View className="flex-1" style={theme.cssVariables}>
        <View className="flex-1 bg-background">{children}</View>
      </View>
    </ThemeContext>
  );
}
