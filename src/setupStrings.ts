import type {PotTarget} from 'domain/potMapping';
import type {ThemePreference} from 'domain/preferences';

export const setupStrings = {
  settings: {
    kitSection: 'Kit',
    themeSection: 'Theme',
    appSection: 'App',
    needsKit: 'Connect to a kit first',
    calibrationDetail: 'Teach the soil sensor dry and wet',
    firmware: 'Firmware',
    installedFirmware: (version: string) => `Installed: ${version}`,
    firmwareWithoutKit: 'Connect to see the kit’s version',
    themes: {
      system: 'System',
      light: 'Light',
      dark: 'Dark',
    } satisfies Record<ThemePreference, string>,
    savedAddress: 'Saved address',
    noSavedAddress: 'None yet. It is saved when you connect.',
    forget: 'Forget',
    forgetLabel: 'Forget the saved address',
    forgotten: (address: string) => `${address} is forgotten.`,
    about: 'About',
    aboutDetail: 'Privacy and open-source licences',
    version: 'Version',
  },

  device: {
    title: 'Device',
  },

  calibration: {
    title: 'Calibration',
  },

  potMapping: {
    title: 'Potentiometer mapping',
    targets: {
      none: 'None',
      led: 'LED brightness',
      servo: 'Servo angle',
      rgb_r: 'RGB red',
      rgb_g: 'RGB green',
      rgb_b: 'RGB blue',
    } satisfies Record<PotTarget, string>,
  },
} as const;
