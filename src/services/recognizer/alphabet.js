/** The label of each output class of the network: the CTC blank, printable ASCII and the division sign. */
export const CLASS_LABELS = [
  '',
  ...Array.from({ length: 95 }, (_, index) => String.fromCharCode(32 + index)),
  '÷',
];

export const BLANK_CLASS = 0;
export const FIRST_CHARACTER_CLASS = 1;
