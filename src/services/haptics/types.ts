/** Touch feedback, for a gloved hand that cannot feel the glass. */
export interface Haptics {
  key: () => void;
  accepted: () => void;
  refused: () => void;
}
