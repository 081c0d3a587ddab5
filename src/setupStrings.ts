import type {SoilRawError} from 'domain/calibration';
import type {PotMapping, PotTarget} from 'domain/potMapping';
import type {ThemePreference} from 'domain/preferences';
import type {SkipReason} from 'domain/setupCopy';

const potTargetNames: Record<PotTarget, string> = {
  none: 'None',
  led: 'LED brightness',
  servo: 'Servo angle',
  rgb_r: 'RGB red',
  rgb_g: 'RGB green',
  rgb_b: 'RGB blue',
};

const potTargetUnits: Partial<Record<PotTarget, string>> = {
  led: ' %',
  servo: '°',
};

const formatCount = (count: number, noun: string) =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

export const setupStrings = {
  settings: {
    kitSection: 'Kit',
    themeSection: 'Theme',
    appSection: 'App',
    needsKit: 'Connect to a kit first',
    formatDeviceDetail: (name: string) => `${name} · Details and copy set-up`,
    calibrationDetail: 'Teach the soil sensor dry and wet',
    firmware: 'Firmware',
    formatInstalledFirmware: (version: string) => `Installed: ${version}`,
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
    formatForgotten: (address: string) => `${address} is forgotten.`,
    about: 'About',
    aboutDetail: 'Privacy and open-source licences',
    version: 'Version',
  },

  device: {
    title: 'Device',
    noKit: 'Connect to see which kit it is and which sensors it has.',
    identify: 'Identify',
    identifyHint: 'Beeps, so that you can tell which kit this is.',
    formatIdentified: (name: string) => `${name} is the kit that beeped.`,
    model: 'Model',
    address: 'Address',
    responseTime: 'Response time',
    notReported: 'Not reported',
    formatSensorCount: (count: number, total: number) =>
      `Sensors: ${count} of ${total}`,
  },

  calibration: {
    title: 'Calibration',
    noKit: 'Connect to teach the soil sensor what dry and wet feel like.',
    noSensorTitle: 'No soil sensor',
    noSensor:
      'This kit doesn’t list a soil sensor, so there is nothing to calibrate.',
    rawValue: 'Raw value',
    preview: 'Preview',
    kitReading: 'The kit reads',
    stale: 'Too old to capture. Last reading: ',
    dry: 'Dry',
    wet: 'Wet',
    noRawValue:
      'This kit doesn’t send its raw value. Read it in a serial monitor for each step, and type it in.',
    steps: {
      dryRaw: {
        title: 'Sensor in dry air',
        detail: 'Wipe it dry and let the number settle.',
        capture: 'Capture dry',
        recapture: 'Recapture dry',
        fieldLabel: 'Dry raw value',
      },
      wetRaw: {
        title: 'Sensor in water',
        detail: 'Dip it up to the line. Keep the top dry.',
        capture: 'Capture wet',
        recapture: 'Recapture wet',
        fieldLabel: 'Wet raw value',
      },
    },
    recapture: 'Recapture',
    notCaptured: 'Not captured',
    formatCaptured: (raw: number) => `Captured ${raw}`,
    rawPlaceholder: '0 to 4095',
    rawErrors: {
      empty: 'This value is missing.',
      notWhole: 'Use digits only, like 2950.',
      outOfRange: 'A raw value is from 0 to 4095.',
    } satisfies Record<SoilRawError, string>,
    tooClose: 'Readings too close; retry',
    formatMinSpan: (minSpan: number) =>
      `Dry and wet must be at least ${minSpan} apart.`,
    formatSaveFailure: (reason: string) =>
      `${reason} Your values are still here, so try Save again.`,
    saved: 'The kit is using these values.',
    otherKit: 'This is a different kit now, so take both readings again.',
    present: 'On the kit now',
    formatValues: (dryRaw: number, wetRaw: number) =>
      `Dry ${dryRaw} · Wet ${wetRaw}`,
    notCalibrated: 'Not calibrated yet',
    leave: {
      title: 'Leave without saving?',
      message: 'The kit doesn’t have these values yet.',
      confirmTitle: 'Leave',
      cancelTitle: 'Stay',
    },
  },

  potMapping: {
    title: 'Potentiometer mapping',
    noKit: 'Connect to let the kit’s knob control an output.',
    targets: potTargetNames,
    formatMapping({enabled, target}: PotMapping): string {
      if (target === 'none') {
        return 'Off';
      }
      return potTargetNames[target] + (enabled ? '' : ' (off)');
    },
    targetSection: 'What the knob controls',
    enable: 'Use the knob',
    chooseTarget: 'Choose what it controls below',
    paused: 'Off, so the Dashboard is in control',
    formatLock: (cardName: string) => `The ${cardName} card is locked`,
    controlsNothing: 'Not controlling anything',
    formatLevel: (target: PotTarget, level: number) =>
      `${potTargetNames[target]}: about ${level}${potTargetUnits[target] ?? ''}`,
    loading: 'Reading the mapping…',
    formatReadFailure: (reason: string) =>
      `The mapping couldn’t be read. ${reason}`,
    formatWriteFailure: (reason: string) =>
      `The mapping wasn’t confirmed. ${reason}`,
  },

  copySetup: {
    title: 'Copy set-up',
    rowTitle: 'Copy set-up to another kit',
    rowDetail: 'Rules and potentiometer mapping',
    reading: 'Reading the kit’s set-up…',
    readFailedTitle: 'The set-up couldn’t be read',
    formatReadFailure: (reason: string) => `${reason} Nothing was changed.`,
    emptyTitle: 'Nothing to copy yet',
    empty: 'Make a rule or map the potentiometer on this kit first.',
    openRules: 'Go to Rules',
    from: 'From',
    to: 'To',
    nextKit: 'Next kit',
    nextAddressHint: 'Type the address of the kit to copy to.',
    contents: 'What is copied',
    calibrationNote:
      'Calibration isn’t copied, and a kit’s own rules are never changed.',
    history: 'Kits so far',
    kitComplete: 'Done',
    kitIncomplete: 'Not finished',
    sameKitTitle: 'That is the kit you’re copying from',
    sameKit: 'Type the address of a different kit.',
    anotherKit: 'Choose another kit',
    done: 'Done',
    formatApplyTitle: (count: number) =>
      `Apply ${formatCount(count, 'change')}`,
    copyRest: 'Copy the rest',
    formatStartTitle: (count: number) => `Start ${formatCount(count, 'rule')}`,
    formatStartDetail: (name: string) =>
      `Only rules that are running on ${name}.`,
    notices: {
      review:
        'Nothing is sent until you apply. Copied rules don’t start by themselves.',
      outdated: 'This kit changed a moment ago. Check the list again.',
      formatCheckFailure: (reason: string) =>
        `${reason} Nothing more was sent.`,
      formatProgress: (count: number, total: number) =>
        `Copying… ${count} of ${total} done.`,
      formatPartialResult: (count: number, total: number) =>
        `${count} of ${formatCount(total, 'change')} made. Nothing is added twice if you try again.`,
      formatResult(changeCount: number, skippedCount: number): string {
        const changes =
          changeCount > 0
            ? `${formatCount(changeCount, 'change')} made.`
            : 'Nothing to add or change.';
        return skippedCount > 0
          ? `${changes} ${skippedCount} skipped: see why below.`
          : changes;
      },
    },
    statuses: {
      toAdd: 'Will be added',
      formatPlannedChange: (previous: string) =>
        `Will change from “${previous}”`,
      added: 'Added',
      changed: 'Changed',
      disabled: 'Switched off',
      notSent: 'Not sent yet',
      formatFailure: (reason: string) => `Not confirmed. ${reason}`,
      formatMissingSensor: (name: string) =>
        `Skipped: ${name} isn’t on this kit`,
    },
    skipReasons: {
      alreadyPresent: 'Already on this kit',
      nameClash: 'Skipped: a different rule has this name',
      ruleLimit: 'Skipped: a kit holds 16 rules at most',
      unsupported: 'Skipped: this app can’t read the rule',
      sourceUnreadable: 'Skipped: it couldn’t be read from the first kit',
      destinationUnreadable: 'Skipped: this kit’s mapping couldn’t be read',
    } satisfies Record<SkipReason, string>,
    leave: {
      title: 'Stop copying?',
      message:
        'What is already copied stays. To go on later, you’ll have to start again from the first kit.',
      confirmTitle: 'Stop',
      cancelTitle: 'Stay',
    },
  },
} as const;
