// NativeWind is inactive under Jest. These tests switch on its native runtime, with the project's CSS.
import { execFileSync } from 'node:child_process';

import { screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { getWarnings, registerCSS, setupAllComponents } from 'react-native-css-interop/test';

import { palettes } from '../../src/ui/tokens';
import { createNote, createPatient } from '../factories';
import { launchApp } from './launchApp';
import { openPatient, tap } from './userActions';

const css = execFileSync(
  process.execPath,
  [require.resolve('tailwindcss/lib/cli.js'), '--input', 'global.css', '--no-autoprefixer'],
  {
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    stdio: 'pipe',
    encoding: 'utf8',
  },
);

beforeEach(() => {
  setupAllComponents();
  registerCSS(css, { inlineRem: 16, ignorePropertyWarningRegex: ['^--tw-'] });
});

const patient = createPatient({ name: 'Bell', nextFollowUp: '2027-01-11' });
const records = { patients: [patient], notes: [createNote({ patientId: patient.id })] };

/** Runs `inspect` on each screen and on a sheet and a dialog. */
async function visitScreens(inspect = () => {}) {
  const steps = [
    () => launchApp(records),
    () => openPatient('Bell'),
    ...[
      'Set next follow-up',
      /^1 week/,
      /^Tue, 1 Dec/,
      'Delete note',
      'Cancel',
      'Back',
      'Add visit note',
    ].map((name) => () => tap(name)),
    () => tap('6 wk', 'radio'),
    ...[
      'Cancel',
      'Discard',
      'Edit',
      'Cancel',
      'Back',
      'Schedule',
      'Back',
      'Settings',
      /^Backup/,
    ].map((name) => () => tap(name)),
  ];
  for (const step of steps) {
    await step();
    inspect();
  }
}

test.each(['light', 'dark'])('a class resolves to the %s palette', async (appearance) => {
  await launchApp({ preferences: { appearance } });

  expect(screen.getByRole('button', { name: 'Add patient' })).toHaveStyle({
    backgroundColor: palettes[appearance].primary,
  });
});

test('a class and an inline style on one text both apply', async () => {
  await launchApp();

  expect(screen.getByText('Patients')).toHaveStyle({
    textAlign: 'left',
    fontFamily: 'Manrope_800ExtraBold',
  });
});

test('changing the appearance recolors the mounted screen', async () => {
  await launchApp();
  await tap('Settings');
  await tap(/^Appearance/);

  await tap('Dark', 'radio');

  expect(screen.getByRole('button', { name: 'Back' })).toHaveStyle({
    backgroundColor: palettes.dark.surface,
  });
});

test('no screen uses a class that exists only on the web', async () => {
  await visitScreens();

  expect([...getWarnings().keys()]).toEqual([]);
});

test('no class reaches a component that would drop it', async () => {
  const droppedClassNames = [];

  await visitScreens(() => {
    const views = screen.root.findAll(
      ({ type, props }) => typeof type === 'string' && props.className && !type.startsWith('RNSVG'),
    );
    droppedClassNames.push(...views.map((view) => view.props.className));
  });

  expect(droppedClassNames).toEqual([]);
});

test('no class that appears after the first render remounts its view', async () => {
  const logSpy = jest.spyOn(console, 'log');

  await visitScreens();

  expect(logSpy).not.toHaveBeenCalled();
});
