import {
  minutesInHour,
  secondsInHour,
  secondsInMinute,
} from 'date-fns/constants';

import {useFormat} from '../../translation/useFormat';

/** Returns a function that words seconds in their two largest units: "10 h 42 min". */
export function useDurationText(): (durationS: number) => string {
  const {formatNumber} = useFormat();
  return durationS => {
    const hours = Math.floor(durationS / secondsInHour);
    const minutes = Math.floor(durationS / secondsInMinute) % minutesInHour;
    const seconds = hours > 0 ? 0 : durationS % secondsInMinute;
    const parts = [
      hours > 0 && `${formatNumber(hours)}\u00a0h`,
      minutes > 0 && `${minutes}\u00a0min`,
      seconds > 0 && `${seconds}\u00a0s`,
    ];
    return parts.filter(Boolean).join(' ') || '0 s';
  };
}
