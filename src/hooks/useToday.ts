import { useEffect, useState } from 'react';
import { type CalendarDate, MINUTE_MS, newYorkDate } from '../../common/dates';

const readToday = (): CalendarDate => newYorkDate(Date.now());

/** The date in New York by the device's clock. It turns over while a screen stays open. */
export function useToday(): CalendarDate {
  const [today, setToday] = useState(readToday);
  useEffect(() => {
    const timer = setInterval(() => setToday(readToday()), MINUTE_MS);
    return () => clearInterval(timer);
  }, []);
  return today;
}
