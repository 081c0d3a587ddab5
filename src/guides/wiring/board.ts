/** The 30-pin ESP32 DevKit V1, component side up, from the antenna to the USB socket. */
// prettier-ignore
export const BOARD_HEADERS = {
  left: ['EN', 'VP', 'VN', 'D34', 'D35', 'D32', 'D33', 'D25', 'D26', 'D27', 'D14', 'D12', 'D13', 'GND', 'VIN'],
  right: ['D23', 'D22', 'TX0', 'RX0', 'D21', 'D19', 'D18', 'D5', 'TX2', 'RX2', 'D4', 'D2', 'D15', 'GND', '3V3'],
} as const;

export type Side = keyof typeof BOARD_HEADERS;
export type BoardPin = (typeof BOARD_HEADERS)[Side][number];

const NAMED_GPIO_NUMBERS: Record<string, number> = {
  VP: 36,
  VN: 39,
  TX0: 1,
  RX0: 3,
  TX2: 17,
  RX2: 16,
};

/** Returns the GPIO number of a board pin, or undefined for EN and the power pins. */
export function findGpioNumber(pinName: string): number | undefined {
  return /^D\d+$/.test(pinName)
    ? Number(pinName.slice(1))
    : NAMED_GPIO_NUMBERS[pinName];
}
