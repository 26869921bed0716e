import { useCalendars, useLocales } from 'expo-localization';
import { createContext, use, useMemo, type PropsWithChildren, type ReactNode } from 'react';

import { createDateFormatter, type DateFormatter } from '@/core/dateFormatter';

const DateFormatterContext = createContext<DateFormatter | null>(null);

/** Shares one formatter, because creating an Intl.DateTimeFormat is slow on Hermes. */
export function DateFormatterProvider({ children }: PropsWithChildren): ReactNode {
  const [{ languageTag }] = useLocales();
  const [{ uses24hourClock }] = useCalendars();
  const formatter = useMemo(
    () => createDateFormatter(languageTag, uses24hourClock),
    [languageTag, uses24hourClock],
  );

  return <DateFormatterContext value={formatter}>{children}</DateFormatterContext>;
}

/** Returns a formatter for the device's locale and clock format. */
export function useDateFormatter(): DateFormatter {
  const formatter = use(DateFormatterContext);
  if (!formatter) throw new Error('useDateFormatter must be called inside DateFormatterProvider');
  return formatter;
}
