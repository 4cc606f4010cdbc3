import { useSyncExternalStore } from 'react';

import { createRequiredContext } from '../state/createRequiredContext';
import type { Preferences, Settings } from './settings';
import type { SettingsStore } from './settingsStore';

export const [SettingsStoreContext, useSettingsStore] =
  createRequiredContext<SettingsStore>('SettingsStoreContext');

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  const { settings } = useSettingsStore();
  return useSyncExternalStore(settings.subscribe, () => settings.getSnapshot()[name]);
}

export function usePreference<Name extends keyof Preferences>(name: Name): Preferences[Name] {
  const { preferences } = useSettingsStore();
  return useSyncExternalStore(preferences.subscribe, () => preferences.getSnapshot()[name]);
}
