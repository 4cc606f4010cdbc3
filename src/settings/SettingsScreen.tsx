import Constants from 'expo-constants';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Languages from 'lucide-react-native/icons/languages';
import ScanFace from 'lucide-react-native/icons/scan-face';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { View } from 'react-native';

import { useLastExportText } from '../backup/useLastExportText';
import { useStrings } from '../i18n/I18nContext';
import { useSetLockEnabled } from '../lock/useSetLockEnabled';
import {
  usePreference,
  useSetting,
  useSettingsStore,
} from '../settings-store/SettingsStoreContext';
import { Card, CardGroup } from '../ui/Card';
import { MenuRow } from '../ui/MenuRow';
import { routes } from '../ui/routes';
import { Screen, ScreenBody, ScreenHeader, ScreenTitle } from '../ui/Screen';
import { SectionHeading } from '../ui/SectionHeading';
import { Text } from '../ui/Text';
import { usePickOption } from '../ui/usePickOption';
import { useTrySave } from '../ui/useTrySave';

export function SettingsScreen() {
  const { settings: strings, backup, common } = useStrings();
  const { preferences } = useSettingsStore();
  const isLockEnabled = useSetting('appLockEnabled');
  const appearance = usePreference('appearance');
  const language = usePreference('language');
  const lastExportText = useLastExportText();
  const setLockEnabled = useSetLockEnabled();
  const pickOption = usePickOption();
  const trySave = useTrySave();

  async function changeAppearance() {
    const choice = await pickOption(strings.appearance, strings.appearances, appearance);
    if (choice) await trySave(() => preferences.update({ appearance: choice }));
  }

  async function changeLanguage() {
    const choice = await pickOption(strings.language, strings.languages, language);
    if (choice) await trySave(() => preferences.update({ language: choice }));
  }

  return (
    <Screen>
      <ScreenHeader />
      <ScreenBody>
        <View>
          <ScreenTitle>{strings.title}</ScreenTitle>

          <SectionHeading title={strings.privacyAndData} />
          <CardGroup>
            <MenuRow
              icon={ScanFace}
              title={strings.appLock}
              subtitle={isLockEnabled ? strings.appLockOn : strings.appLockOff}
              isOn={isLockEnabled}
              onPress={() => setLockEnabled(!isLockEnabled)}
            />
            <MenuRow
              icon={Archive}
              title={backup.title}
              subtitle={lastExportText}
              onPress={() => router.navigate(routes.backup)}
            />
          </CardGroup>

          <SectionHeading title={strings.preferences} />
          <CardGroup>
            <MenuRow
              icon={SunMoon}
              title={strings.appearance}
              subtitle={strings.appearances[appearance]}
              onPress={changeAppearance}
            />
            <MenuRow
              icon={Languages}
              title={strings.language}
              subtitle={strings.languages[language]}
              onPress={changeLanguage}
            />
          </CardGroup>

          <SectionHeading title={strings.about} />
          <Card>
            <Text color="textSecondary">{strings.disclaimer}</Text>
          </Card>
        </View>
        <Text variant="caption" color="textSecondary" className="text-center">
          {common.appName} {Constants.expoConfig?.version}
        </Text>
      </ScreenBody>
    </Screen>
  );
}
