import {millisecondsInMinute, minutesInHour} from 'date-fns/constants';
import {useTranslation} from 'react-i18next';

import type {Project} from '../../models/api';
import {addCalendarDays, toCalendarDate} from '../../models/calendar';
import {useFormat} from '../../translation/useFormat';
import {useCurrentTime} from '../hooks/useCurrentTime';

export function useLastActivityText({lastWeldAt, timeZone}: Project): string {
  const {t} = useTranslation();
  const {formatTime, formatDate} = useFormat(timeZone);
  const nowMs = useCurrentTime(millisecondsInMinute);
  if (lastWeldAt === null) {
    return t('projects.noWelds');
  }

  const minutes = Math.floor(
    (nowMs - Date.parse(lastWeldAt)) / millisecondsInMinute,
  );
  if (minutes < minutesInHour) {
    return t('projects.lastWeldMinutesAgo', {minutes: Math.max(1, minutes)});
  }
  const today = toCalendarDate(nowMs, timeZone);
  const day = toCalendarDate(lastWeldAt, timeZone);
  if (day === today) {
    return t('projects.lastWeldAt', {time: formatTime(lastWeldAt)});
  }
  if (day === addCalendarDays(today, -1)) {
    return t('projects.lastWeldYesterday');
  }
  return t('projects.lastWeldOn', {date: formatDate(lastWeldAt)});
}
