import { View } from 'react-native';

import { useStrings } from '../i18n/I18nContext';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { useGoBack } from '../ui/useGoBack';
import { useIsNarrowScreen } from '../ui/useIsNarrowScreen';

// The header shares one row among three items, and stays on screen above the keyboard.
const MAX_FONT_SCALE = 1.2;

interface EditorHeaderProps {
  title: string;
  /** Names the patient. */
  subtitle?: string;
  isSaving: boolean;
  onSave: () => void;
}

export function EditorHeader({ title, subtitle, isSaving, onSave }: EditorHeaderProps) {
  const strings = useStrings().common;
  const goBack = useGoBack();
  const isNarrow = useIsNarrowScreen();

  const subtitleText = subtitle && (
    <Text
      variant="caption"
      color="textSecondary"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      numberOfLines={2}
      className="text-center"
    >
      {subtitle}
    </Text>
  );

  return (
    <View className="px-5 py-2">
      <View className="flex-row items-center gap-2">
        <TextButton
          label={strings.cancel}
          textVariant="subheading"
          maxFontScale={MAX_FONT_SCALE}
          onPress={goBack}
        />
        <View className="flex-1">
          <Text
            role="heading"
            aria-level={1}
            variant={isNarrow ? 'label' : 'subheading'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            className="text-center"
          >
            {title}
          </Text>
          {!isNarrow && subtitleText}
        </View>
        <Button
          label={strings.save}
          size="small"
          maxFontScale={MAX_FONT_SCALE}
          isBusy={isSaving}
          onPress={onSave}
        />
      </View>
      {isNarrow && subtitleText}
    </View>
  );
}
