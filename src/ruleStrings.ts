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
    count: (count: number, limit: number) => `${count} of ${limit} rules`,
    noKit:
      'Rules are stored on the kit. Connect to see them and to make new ones.',
    loading: 'Reading the kit’s rules…',
    loadFailed: 'Couldn’t read the rules',
    outOfDate: (reason: string) => `This list may be out of date. ${reason}`,
    readOnly: 'The kit stopped answering, so its rules are read-only for now.',
    emptyTitle: 'No rules yet',
    empty: 'A rule makes the kit react by itself, even with this app closed.',
    create: 'Create',
    fullTitle: 'The kit is full',
    full: (limit: number) =>
      `A kit holds ${limit} rules at most. Delete one to make room for a new one.`,
    projects: 'Start from a project',
    unnamed: 'Unnamed rule',
    states: {idle: 'Idle', running: 'Running', stopped: 'Stopped'},
    enableFirst: 'Enable first',
    lastRun: {
      never: 'not run yet',
      unknown: 'has run before',
      beforeRestart: 'ran before the kit restarted',
    },
    ranAt: (age: string) => `ran ${age}`,
    enabled: (name: string) => `${name} enabled`,
    buttonLabel: (verb: string, name: string) => `${verb} ${name}`,
    start: 'Start',
    stop: 'Stop',
    edit: 'Edit',
    duplicate: 'Duplicate',
    delete: 'Delete',
    more: 'More for',
    deleteTitle: (name: string) => `Delete “${name}”?`,
    deleteMessage: 'The kit will forget this rule for good.',
    unsupported: 'Unsupported',
    unsupportedDetail:
      'This app can’t read this rule, so it leaves it as it is.',
    undeletable: 'It has no ID, so it can’t be deleted from here.',
    operationFailed: (verb: string, name: string, reason: string) =>
      `Couldn’t ${verb} “${name}”. ${reason}`,
    oppositeOffer: (keys: OutputKey[]) =>
      `Nothing turns the ${keys.map(key => outputNouns[key]).join(' or the ')} off again.`,
    addOpposite: 'Add the opposite rule',
    dismissOffer: 'No thanks',
    sharedWithPot: (key: OutputKey) =>
      `The potentiometer also controls the ${outputNouns[key]}.`,
    sharedWithRules: (key: OutputKey, name: string, otherCount: number) =>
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
    sensorMissing: (kitName: string, sensorName: string) =>
      `This rule needs the ${sensorName} sensor, and ${kitName} doesn’t have one.`,
    offline: 'The kit stopped answering. Keep going, and save when it is back.',
    kitReplaced: (name: string) =>
      `A different kit is connected now. Saving adds this rule to ${name}.`,
    saveFailed: (reason: string) => `Not saved. ${reason}`,
    discardTitle: 'Leave without saving?',
    discardMessage: 'Your changes to this rule will be lost.',
    discard: 'Discard',
    keepEditing: 'Keep editing',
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
    changePart: (name: string) => `${name}, change`,
    removeCondition: (name: string) => `Remove the ${name} condition`,
    removeAction: (name: string) => `Remove the ${name} action`,
    removeTimer: 'Remove the timer',
    comparison: 'Comparison',
    operatorSymbols: {
      '>': '>',
      '<': '<',
      '>=': '≥',
      '<=': '≤',
      '==': '=',
      '!=': '≠',
    } satisfies Record<Operator, string>,
    booleanOperators: {'==': 'is', '!=': 'is not'},
    threshold: (sensorName: string) => `${sensorName} value`,
    booleanChoice: (word: string, value: boolean) => `${word} (${value})`,
    isTrue: 'True now',
    isFalse: 'Not true now',
    reading: (text: string) => `Reading: ${text}`,
    outOfRange: (min: number, max: string) =>
      `This sensor only measures from ${min} to ${max}.`,
    contradiction: (noun: string) =>
      `The conditions for ${noun} can never all be true, so this rule won’t run. Change one, or choose ANY.`,
    timer: 'Timer',
    timerTypes: {delay: 'After a delay', daily: 'At a daily time'},
    delay: 'Delay',
    delayHint: 'The wait begins when you tap Start.',
    dailyTime: 'Time of day',
    clockUnknown:
      'This kit may not know the time of day, so the rule could run at the wrong time.',
    unit: (fieldName: string) => `${fieldName} unit`,
    unitNames: {1: 'seconds', 60: 'minutes', 3600: 'hours'},
    try: 'Try',
    tryLabel: (name: string) => `Try the ${name} now`,
    tried: (action: string) => `Sent to the kit: ${action}.`,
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
      delayRange: 'Choose from 1 second to 24 hours, in whole seconds.',
      intervalRange: 'Choose from 5 seconds to 60 minutes, in whole seconds.',
      invalid: 'The kit can’t use this value. Choose another.',
    },
  },

  ruleNames: {
    forSensor: (sensorName: string) => `${sensorName} rule`,
    oppositeSuffix: ' off',
  },

  ruleSentence: {
    blank: '…',
    sensorNouns,
    outputNouns,
    booleanStates,
    comparisons,
    durationUnits: {3600: 'h', 60: 'min', 1: 's'},
    isState: (noun: string, state: string) => createPhrase`${noun} is ${state}`,
    all: (first: Phrase, second: Phrase) =>
      createPhrase`${first} and ${second}`,
    any: (first: Phrase, second: Phrase) => createPhrase`${first} or ${second}`,
    everyTime: (conditions: Phrase) => createPhrase`every time ${conditions}`,
    firstTime: (conditions: Phrase) =>
      createPhrase`the first time ${conditions}`,
    every: (interval: string) => createPhrase`every ${interval}`,
    everyWhile: (interval: string, conditions: Phrase) =>
      createPhrase`every ${interval} while ${conditions}`,
    afterDelay: (delay: string) => createPhrase`${delay} after Start`,
    fromDelay: (delay: string, trigger: Phrase) =>
      createPhrase`from ${delay} after Start, ${trigger}`,
    nextTimeOfDay: (time: string) => createPhrase`the next time it is ${time}`,
    firstTimeAt: (time: string, conditions: Phrase) =>
      createPhrase`the first time ${conditions} at ${time}`,
    dailyAt: (time: string) => createPhrase`every day at ${time}`,
    dailyAtIf: (time: string, conditions: Phrase) =>
      createPhrase`every day at ${time}, if ${conditions}`,
    dailyFrom: (time: string, trigger: Phrase) =>
      createPhrase`each day from ${time}, ${trigger}`,
    turn: (noun: string, state: string) =>
      createPhrase`turn the ${`${noun} ${state}`}`,
    setColor: (hex: string) =>
      createPhrase`set the ${outputNouns.rgb} to ${hex}`,
    moveServo: (angle: string) =>
      createPhrase`move the ${outputNouns.servo} to ${angle}`,
    beep: (duration: string) => createPhrase`${'beep'} for ${duration}`,
    showText: (lines: string[]) =>
      createPhrase`show ${`“${lines.join(' / ')}”`} on the LCD`,
    clearText: createPhrase`${'clear'} the ${outputNouns.lcd}`,
  },
} as const;
