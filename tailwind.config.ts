import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';

import { palettes, radii } from './src/ui/tokens';

// Each color is a CSS variable, which ThemeProvider sets from the current palette.
const colors = Object.fromEntries(
  Object.keys(palettes.light).map((colorName) => [colorName, `var(--${colorName})`]),
);

export default {
  content: { relative: true, files: ['./app/**/*.tsx', './src/**/*.{ts,tsx}'] },
  presets: [nativewindPreset],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    extend: { borderRadius: radii },
  },
} satisfies Config;
