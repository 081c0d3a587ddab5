/** The props that the inputs of all outputs share, on the Dashboard and in the Rule Editor. */
export type OutputInputProps<Payload> = {
  /** Undefined while the output is "Not set". */
  value: Payload | undefined;
  /** Called for a discrete choice, and for a slider movement unless `onSlide` is given. */
  onChange(value: Payload): void;
  onSlide?(value: Payload): void;
  onSlideEnd?(): void;
  disabled?: boolean;
  /** The start of each test ID, such as "servo" in `servo-slider`. */
  testIDPrefix: string;
};
