import type {LucideIcon} from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';

import type {Outcome} from '../../models/weld';
import type {Tone} from '../../stylesheets/tokens';
import {Badge} from '../ui/Badge';

export const OUTCOME_STYLES: Record<Outcome, {tone: Tone; icon: LucideIcon}> = {
  ok: {tone: 'ok', icon: Check},
  failed: {tone: 'failed', icon: X},
  aborted: {tone: 'warning', icon: TriangleAlert},
  invalid: {tone: 'neutral', icon: Ban},
};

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
