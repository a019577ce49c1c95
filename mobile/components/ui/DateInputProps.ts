export type DateInputProps = {
  /** The accessible name. */
  label: string;
  error?: string;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`, according to `mode`. It is never empty. */
  value: string;
  onChange: (value: string) => void;
};
