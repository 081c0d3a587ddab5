import * as v from 'valibot';
import {mergeCardPrefs, type CardPref} from 'domain/cardPrefs';
import {
  appSettingsSchema,
  DEFAULT_APP_SETTINGS,
  firmwareCheckSchema,
  storedCardPrefsSchema,
  type AppSettings,
  type FirmwareCheck,
} from 'domain/preferences';

const FORMAT_VERSION = 1;

export type KeyValueStorage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
};

/** Everything that the phone stores. Each field is one storage key. */
export type Preferences = {
  appSettings: AppSettings;
  cardPrefs: CardPref[];
  firmwareCheck: FirmwareCheck | null;
};

export type PreferenceChanges = {
  appSettings?: Partial<AppSettings>;
  cardPrefs?: CardPref[];
  firmwareCheck?: FirmwareCheck;
};

export type PreferenceStorage = ReturnType<typeof createPreferenceStorage>;

export function createPreferenceStorage(storage: KeyValueStorage) {
  let unsavedChanges: PreferenceChanges = {};
  let lastSave = Promise.resolve(true);

  /** Resolves to null for an absent or corrupt record, and rejects if the storage fails. */
  async function readRecord<Data>(
    key: keyof Preferences,
    dataSchema: v.GenericSchema<unknown, Data>,
  ): Promise<Data | null> {
    const recordSchema = v.pipe(
      v.string(),
      v.parseJson(),
      v.object({version: v.literal(FORMAT_VERSION), data: dataSchema}),
    );
    const result = v.safeParse(recordSchema, await storage.getItem(key));
    return result.success ? result.output.data : null;
  }

  function writeRecord(key: keyof Preferences, data: object) {
    return storage.setItem(
      key,
      JSON.stringify({version: FORMAT_VERSION, data}),
    );
  }

  async function writeUnsavedChanges(): Promise<boolean> {
    const changes = unsavedChanges;
    try {
      if (changes.cardPrefs) {
        await writeRecord('cardPrefs', changes.cardPrefs);
      }
      if (changes.firmwareCheck) {
        await writeRecord('firmwareCheck', changes.firmwareCheck);
      }
      if (changes.appSettings) {
        // Merging into the stored record keeps its other fields even if the read at launch failed.
        const stored = await readRecord('appSettings', appSettingsSchema);
        await writeRecord('appSettings', {
          ...(stored ?? DEFAULT_APP_SETTINGS),
          ...changes.appSettings,
        });
      }
    } catch {
      return false;
    }
    if (unsavedChanges === changes) {
      unsavedChanges = {};
    }
    return true;
  }

  return {
    /** A record that is absent, corrupt or unreadable takes its default and does not affect the others. */
    async load(): Promise<Preferences> {
      const [appSettings, cardPrefs, firmwareCheck] = await Promise.all([
        readRecord('appSettings', appSettingsSchema).catch(() => null),
        readRecord('cardPrefs', storedCardPrefsSchema).catch(() => null),
        readRecord('firmwareCheck', firmwareCheckSchema).catch(() => null),
      ]);
      return {
        appSettings: appSettings ?? DEFAULT_APP_SETTINGS,
        cardPrefs: mergeCardPrefs(cardPrefs ?? []),
        firmwareCheck,
      };
    },

    /** Writes `changes` and any that failed earlier. Resolves to whether all were written. */
    save(changes: PreferenceChanges): Promise<boolean> {
      const appSettings = changes.appSettings
        ? {...unsavedChanges.appSettings, ...changes.appSettings}
        : unsavedChanges.appSettings;
      unsavedChanges = {...unsavedChanges, ...changes, appSettings};
      lastSave = lastSave.then(writeUnsavedChanges);
      return lastSave;
    },
  };
}
