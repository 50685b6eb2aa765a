import type { Instant } from '@/domain/time';

/** A picker of a date and time in Dhaka. It is open for as long as it is mounted. */
export type TimePickerProps = {
  title: string;
  value: Instant;
  earliest: Instant;
  onPick: (at: Instant) => void;
  onClose: () => void;
};
