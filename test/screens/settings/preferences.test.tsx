import { screen } from 'expo-router/testing-library';
import { useColorScheme } from 'react-native';

import { palettes } from '../../../src/ui/tokens';
import { createFakeDeviceServices } from '../../fakes/fakeDeviceServices';
import { tapTwice } from '../gestures';
import { createDevice, launchApp, launchOnDevice, restartApp } from '../launchApp';
import { tap } from '../userActions';

async function chooseOption(rowName, optionName) {
  await tap('Settings');
  await tap(rowName);
  await tap(optionName, 'radio');
}

const getTitle = (name) => screen.getByRole('heading', { name });

describe('appearance', () => {
  afterEach(() => jest.mocked(useColorScheme).mockReturnValue('light'));

  test.each([
    ['system', 'light', 'light'],
    ['system', 'dark', 'dark'],
    ['light', 'dark', 'light'],
    ['dark', 'light', 'dark'],
  ])('"%s" on a %s system uses the %s palette', async (appearance, systemScheme, expected) => {
    jest.mocked(useColorScheme).mockReturnValue(systemScheme);

    await launchApp({ preferences: { appearance } });

    expect(getTitle('Patients')).toHaveStyle({ color: palettes[expected].textPrimary });
  });

  test('a choice applies at once, to system views too', async () => {
    const device = await launchApp();

    await chooseOption(/^Appearance/, 'Dark');

    expect(getTitle('Settings')).toHaveStyle({ color: palettes.dark.textPrimary });
    expect(device.setAppearance).toHaveBeenLastCalledWith('dark');
  });

  test('a failed write keeps the old choice with "Could not save"', async () => {
    const device = await launchApp();
    device.storage.rejectsWrites = true;

    await chooseOption(/^Appearance/, 'Dark');

    expect(screen.getByRole('button', { name: 'Appearance, System' })).toBeVisible();
    expect(screen.getByText('Could not save')).toBeOnTheScreen();
  });
});

describe('language', () => {
  test.each([
    ['system', 'fr-CA', 'Réglages', 'mardi 12 janvier'],
    ['system', 'de-DE', 'Settings', 'Dienstag, 12. Januar'],
    ['en', 'fr-FR', 'Settings', 'mardi 12 janvier'],
    ['fr', 'en-US', 'Réglages', 'Tuesday, January 12'],
  ])('"%s" on a %s device shows "%s" and "%s"', async (language, locale, label, date) => {
    const device = createFakeDeviceServices({ locale });

    await launchOnDevice(await createDevice({ preferences: { language } }, device));

    expect(screen.getByRole('button', { name: label })).toBeVisible();
    expect(screen.getByText(date)).toBeVisible();
  });

  test('a choice applies at once', async () => {
    await launchApp();

    await chooseOption(/^Language/, 'Français');

    expect(getTitle('Réglages')).toBeVisible();
  });

  test('a choice survives a restart', async () => {
    const device = await launchApp();
    await chooseOption(/^Language/, 'Français');

    await restartApp(device);

    expect(screen.getByRole('button', { name: 'Réglages' })).toBeVisible();
  });

  test('the unlock prompt uses the chosen language', async () => {
    const device = await createDevice({
      settings: { appLockEnabled: true },
      preferences: { language: 'fr' },
    });
    const authenticate = jest.spyOn(device.authenticator, 'authenticate');

    await launchOnDevice(device);

    expect(authenticate).toHaveBeenCalledWith('Déverrouiller Revisit');
  });
});

test('two quick taps on Language open one sheet', async () => {
  await launchApp();
  await tap('Settings');

  await tapTwice(/^Language/);

  expect(screen.getAllByText('Français', { includeHiddenElements: true })).toHaveLength(1);
});
