import type {OutputKey} from 'domain/outputs';
import {createPhrase, type Phrase} from 'domain/rulePhrase';
import type {Operator} from 'domain/rules';
import type {SensorKey} from 'domain/sensors';
import type {StarterProjectId} from 'domain/starterProjects';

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

export const ruleStrings = {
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
} as const;
