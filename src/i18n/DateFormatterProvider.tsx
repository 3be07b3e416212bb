import { useLocales } from 'expo-localization';
import { createContext, use, useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { createDateFormatter, type DateFormatter } from './dateFormatter';

const CLOCK_INTERVAL_MS = 60_000;

const DateFormatterContext = createContext<DateFormatter | null>(null);

/** One clock for the whole app, so that relative times advance without a timer in each row. */
export function DateFormatterProvider({ children }: { children: ReactNode }) {
  const { t, i18n } = useTranslation();
  const { regionCode } = useLocales()[0];
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const updateNow = () => setNow(new Date());
    const intervalId = setInterval(updateNow, CLOCK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  }, []);

  const formatter = useMemo(
    () => createDateFormatter({ t, language: i18n.language, regionCode, now }),
    [t, i18n.language, regionCode, now],
  );
  return <DateFormatterContext value={formatter}>{children}</DateFormatterContext>;
}

export function useDateFormatter(): DateFormatter {
  const formatter = use(DateFormatterContext);
  if (!formatter) throw new Error('useDateFormatter requires a DateFormatterProvider ancestor');
  return formatter;
}
