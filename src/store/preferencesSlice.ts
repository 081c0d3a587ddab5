import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {
  DEFAULT_CARD_PREFS,
  renumberCardPrefs,
  type CardPref,
} from 'domain/cardPrefs';
import {
  DEFAULT_APP_SETTINGS,
  type AppSettings,
  type FirmwareCheck,
} from 'domain/preferences';
import type {Preferences} from 'services/preferenceStorage';

type PreferencesState = Preferences & {isLoaded: boolean};

const initialState: PreferencesState = {
  isLoaded: false,
  appSettings: DEFAULT_APP_SETTINGS,
  cardPrefs: DEFAULT_CARD_PREFS,
  firmwareCheck: null,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesLoaded: (_state, action: PayloadAction<Preferences>) => ({
      ...action.payload,
      isLoaded: true,
    }),
    appSettingsChanged(state, action: PayloadAction<Partial<AppSettings>>) {
      Object.assign(state.appSettings, action.payload);
    },
    /** The payload lists all cards in display order. */
    cardPrefsChanged(state, action: PayloadAction<readonly CardPref[]>) {
      state.cardPrefs = renumberCardPrefs(action.payload);
    },
    firmwareChecked(state, action: PayloadAction<FirmwareCheck>) {
      state.firmwareCheck = action.payload;
    },
  },
  selectors: {
    selectArePreferencesLoaded: state => state.isLoaded,
    selectThemePreference: state => state.appSettings.theme,
    selectLastAddress: state => state.appSettings.lastAddress,
    selectLastDeviceName: state => state.appSettings.lastDeviceName,
    selectCardPrefs: state => state.cardPrefs,
    selectFirmwareCheck: state => state.firmwareCheck,
  },
});

export const {
  preferencesLoaded,
  appSettingsChanged,
  cardPrefsChanged,
  firmwareChecked,
} = preferencesSlice.actions;

export const {
  selectArePreferencesLoaded,
  selectThemePreference,
  selectLastAddress,
  selectLastDeviceName,
  selectCardPrefs,
  selectFirmwareCheck,
} = preferencesSlice.selectors;
