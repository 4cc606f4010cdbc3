import { expect, type Locator } from '@playwright/test';

import type { AppDriver } from '../support/appDriver';
import { PHONES, setPhone, waitUntilStable } from '../support/display';
import { backupStates } from './backup';
import { draftStates } from './drafts';
import { followUpStates } from './followUp';
import { importStates } from './import';
import { listStates } from './list';
import { lockStates } from './lock';
import { longestContentStates } from './longestContent';
import { noteStates } from './notes';
import { patientFormStates } from './patientForm';
import { patientStates } from './patients';
import { recoveryStates } from './recovery';
import { scheduleStates } from './schedule';
import type { ScreenState, ScreenStates } from './screenState';
import { settingsStates } from './settings';

/** Every screen in every state, by name. The screenshots and the accessibility tests share it. */
export const screenStates: ScreenStates = {
  ...listStates,
  ...patientStates,
  ...patientFormStates,
  ...noteStates,
  ...followUpStates,
  ...draftStates,
  ...scheduleStates,
  ...settingsStates,
  ...lockStates,
  ...backupStates,
  ...importStates,
  ...recoveryStates,
  ...longestContentStates,
};

/** Brings the app to `state` on a regular phone in light, and returns the element that characterizes it. */
export async function reachState(app: AppDriver, state: ScreenState): Promise<Locator> {
  await setPhone(app, PHONES.regular);
  await app.page.emulateMedia({ colorScheme: 'light', reducedMotion: 'reduce' });
  const subject = await state(app);
  await expect(subject).toBeVisible();
  // An overlay that was closed stays mounted for the length of its animation.
  await expect(app.page.locator('[role="dialog"].pointer-events-none')).toHaveCount(0);
  await waitUntilStable(app.page);
  return subject;
}
