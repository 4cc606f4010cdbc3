import type { Locator } from '@playwright/test';

import type { AppDriver } from '../support/appDriver';

/** Launches the app, takes the steps to the state, and returns the element that characterizes it. */
export type ScreenState = (app: AppDriver) => Promise<Locator>;

export type ScreenStates = Record<string, ScreenState>;
