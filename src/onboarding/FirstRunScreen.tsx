import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Scale from 'lucide-react-native/icons/scale';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { View } from 'react-native';

import { useStrings } from '../i18n/I18nContext';
import { useSettingsStore } from '../settings-store/SettingsStoreContext';
import { AppIcon } from '../ui/AppIcon';
import { Button } from '../ui/Button';
import { CardGroup } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Screen, ScreenBody, ScreenFooter, ScreenTitle } from '../ui/Screen';
import { Text } from '../ui/Text';
import { useTrySave } from '../ui/useTrySave';

export function FirstRunScreen() {
  const strings = useStrings().onboarding;
  const { settings } = useSettingsStore();
  const trySave = useTrySave();

  const statements = [
    { icon: NotebookPen, title: strings.personalToolTitle, text: strings.personalToolText },
    { icon: Smartphone, title: strings.privacyTitle, text: strings.privacyText },
    { icon: Scale, title: strings.responsibilityTitle, text: strings.responsibilityText },
  ];

  return (
    <Screen>
      <ScreenBody>
        <View className="gap-5 pb-2 pt-7">
          <AppIcon />
          <ScreenTitle>{strings.title}</ScreenTitle>
        </View>
        <CardGroup>
          {statements.map(({ icon, title, text }) => (
            <View key={title} className="flex-row gap-3.5 p-4">
              <View className="size-10 items-center justify-center rounded-full bg-primarySubtle">
                <Icon icon={icon} color="primary" />
              </View>
              <View className="flex-1">
                <Text variant="subheading">{title}</Text>
                <Text color="textSecondary">{text}</Text>
              </View>
            </View>
          ))}
        </CardGroup>
      </ScreenBody>
      <ScreenFooter hasDivider={false}>
        <Button
          label={strings.accept}
          onPress={() => trySave(() => settings.update({ disclaimerAccepted: true }))}
        />
      </ScreenFooter>
    </Screen>
  );
}
