import {useTranslation} from 'react-i18next';

import {COUNTED_OUTCOMES, type OutcomeCounts} from '../../models/weld';

/** Returns a function that words the counts above zero: "110 OK", "2 failed". */
export function useOutcomeCountTexts(): (counts: OutcomeCounts) => string[] {
  const {t} = useTranslation();
  return counts =>
    COUNTED_OUTCOMES.map(outcome => `${outcome}Count` as const)
      .filter(key => counts[key] > 0)
      .map(key => t(`welds.${key}`, {count: counts[key]}));
}
