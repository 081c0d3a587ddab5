import * as v from 'valibot';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export const appSettingsSchema = v.object({
  theme: v.fallback(v.picklist(THEME_PREFERENCES), 'system'),
  lastAddress: v.fallback(v.nullable(v.string()), null),
  lastDeviceName: v.fallback(v.nullable(v.string()), null),
});

export type AppSettings = v.InferOutput<typeof appSettingsSchema>;

export const DEFAULT_APP_SETTINGS: AppSettings = v.parse(appSettingsSchema, {});

export const storedCardPrefsSchema = v.array(
  v.object({id: v.string(), visible: v.boolean(), order: v.number()}),
);

export const firmwareCheckSchema = v.object({
  checkedAt: v.pipe(v.string(), v.isoTimestamp()),
  latestVersion: v.string(),
  notes: v.string(),
  url: v.string(),
});

export type FirmwareCheck = v.InferOutput<typeof firmwareCheckSchema>;
