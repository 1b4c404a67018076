import {useTranslation} from 'react-i18next';

import type {Outcome} from '../../models/weld';
import {Badge} from '../ui/Badge';
import {OUTCOME_STYLES} from './outcomeStyles';

type Props = {outcome: Outcome; errorCode?: string | null};

export function OutcomeBadge({outcome, errorCode}: Props) {
  const {t} = useTranslation();
  const name = t(`welds.outcomes.${outcome}`);
  const hasCode = errorCode && outcome !== 'invalid';
  return (
    <Badge
      {...OUTCOME_STYLES[outcome]}
      label={hasCode ? `${name} · ${errorCode}` : name}
    />
  );
}
