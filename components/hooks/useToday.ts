import {millisecondsInMinute} from 'date-fns/constants';

import {toCalendarDate} from '../../models/calendar';
import {useCurrentTime} from './useCurrentTime';

/** The current `yyyy-MM-dd` day in `timeZone`. */
export function useToday(timeZone: string): string {
  return toCalendarDate(useCurrentTime(millisecondsInMinute), timeZone);
}
