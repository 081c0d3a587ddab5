import {DEFAULT_CARD_PREFS} from 'domain/cardPrefs';
import {createMemoryStorage} from '../../test/fakes/services';
import storageFormat1 from '../../test/fixtures/storageFormat1.json';
import {createPreferenceStorage} from './preferenceStorage';

const DEFAULT_PREFERENCES = {
  appSettings: {theme: 'system', lastAddress: null, lastDeviceName: null},
  cardPrefs: DEFAULT_CARD_PREFS,
  firmwareCheck: null,
};

const FORMAT_1_PREFERENCES = {
  appSettings: JSON.parse(storageFormat1.appSettings).data,
  cardPrefs: JSON.parse(storageFormat1.cardPrefs).data,
  firmwareCheck: JSON.parse(storageFormat1.firmwareCheck).data,
};

const loadPreferences = storage => createPreferenceStorage(storage).load();

test('empty storage gives the defaults', async () => {
  expect(await loadPreferences(createMemoryStorage())).toEqual(
    DEFAULT_PREFERENCES,
  );
});

test('storage format 1 opens whole', async () => {
  const storage = createMemoryStorage(storageFormat1);

  expect(await loadPreferences(storage)).toEqual(FORMAT_1_PREFERENCES);
});

describe.each(Object.keys(storageFormat1))('%s', key => {
  test.each(['{"version":1,"da', 'null', '{"version":1,"data":7}'])(
    'loses only itself when it holds %s',
    async corruptText => {
      const storage = createMemoryStorage({
        ...storageFormat1,
        [key]: corruptText,
      });

      expect(await loadPreferences(storage)).toEqual({
        ...FORMAT_1_PREFERENCES,
        [key]: DEFAULT_PREFERENCES[key],
      });
    },
  );
});

test('storage that fails to read gives the defaults', async () => {
  const storage = createMemoryStorage(storageFormat1);
  storage.getItem.mockRejectedValue(new Error('read failed'));

  expect(await loadPreferences(storage)).toEqual(DEFAULT_PREFERENCES);
});

test('a save after a failed read keeps the stored fields that it does not change', async () => {
  const storage = createMemoryStorage(storageFormat1);
  storage.getItem.mockRejectedValueOnce(new Error('read failed'));
  const preferenceStorage = createPreferenceStorage(storage);
  await preferenceStorage.load();

  await preferenceStorage.save({appSettings: {lastAddress: 'other.local'}});

  expect((await loadPreferences(storage)).appSettings).toMatchObject({
    theme: 'dark',
    lastAddress: 'other.local',
  });
});

test('a failed write is repeated by the next save', async () => {
  const storage = createMemoryStorage();
  storage.setItem.mockRejectedValueOnce(new Error('disk full'));
  const preferenceStorage = createPreferenceStorage(storage);
  await preferenceStorage.save({appSettings: {theme: 'dark'}});

  await preferenceStorage.save({appSettings: {lastAddress: 'kit.local'}});

  expect((await loadPreferences(storage)).appSettings).toMatchObject({
    theme: 'dark',
    lastAddress: 'kit.local',
  });
});
