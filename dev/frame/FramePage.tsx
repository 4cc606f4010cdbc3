import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';
import { useFonts } from 'expo-font';
import { useState } from 'react';
import { useColorScheme } from 'react-native';

import { palettes } from '../../src/ui/tokens';
import type { PreviewControls } from '../controls/previewControls';
import { ControlPanel } from './ControlPanel';
import { PhoneFrame } from './PhoneFrame';
import './framePage.css';

/** The page of a wide window: the app in a phone frame, beside the controls. */
export function FramePage() {
  const [areFontsLoaded] = useFonts({ Manrope_500Medium, Manrope_700Bold, Manrope_800ExtraBold });
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [controls, setControls] = useState<PreviewControls | null>(null);

  function exposeControls(appWindow: Window) {
    window.preview = appWindow.preview;
    setControls(appWindow.preview);
  }

  const colorVariables = Object.fromEntries(
    Object.entries(palettes[colorScheme]).map(([colorName, color]) => [`--${colorName}`, color]),
  );

  return (
    <main className="frame-page" style={colorVariables}>
      <PhoneFrame onLoad={exposeControls} />
      {areFontsLoaded && <ControlPanel controls={controls} onRestart={() => setControls(null)} />}
    </main>
  );
}
