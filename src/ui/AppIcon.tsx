import { Image, View } from 'react-native';

import { useTheme } from './theme';

const GLYPH_SIZE = { width: 52, height: 52 };

export function AppIcon() {
  const { palette } = useTheme();

  return (
    <View aria-hidden className="size-[88px] items-center justify-center rounded-[26px] bg-primary">
      <Image
        source={require('../../assets/app-glyph.png')}
        tintColor={palette.textInverse}
        style={GLYPH_SIZE}
      />
    </View>
  );
}
