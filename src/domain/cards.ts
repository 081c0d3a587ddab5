import type {MaterialDesignIconsIconName} from '@react-native-vector-icons/material-design-icons/static';

export type IconName = MaterialDesignIconsIconName;

export type AccentName =
  | 'amber'
  | 'blue'
  | 'crimson'
  | 'cyan'
  | 'emerald'
  | 'green'
  | 'indigo'
  | 'mint'
  | 'orange'
  | 'periwinkle'
  | 'pink'
  | 'purple'
  | 'red'
  | 'sky'
  | 'violet'
  | 'yellow';

export type GuideId =
  | 'esp32'
  | 'dht11'
  | 'ds18b20'
  | 'ldr'
  | 'mq2'
  | 'soil'
  | 'hcsr04'
  | 'potentiometer'
  | 'pir'
  | 'button'
  | 'led'
  | 'rgb'
  | 'servo'
  | 'relay'
  | 'buzzer'
  | 'lcd';

/** What marks a sensor or an output in cards, charts, rules and guides. */
export type CardDefinition = {
  icon: IconName;
  accent: AccentName;
  guideId: GuideId;
};
