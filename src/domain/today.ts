import { format } from 'date-fns/format';

import type { CalendarDate } from './records';

/** The current day in the device's time zone. */
export function getToday(): CalendarDate {
  return format(new Date(), 'yyyy-MM-dd');
}
