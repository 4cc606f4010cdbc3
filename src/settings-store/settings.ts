import { z } from 'zod';

import { timestampSchema } from '../records/fields';

export const settingsSchema = z.object({
  appLockEnabled: z.boolean(),
  disclaimerAccepted: z.boolean(),
  lastBackgroundAt: z.number().nullable(),
  lastExportAt: timestampSchema.nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  appLockEnabled: false,
  disclaimerAccepted: false,
  lastBackgroundAt: null,
  lastExportAt: null,
};

/**
 * Replaces settings that were lost or cannot be read. The lock may have been on, so it is on. The
 * first-run notice was accepted, because nothing is stored before that.
 */
export const RESET_SETTINGS: Settings = {
  ...DEFAULT_SETTINGS,
  appLockEnabled: true,
  disclaimerAccepted: true,
};

/** Every field has a default, so a stored value from before a field existed still parses. */
export const preferencesSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']).default('system'),
  language: z.enum(['system', 'en', 'fr']).default('system'),
  /** The chip that the list opens on. */
  initialFilter: z.enum(['all', 'active']).default('all'),
  /** The `dataVersion` of the last export. */
  exportedDataVersion: z.string().nullable().default(null),
  /** True from an export until the user says whether the file was saved somewhere safe. */
  isExportUnconfirmed: z.boolean().default(false),
  /** The `dataVersion` of the last export that the user confirmed. */
  backedUpDataVersion: z.string().nullable().default(null),
  /** When the data first differed from that export, in epoch milliseconds. */
  firstChangeSinceBackupAt: z.number().nullable().default(null),
  backupReminderSnoozedAt: z.number().nullable().default(null),
  wasLockOffered: z.boolean().default(false),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = preferencesSchema.parse({});
