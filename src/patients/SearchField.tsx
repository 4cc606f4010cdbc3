import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { useStrings } from '../i18n/I18nContext';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { BorderlessInput } from '../ui/Input';
import { useIsNarrowScreen } from '../ui/useIsNarrowScreen';

export function SearchField({
  value,
  onChange,
}: {
  value: string;
  onChange: (text: string) => void;
}) {
  const strings = useStrings().list;
  const isNarrow = useIsNarrowScreen();

  return (
    <View
      className={`mx-5 flex-row items-center gap-2.5 rounded-full border border-border bg-surface pl-4 ${value === '' ? 'pr-4' : 'pr-0.5'}`}
    >
      <Icon icon={Search} color="textSecondary" />
      <BorderlessInput
        role="searchbox"
        aria-label={strings.search}
        placeholder={isNarrow ? strings.search : strings.searchPlaceholder}
        numberOfLines={1}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={1.6}
        className="min-h-[46px] min-w-0 flex-1 p-0"
      />
      {value !== '' && (
        <IconButton
          isBorderless
          icon={X}
          color="textSecondary"
          label={strings.clearSearch}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}
