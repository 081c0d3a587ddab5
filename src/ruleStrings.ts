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
    unnamed: 'Unnamed rule',
    operationFailed: (verb: string, name: string, reason: string) =>
      `Couldn’t ${verb} “${name}”. ${reason}`,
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
