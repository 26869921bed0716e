import { useDateFormatter } from '@/hooks/DateFormatterProvider';

/** Returns a function that formats `HH:mm` in the device's locale and clock format. */
export function useFormatTimeOfDay(): (timeOfDay: string) => string {
  const { formatTime } = useDateFormatter();
  // A timestamp is formatted by its own wall-clock fields, so its date is arbitrary.
  return (timeOfDay) => formatTime(`2000-01-01T${timeOfDay}:00Z`);
}
