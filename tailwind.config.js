const { palettes, radii } = require('./src/ui/tokens');

// Each color is a CSS variable, which ThemeProvider sets from the current palette.
const colors = Object.fromEntries(
  Object.keys(palettes.light).map((colorName) => [colorName, `var(--${colorName})`]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./app/**/*.tsx', './src/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    extend: { borderRadius: radii },
  },
};
