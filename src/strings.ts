import type {AddressError} from 'domain/address';
import type {SoilRawError} from 'domain/calibration';
import type {CardId} from 'domain/cardPrefs';
import type {ConnectionFailureCause} from 'domain/connectionDiagnosis';
import type {NumberInputError} from 'domain/numberInput';
import type {OutputKey} from 'domain/outputs';
import type {PotMapping, PotTarget} from 'domain/potMapping';
import type {ThemePreference} from 'domain/preferences';
import type {RequestFailure} from 'domain/requestResult';
import {createPhrase, type Phrase} from 'domain/rulePhrase';
import type {Operator} from 'domain/rules';
import type {SensorKey} from 'domain/sensors';
import type {SkipReason} from 'domain/setupCopy';
import type {StarterProjectId} from 'domain/starterProjects';

const failureReasons: Record<RequestFailure['kind'], string> = {
  timeout: 'The kit didn’t answer in time.',
  unreachable: 'The kit didn’t answer.',
  cancelled: 'The connection was interrupted.',
  refused: 'The kit said no.',
  errorStatus: 'The kit ran into a problem.',
  invalidReply: 'The kit’s answer made no sense.',
  replyTooLarge: 'The kit’s answer was far too long.',
};

const booleanReadings: Partial<Record<CardId, {on: string; off: string}>> = {
  motion: {on: 'Moving', off: 'Still'},
  button: {on: 'Pressed', off: 'Released'},
};

const outputNouns: Record<OutputKey, string> = {
  led: 'LED',
  relay: 'relay',
  rgb: 'RGB LED',
  servo: 'servo',
  buzzer: 'buzzer',
  lcd: 'LCD',
};

const sensorNouns: Record<SensorKey, string> = {
  temp: 'temperature',
  humidity: 'humidity',
  probeTemp: 'probe temperature',
  light: 'light',
  gas: 'gas',
  soil: 'soil moisture',
  distance: 'distance',
  pot: 'the potentiometer',
  motion: 'motion',
  button: 'the button',
};

const booleanStates: Partial<Record<SensorKey, {on: string; off: string}>> = {
  motion: {on: 'detected', off: 'not detected'},
  button: {on: 'pressed', off: 'released'},
};

/** `state` describes a reading and `event` its change. */
const comparisons: Record<Operator, {state: Phrase; event: Phrase}> = {
  '>': {state: createPhrase`is above`, event: createPhrase`goes above`},
  '<': {state: createPhrase`is below`, event: createPhrase`drops below`},
  '>=': {
    state: createPhrase`is at least`,
    event: createPhrase`rises to at least`,
  },
  '<=': {
    state: createPhrase`is at most`,
    event: createPhrase`drops to at most`,
  },
  '==': {state: createPhrase`is exactly`, event: createPhrase`becomes exactly`},
  '!=': {state: createPhrase`is not`, event: createPhrase`moves away from`},
};

const TRANSISTOR_LEGS: Record<string, string> = {
  C: 'collector',
  B: 'base',
  E: 'emitter',
};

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

type ActivityLabels = {count: string; duration: string};

const activityLabels: Partial<Record<SensorKey, ActivityLabels>> = {
  motion: {count: 'Movements', duration: 'Time moving'},
  button: {count: 'Presses', duration: 'Time pressed'},
};

export const strings = {
  appName: 'Kitbench',

  common: {
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    retry: 'Retry',
    save: 'Save',
    on: 'On',
    off: 'Off',
    noValue: '–',
    formatCounter: (count: number, limit: number) => `${count}/${limit}`,
    storageFailed:
      'That couldn’t be saved on this phone. Check that it has free space.',
  },

  crash: {
    title: 'Something went wrong',
    message:
      'Kitbench ran into a problem on this screen. Your kit, its rules and your settings are safe.',
    restart: 'Start again',
  },

  units: {
    formatDegrees: (angle: number) => `${angle}°`,
    formatMilliseconds: (durationMs: number) => `${durationMs} ms`,
  },

  describeAge(ageMs: number): string {
    const seconds = Math.floor(ageMs / 1000);
    if (seconds < 60) {
      return seconds < 1 ? 'just now' : `${seconds} s ago`;
    }
    if (seconds < 3600) {
      return `${Math.floor(seconds / 60)} min ago`;
    }
    const hours = Math.floor(seconds / 3600);
    return hours < 48 ? `${hours} h ago` : `${Math.floor(hours / 24)} days ago`;
  },

  describeFailure: ({kind, kitMessage}: RequestFailure) =>
    kitMessage ? `The kit said: “${kitMessage}”` : failureReasons[kind],

  numberErrors: {
    empty: 'Type a number.',
    notANumber: 'That isn’t a number. Type one like 28 or 28.5.',
    ambiguous:
      'That could mean two different numbers. Type it like 1000 or like 1.5.',
  } satisfies Record<NumberInputError, string>,

  cardNames: {
    temp: 'Temperature',
    humidity: 'Humidity',
    probeTemp: 'Probe',
    light: 'Light',
    gas: 'Gas',
    soil: 'Soil moisture',
    distance: 'Distance',
    pot: 'Potentiometer',
    motion: 'Motion',
    button: 'Button',
    led: 'LED',
    relay: 'Relay',
    rgb: 'RGB LED',
    servo: 'Servo',
    buzzer: 'Buzzer',
    lcd: 'LCD',
  } satisfies Record<CardId, string>,

  booleanReadings,

  colorNames: {
    off: 'Off',
    red: 'Red',
    yellow: 'Yellow',
    green: 'Green',
    blue: 'Blue',
    pink: 'Pink',
    white: 'White',
  },

  tabs: {
    dashboard: 'Dashboard',
    rules: 'Rules',
    guides: 'Guides',
    settings: 'Settings',
  },

  connection: {
    phases: {
      disconnected: 'Not connected',
      connecting: 'Connecting…',
      connected: 'Connected',
      reconnecting: 'Reconnecting…',
    },
    unnamedKit: 'Unnamed kit',
    stoppedAnswering: 'The kit stopped answering. Is it powered?',
    describeReplacement: (name: string) =>
      `A different kit is at this address now: ${name}`,
    noKitTitle: 'No kit connected',
    connectToKit: 'Connect to a kit',
    disconnect: 'Disconnect',
  },

  connect: {
    tagline:
      'Switch on your kit and type its address.\nNo account and no internet needed.',
    joinWifi: 'Join the same Wi-Fi as the kit',
    addressLabel: 'Kit address',
    addressPlaceholder: 'Like 192.168.1.50',
    describeLastUse: (name: string) => `Last used with ${name}`,
    addressHint: 'An IP address or a name, such as kit.local',
    connectButton: 'Connect',
    describeAttempt: (address: string) => `Looking for a kit at ${address}…`,
    addressErrors: {
      empty: 'Type the kit’s address first.',
      tooLong: 'That is too long to be an address.',
      https: 'The kit uses plain http. Remove “https://”.',
      scheme: 'Type just the address, like 192.168.1.50.',
      ipv6: 'The kit needs an address with four numbers, like 192.168.1.50.',
      port: 'The port, after the colon, must be a number from 1 to 65535.',
      emptyPart: 'Something is missing next to a dot.',
      ipPartCount: 'An IP address has four numbers, like 192.168.1.50.',
      ipPartNotNumeric: 'An IP address has only digits and dots.',
      ipPartRange: 'Each number in an IP address is 255 or less.',
      ipLeadingZero: 'Remove the 0 in front of a number: type 5, not 05.',
      hostname:
        'A name can have only letters, digits and dots, with hyphens in the middle.',
    } satisfies Record<AddressError, string>,
    failures: {
      noAnswer:
        'Nothing answered at that address. Check that the kit is switched on and that the address is right.',
      notAKit:
        'Something answered, but it isn’t a kit. It may be your router. Check the address.',
      kitError: 'The kit answered but isn’t ready. Restart it and try again.',
      noNetwork:
        'This phone isn’t on a network. Join the same Wi-Fi as the kit.',
      mobileData:
        'Nothing answered. Mobile data may be taking the traffic: switch it off and join the kit’s Wi-Fi.',
      otherSubnet:
        'This phone is on a different network from that address. Join the same Wi-Fi as the kit.',
      hostname:
        'Nothing answered to that name. Some networks can’t look names up, so try the kit’s IP address.',
    } satisfies Record<ConnectionFailureCause, string>,
    mobileDataHint:
      'If this Wi-Fi has no internet, mobile data may be taking the traffic. Switch mobile data off and try again.',
    localNetworkHint:
      'Kitbench needs Local Network access to talk to your kit over Wi-Fi. Check that it is switched on.',
    openSettings: 'Open Settings',
    publicAddress: {
      title: 'This address is on the internet',
      formatMessage: (host: string) =>
        `${host} isn’t on a local network, and Kitbench is made for a kit on your own Wi-Fi. Check the address before you go on.`,
      confirm: 'Connect anyway',
    },
    browseGuides: 'Browse the guides',
    browseGuidesDetail: 'Wire your first part without connecting',
    help: {
      title: 'Where do I find the address?',
      tips: [
        {
          icon: 'card-text-outline',
          title: 'Look at the kit',
          detail:
            'Check its LCD just after you switch it on, and look for a label on the box.',
        },
        {
          icon: 'account-school-outline',
          title: 'Ask your teacher',
          detail: 'In a class, every kit has its own address.',
        },
        {
          icon: 'router-wireless',
          title: 'Check the router',
          detail:
            'Its list of connected devices may call the kit “ESP32” or “Espressif”.',
        },
        {
          icon: 'usb-port',
          title: 'Use a computer',
          detail:
            'Plug the kit in by USB, open a serial monitor and press the EN button. Most kits print their address.',
        },
      ],
    },
  },

  readings: {
    now: 'now',
    waiting: 'Waiting…',
    noReading: 'No reading',
    checkWiring: 'Check the wiring',
    notOnKit: 'Not on this kit',
    seeGuide: 'See the guide',
  },

  controls: {
    notSet: 'Not set',
    lockedByPot: 'Controlled by potentiometer',
    changeMapping: 'Opens Potentiometer mapping',
    describeCommandFailure: (name: string, reason: string) =>
      `${name} command failed. ${reason}`,
    allOff: 'The LED, RGB LED and relay are off.',
    describeAllOffExcept: (name: string) =>
      `Done, except the ${name}: the potentiometer controls it.`,
    channels: {r: 'Red', g: 'Green', b: 'Blue'},
    swatches: 'Colours',
    servoAngle: 'Servo angle',
    servoPresets: 'Servo positions',
    buzzerDuration: 'Beep length',
    beep: 'Beep',
    lcdLines: {line1: 'Line 1', line2: 'Line 2'},
    describeLcd: (line1: string, line2: string) =>
      `LCD preview. Line 1: ${line1 || 'empty'}. Line 2: ${line2 || 'empty'}.`,
    describeLcdReplacements: (characters: string[]) =>
      `The LCD can’t show “${characters.join('”, “')}”, so ${characters.length === 1 ? 'it' : 'each'} became “?”.`,
    lcdUnsent: 'Not sent yet',
    lcdShown: 'On the display',
    send: 'Send',
    clear: 'Clear',
  },

  dashboard: {
    menu: 'Dashboard menu',
    noKit: 'Connect to see its sensors live and to drive its outputs.',
    editLayout: 'Dashboard layout',
    editLayoutDetail: 'Show, hide and reorder cards',
    turnEverythingOff: 'Turn everything off',
    turnEverythingOffDetail: 'LED, RGB LED and relay',
    allHiddenTitle: 'Every card is hidden',
    allHidden: 'Choose the sensors and controls that you want to see.',
    chooseCards: 'Choose cards',
  },

  starterProjects: {
    'hot-fan': {
      name: 'Hot fan',
      description: 'Switch a fan on when the room gets warm',
    },
    'night-light': {
      name: 'Night light',
      description: 'Light the LED when it gets dark',
    },
    'thirsty-plant': {
      name: 'Thirsty plant',
      description: 'Beep while the soil is dry',
    },
    'parking-sensor': {
      name: 'Parking sensor',
      description: 'Beep when a toy car comes close',
    },
    'door-alarm': {
      name: 'Door alarm',
      description: 'A toy that glows red when someone moves',
    },
    doorbell: {
      name: 'Doorbell',
      description: 'Ring when the button is pressed',
    },
    'magic-gate': {
      name: 'Magic gate',
      description: 'Lift a barrier when your hand comes near',
    },
    'wake-up-light': {
      name: 'Wake-up light',
      description: 'Glow and say hello every morning',
    },
  } satisfies Record<StarterProjectId, {name: string; description: string}>,

  rules: {
    new: 'New',
    newRule: 'New rule',
    formatCount: (count: number, limit: number) => `${count} of ${limit} rules`,
    noKit:
      'Rules are stored on the kit. Connect to see them and to make new ones.',
    loading: 'Reading the kit’s rules…',
    loadFailed: 'Couldn’t read the rules',
    describeStaleList: (reason: string) =>
      `This list may be out of date. ${reason}`,
    readOnly: 'The kit stopped answering, so its rules are read-only for now.',
    emptyTitle: 'No rules yet',
    empty: 'A rule makes the kit react by itself, even with this app closed.',
    create: 'Create',
    fullTitle: 'The kit is full',
    describeLimit: (limit: number) =>
      `A kit holds ${limit} rules at most. Delete one to make room for a new one.`,
    projects: 'Start from a project',
    unnamed: 'Unnamed rule',
    states: {idle: 'Idle', running: 'Running', stopped: 'Stopped'},
    enableFirst: 'Enable first',
    startPrompt: 'tap Start to run it',
    waiting: 'nothing to do yet',
    lastRun: {
      never: 'not run yet',
      unknown: 'has run before',
      beforeRestart: 'ran before the kit restarted',
    },
    describeRunAge: (age: string) => `ran ${age}`,
    formatSwitchLabel: (name: string) => `${name} enabled`,
    formatButtonLabel: (verb: string, name: string) => `${verb} ${name}`,
    start: 'Start',
    stop: 'Stop',
    edit: 'Edit',
    duplicate: 'Duplicate',
    delete: 'Delete',
    more: 'More for',
    formatDeleteTitle: (name: string) => `Delete “${name}”?`,
    deleteMessage: 'The kit will forget this rule for good.',
    unsupported: 'Unsupported',
    unsupportedDetail:
      'This app can’t read this rule, so it leaves it as it is.',
    undeletable: 'It has no ID, so it can’t be deleted from here.',
    describeOperationFailure: (verb: string, name: string, reason: string) =>
      `Couldn’t ${verb} “${name}”. ${reason}`,
    describeOppositeOffer: (keys: OutputKey[]) =>
      `Nothing turns the ${keys.map(key => outputNouns[key]).join(' or the ')} off again.`,
    wiringPrompt: 'Not wired yet?',
    formatWiringLabel: (name: string) => `${name} guide`,
    addOpposite: 'Add the opposite rule',
    dismissOffer: 'No thanks',
    describePotConflict: (key: OutputKey) =>
      `The potentiometer also controls the ${outputNouns[key]}.`,
    describeRuleConflict: (key: OutputKey, name: string, otherCount: number) =>
      otherCount === 0
        ? `“${name}” also controls the ${outputNouns[key]}.`
        : `“${name}” and ${otherCount} more also control the ${outputNouns[key]}.`,
  },

  ruleEditor: {
    editTitle: 'Edit rule',
    seeRules: 'See the rules',
    notFoundTitle: 'That rule has gone',
    notFound: 'It was changed or deleted on the kit.',
    sensorMissingTitle: 'A sensor is missing',
    describeMissingSensor: (kitName: string, sensorName: string) =>
      `This rule needs the ${sensorName} sensor, and ${kitName} doesn’t have one.`,
    offline: 'The kit stopped answering. Keep going, and save when it is back.',
    describeReplacedKit: (name: string) =>
      `A different kit is connected now. Saving adds this rule to ${name}.`,
    describeSaveFailure: (reason: string) => `Not saved. ${reason}`,
    leave: {
      title: 'Leave without saving?',
      message: 'Your changes to this rule will be lost.',
      confirmTitle: 'Discard',
      cancelTitle: 'Keep editing',
    },
    name: 'Rule name',
    namePlaceholder: 'Name your rule',
    when: 'When',
    then: 'Then',
    repeat: 'Repeat',
    join: 'How many conditions must be true',
    joins: {all: 'ALL are true', any: 'ANY is true'},
    joinWords: {all: 'and', any: 'or'},
    addCondition: 'Add condition',
    addTimer: 'Add timer',
    addAction: 'Add action',
    chooseSensor: 'Choose a sensor',
    chooseOutput: 'Choose an output',
    formatChangeLabel: (name: string) => `${name}, change`,
    formatRemoveConditionLabel: (name: string) =>
      `Remove the ${name} condition`,
    formatRemoveActionLabel: (name: string) => `Remove the ${name} action`,
    removeTimer: 'Remove the timer',
    comparison: 'Comparison',
    operators: {
      '>': {symbol: '>', word: 'above'},
      '<': {symbol: '<', word: 'below'},
      '>=': {symbol: '≥', word: 'at least'},
      '<=': {symbol: '≤', word: 'at most'},
      '==': {symbol: '=', word: 'is'},
      '!=': {symbol: '≠', word: 'is not'},
    } satisfies Record<Operator, {symbol: string; word: string}>,
    formatValueLabel: (sensorName: string) => `${sensorName} value`,
    formatBooleanChoice: (word: string, value: boolean) => `${word} (${value})`,
    isTrue: 'True now',
    isFalse: 'Not true now',
    formatReading: (text: string) => `Reading: ${text}`,
    describeRange: (min: number, max: string) =>
      `This sensor only measures from ${min} to ${max}.`,
    describeContradiction: (noun: string) =>
      `The conditions for ${noun} can never all be true, so this rule won’t run. Change one, or choose ANY.`,
    timer: 'Timer',
    timerTypes: {delay: 'After a delay', daily: 'At a daily time'},
    delay: 'Delay',
    delayHint: 'The wait begins when you tap Start.',
    dailyTime: 'Time of day',
    clockUnknown:
      'This kit may not know the time of day, so the rule could run at the wrong time.',
    formatUnitLabel: (fieldName: string) => `${fieldName} unit`,
    unitNames: {1: 'Seconds', 60: 'Minutes', 3600: 'Hours'},
    try: 'Try',
    formatTryLabel: (name: string) => `Try the ${name} now`,
    describeSentAction: (action: string) => `Sent to the kit: ${action}.`,
    outputHints: {
      led: 'Turn it on or off',
      relay: 'Switch a fan, pump or lamp',
      rgb: 'Glow in any colour',
      servo: 'Move the arm to an angle',
      buzzer: 'Make a beep',
      lcd: 'Show two lines of text',
    } satisfies Record<OutputKey, string>,
    repeatModes: {once: 'Once', edge: 'Every time', interval: 'At an interval'},
    repeatHints: {
      once: 'Runs one time, then waits for you to start it again.',
      edge: 'Runs each time the “When” part becomes true.',
      interval: 'Runs again and again while the “When” part stays true.',
    },
    interval: 'Interval',
    errors: {
      nameEmpty: 'Give the rule a name.',
      nameTooLong: 'That name is too long. Use 32 characters or fewer.',
      nameTaken: 'Another rule on this kit has that name.',
      noTrigger: 'Add a condition or a timer, so the rule knows when to run.',
      sensorMissing: 'This kit doesn’t have that sensor. Choose another.',
      delayRange:
        'Choose from 1\u00A0second to 24\u00A0hours, in whole seconds.',
      intervalRange:
        'Choose from 5\u00A0seconds to 60\u00A0minutes, in whole seconds.',
      invalid: 'The kit can’t use this value. Choose another.',
    },
  },

  ruleNames: {
    formatSensorRuleName: (sensorName: string) => `${sensorName} rule`,
    oppositeSuffix: ' off',
  },

  ruleSentence: {
    blank: '…',
    sensorNouns,
    outputNouns,
    booleanStates,
    comparisons,
    durationUnits: {3600: 'h', 60: 'min', 1: 's'},
    describeState: (noun: string, state: string) =>
      createPhrase`${noun} is ${state}`,
    joinWithAnd: (first: Phrase, second: Phrase) =>
      createPhrase`${first} and ${second}`,
    joinWithOr: (first: Phrase, second: Phrase) =>
      createPhrase`${first} or ${second}`,
    describeEveryTime: (conditions: Phrase) =>
      createPhrase`every time ${conditions}`,
    describeFirstTime: (conditions: Phrase) =>
      createPhrase`the first time ${conditions}`,
    describeInterval: (interval: string) => createPhrase`every ${interval}`,
    describeIntervalWhile: (interval: string, conditions: Phrase) =>
      createPhrase`every ${interval} while ${conditions}`,
    describeDelay: (delay: string) => createPhrase`${delay} after Start`,
    describeDelayedTrigger: (delay: string, trigger: Phrase) =>
      createPhrase`from ${delay} after Start, ${trigger}`,
    describeNextTimeOfDay: (time: string) =>
      createPhrase`the next time it is ${time}`,
    describeFirstTimeAt: (time: string, conditions: Phrase) =>
      createPhrase`the first time ${conditions} at ${time}`,
    describeDailyTime: (time: string) => createPhrase`every day at ${time}`,
    describeDailyCondition: (time: string, conditions: Phrase) =>
      createPhrase`every day at ${time}, if ${conditions}`,
    describeDailyInterval: (time: string, trigger: Phrase) =>
      createPhrase`each day from ${time}, ${trigger}`,
    describeSwitch: (noun: string, state: string) =>
      createPhrase`turn the ${`${noun} ${state}`}`,
    describeColor: (hex: string) =>
      createPhrase`set the ${outputNouns.rgb} to ${hex}`,
    describeServoMove: (angle: string) =>
      createPhrase`move the ${outputNouns.servo} to ${angle}`,
    describeBeep: (duration: string) => createPhrase`${'beep'} for ${duration}`,
    describeLcdText: (lines: string[]) =>
      createPhrase`show ${`“${lines.join(' / ')}”`} on the LCD`,
    clearText: createPhrase`${'clear'} the ${outputNouns.lcd}`,
  },

  guides: {
    searchLabel: 'Search the guides',
    searchPlaceholder: 'Name, job or pin',
    clearSearch: 'Clear search',
    noMatchTitle: 'No part matches that',
    noMatch:
      'Try the name printed on the part, or what it does, like “light” or “distance”.',
    showAll: 'Show all guides',
    groups: {board: 'Start here', sensors: 'Sensors', outputs: 'Outputs'},
  },

  guide: {
    extraParts: 'You also need',
    noExtraParts: 'Just some jumper wires.',
    pins: 'Pins',
    destinationColumn: 'Goes to',
    unusedPin: 'Leave empty',
    pinMap: 'Which part uses which pin',
    defaultPinMap:
      'This is the default pin map, and your part’s pins may be in another order. Your kit’s own labels always win.',
    howItWorks: 'How it works',
    safety: 'Stay safe',
    notWorking: 'Not working?',
    describeMistakeCount: (count: number) =>
      `${count} common mistakes to check`,
    check: 'Check',
    firstCheck:
      'Unplug the power and compare each wire with the diagram. Then look for these.',
    noReading: 'The kit gets no reading from this sensor.',
    next: 'What next?',
    formatCardTitle: (name: string) => `${name} card`,
    sensorCardDetail: 'See its live chart',
    outputCardDetail: 'Control it from the Dashboard',
    setupLinks: {
      esp32: {
        title: 'Device',
        subtitle: 'Your kit’s name, firmware and sensors',
      },
      soil: {
        title: 'Calibration',
        subtitle: 'Teach the probe what dry and wet are',
      },
      potentiometer: {
        title: 'Potentiometer mapping',
        subtitle: 'Let the knob control an output',
      },
    },
    formatProjectTitle: (name: string) => `Project: ${name}`,
    needsInternet: 'A web page, so it needs the internet',
  },

  guideTest: {
    title: 'Test it',
    noKit:
      'All wired? Switch the kit on, then connect to it to see if this part works.',
    boardAnswers: 'Your kit is answering, so the board has power and Wi-Fi.',
    outputNote:
      'The kit can’t tell if this part is working, so you are the judge.',
    notOnKit:
      'This kit’s firmware doesn’t list this sensor, so it can’t be tested here.',
    start: 'Start test',
    restart: 'Test again',
    stop: 'Stop test',
    describeRestStep: (prompt: string) => `${prompt} Then start the test.`,
    describeActionStep: (prompt: string) => `Wait for “Go!”. ${prompt}`,
    measuringBaseline: 'Wait a moment. Measuring the resting value…',
    awaitingResponse: 'Go! Do step 2 now.',
    describeResponse: (baseline: string, response: string) =>
      `It responds! It went from ${baseline} to ${response}.`,
    describeReversal: (baseline: string, response: string) =>
      `It went the wrong way, from ${baseline} to ${response}.`,
    unsteady: 'The value won’t stay still. A wire may be loose.',
    alreadyActive: 'It was triggered before you did anything.',
    noResponse: 'The value didn’t change enough to be sure.',
  },

  wiring: {
    title: 'Wiring',
    openFullScreen: 'Open the diagram full screen',
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    zoomToFit: 'Show the whole diagram',
    previousStep: 'Previous step',
    nextStep: 'Next step',
    finishSteps: 'Finish and show all the wires',
    formatStepCount: (count: number) => `${count} steps`,
    formatStepNumber: (number: number, count: number) =>
      `Step ${number} of ${count}`,
    overviewTitle: 'Go wire by wire',
    overview:
      'Unplug the power first. Wires join at a dot, but not where one hops over another. If your kit’s labels differ, follow them.',
    describeDiagram: (description: string) => `Wiring diagram. ${description}`,
    boardLabel: 'ESP32',

    describeWire: (start: string, end: string) => `Join ${start} to ${end}.`,
    describePartStep: (part: string, start: string, end: string) =>
      `Fit the ${part} between ${start} and ${end}.`,
    describeBoardPin: (pin: string) => `${pin} on the board`,
    describePartPin: (noun: string, pin: string) => `the ${noun}’s ${pin} pin`,
    describeJunction: (pin: string) => `the ${pin} wire`,
    describeRoute: (parts: string[]) =>
      `Through the ${parts.join(' and the ')}`,
    describeResistor: (resistance: string) => `${resistance} resistor`,
    formatPartCount: (name: string, count: number) =>
      count > 1 ? `${name} × ${count}` : name,
    describeBands: (colors: string[]) =>
      `With 4 stripes: ${colors.join(', ')}, gold`,

    parts: {
      diode: {
        label: '1N4148',
        noun: 'diode',
        name: 'Small diode, such as a 1N4148',
        detail: 'A glass bead with a black band',
      },
      capacitor: {
        label: '680 µF',
        noun: 'capacitor',
        name: '680 µF, 10 V capacitor',
        detail: 'A small can with a stripe on its − side',
      },
      transistor: {
        label: 'S8050',
        noun: 'transistor',
        shortName: 'Transistor',
        name: 'S8050 NPN transistor',
        detail: 'Black, with one flat side and three legs',
        describePin: (pin: string) =>
          `the transistor’s ${TRANSISTOR_LEGS[pin]} (${pin})`,
      },
      shifter: {
        label: 'Level shifter',
        noun: 'level shifter',
        shortName: 'Shifter',
        name: 'Two-way I2C level shifter',
        detail: 'A tiny board with pins marked LV and HV',
        describePin: (pin: string) => `the level shifter’s ${pin} pin`,
      },
      supply: {
        label: '5 V supply',
        noun: 'supply',
        shortName: 'Supply',
        name: 'Separate 5 V supply',
        detail: 'One that gives 1 A or more',
        describePin: (pin: string) => `the 5 V supply’s ${pin} side`,
      },
      charger: {
        label: 'Charger',
        noun: 'charger',
        shortName: 'Charger',
        name: 'USB charger and cable',
        detail: 'One that gives 1 A or more',
        describePin: () => 'the charger’s cable',
      },
    },
  },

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

  sensorDetail: {
    noKit: 'Connect to see this sensor’s readings as a chart.',
    notOnKit: 'This kit doesn’t report this sensor. Its guide shows the part.',
    updated: 'Updated ',
    pause: 'Pause',
    resume: 'Resume',
    describePausedTime: (time: string) => `Paused · read at ${time}`,
    describeReadTime: (time: string) => `Read at ${time}`,
    formatTime: (ts: number) => new Date(ts).toLocaleTimeString('en-GB'),
    formatChartLabel: (name: string) => `${name} chart`,
    chartHint: 'Steps through the readings and pauses the chart',
    latestSample: 'Latest reading',
    describeSample: (value: string, time: string) => `${value} at ${time}`,
    emptyChart: 'No readings to draw yet',
    dragHint: 'Drag across the chart to read a point',
    liveAxis: {end: 'now', suffix: 'ago'},
    pastAxis: {end: 'latest', suffix: 'before'},
    seconds: 's',
    minutes: 'min',
    lowest: 'Lowest',
    average: 'Average',
    highest: 'Highest',
    activityLabels,
    defaultActivityLabels: {count: 'Times on', duration: 'Time on'},
    activeShare: 'Share of time',
    operators: {
      '>': 'above',
      '<': 'below',
      '>=': 'at least',
      '<=': 'at most',
      '==': 'exactly',
      '!=': 'not',
    } satisfies Record<Operator, string>,
    describeRule: (condition: string, isEnabled: boolean) =>
      `When it’s ${condition}${isEnabled ? '' : ' · rule is off'}`,
    describeThresholdGroup: (count: number, lowest: string, highest: string) =>
      `${count} limits · ${lowest === highest ? lowest : `${lowest} to ${highest}`}`,
    thresholdArrows: {above: '↑ ', inside: '', below: '↓ '},
    rulesSection: 'Rules that use this sensor',
    formatGuideTitle: (name: string) => `${name} guide`,
    guideDetail: 'Wiring, pins and how it works',
    newRule: 'Make a rule with this sensor',
    describeRuleLimit: (limit: number) =>
      `The kit already has ${limit} rules. Delete one first.`,
  },

  cardLayout: {
    instructions:
      'Drag a handle to move a card, and switch off the ones you don’t need. Changes save by themselves.',
    formatShownCount: (count: number, total: number) =>
      count === 0 ? 'Every card is hidden' : `${count} of ${total} cards shown`,
    sensor: 'Sensor',
    control: 'Control',
    hidden: 'Hidden',
    formatShowLabel: (name: string) => `Show ${name}`,
    formatPosition: (name: string, position: number, total: number) =>
      `${name}, position ${position} of ${total}`,
    moveHint: 'Use the actions to move this card',
    moveUp: 'Move up',
    moveDown: 'Move down',
    moveToTop: 'Move to top',
    reset: 'Reset',
    resetTitle: 'Reset the layout?',
    resetMessage:
      'Every card will be shown again, in the order it had at the start.',
  },

  firmware: {
    title: 'Firmware',
    statuses: {
      checking: {
        title: 'Checking for updates…',
        message: 'Nothing about you or your kit is sent.',
      },
      updateAvailable: {
        title: 'An update is available',
        message: 'There is newer firmware for your kit.',
      },
      upToDate: {
        title: 'Your kit is up to date',
        message: 'It has the latest firmware.',
      },
      ahead: {
        title: 'No update needed',
        message: 'Your kit’s firmware is newer than the latest release.',
      },
      unreadable: {
        title: 'Can’t compare the versions',
        message:
          'Your kit’s version isn’t a number like 1.2.0. Ask whoever set the kit up which one it has.',
      },
      noKit: {
        title: 'No kit connected',
        message: 'Connect to a kit to see if it needs an update.',
      },
      offline: {
        title: 'Offline – cannot check',
        message:
          'Checking needs the internet. Your kit works without it, so try again later.',
      },
      unusable: {
        title: 'Couldn’t read the update feed',
        message: 'It answered, but not with a release. Try again later.',
      },
      noFeed: {
        title: 'This build has no update feed',
        message: 'Ask your kit’s maker if there is newer firmware.',
      },
    },
    installed: 'Installed',
    latest: 'Latest',
    latestKnown: 'Last known',
    notChecked: 'Not checked yet',
    formatLastCheck(checkedAt: string): string {
      const date = new Date(checkedAt);
      const day = date.toLocaleDateString('en-GB', {
        day: 'numeric',
        month: 'short',
        year: 'numeric',
      });
      const time = date.toLocaleTimeString('en-GB', {
        hour: '2-digit',
        minute: '2-digit',
      });
      return `Checked at ${time}\n${day}`;
    },
    notes: 'Release notes',
    noNotes: 'This release has no notes.',
    openReleasePage: 'Open release page',
    noReleasePage:
      'The release has no secure link. Ask your kit’s maker for it.',
    checkAgain: 'Check again',
  },

  webPage: {
    title: 'Web page',
    progress: 'Loading the page',
    failedTitle: 'The page didn’t load',
    failed:
      'Web pages need the internet, and this Wi-Fi may not have it. Your kit works without it.',
    refusedTitle: 'This link can’t be opened',
    refused: 'Kitbench opens only secure links, which start with https://.',
  },

  about: {
    title: 'About',
    formatVersion: (version: string) => `Version ${version}`,
    tagline: 'The companion app for your ESP32 learning kit',
    privacySection: 'Our privacy promise',
    promises: [
      {
        icon: 'shield-check-outline',
        title: 'Nothing is collected or shared',
        subtitle: 'There is no account, no advertising and no tracking.',
      },
      {
        icon: 'wifi',
        title: 'Your readings stay on your Wi-Fi',
        subtitle:
          'Readings, commands and rules travel only between this app and your kit.',
      },
      {
        icon: 'web',
        title: 'The internet is used only when you ask',
        subtitle:
          'That is when you open Firmware, or tap a link to a web page.',
      },
      {
        icon: 'cellphone',
        title: 'Very little is saved here',
        subtitle:
          'Just your theme, your Dashboard layout, the last kit’s name and address, and the last firmware check.',
      },
    ],
    librariesSection: 'Open-source libraries and their licences',
  },
} as const;
