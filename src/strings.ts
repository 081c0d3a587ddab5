import type {AddressError} from 'domain/address';
import type {CardId} from 'domain/cardPrefs';
import type {ConnectionFailureCause} from 'domain/connectionDiagnosis';
import type {NumberInputError} from 'domain/numberInput';
import type {RequestFailure} from 'domain/requestResult';
import {ruleStrings} from './ruleStrings';
import {guideStrings} from './guideStrings';
import {setupStrings} from './setupStrings';
import {detailStrings} from './detailStrings';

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

export const strings = {
  ...ruleStrings,
  ...guideStrings,
  ...setupStrings,
  ...detailStrings,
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
    counter: (count: number, limit: number) => `${count}/${limit}`,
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
    degrees: (angle: number) => `${angle}°`,
    milliseconds: (durationMs: number) => `${durationMs} ms`,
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
    kitReplaced: (name: string) =>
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
    lastUsedWith: (name: string) => `Last used with ${name}`,
    addressHint: 'An IP address or a name, such as kit.local',
    connectButton: 'Connect',
    connectingTo: (address: string) => `Looking for a kit at ${address}…`,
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
      message: (host: string) =>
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
    commandFailed: (name: string, reason: string) =>
      `${name} command failed. ${reason}`,
    allOff: 'The LED, RGB LED and relay are off.',
    allOffExcept: (name: string) =>
      `Done, except the ${name}: the potentiometer controls it.`,
    channels: {r: 'Red', g: 'Green', b: 'Blue'},
    swatches: 'Colours',
    servoAngle: 'Servo angle',
    servoPresets: 'Servo positions',
    buzzerDuration: 'Beep length',
    beep: 'Beep',
    lcdLines: {line1: 'Line 1', line2: 'Line 2'},
    lcdPreview: (line1: string, line2: string) =>
      `LCD preview. Line 1: ${line1 || 'empty'}. Line 2: ${line2 || 'empty'}.`,
    lcdReplaced: (characters: string[]) =>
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
} as const;
