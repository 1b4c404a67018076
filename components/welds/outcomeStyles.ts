import type {LucideIcon} from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';

import type {Outcome} from '../../models/weld';
import type {Tone} from '../../stylesheets/tokens';

export const OUTCOME_STYLES: Record<Outcome, {tone: Tone; icon: LucideIcon}> = {
  ok: {tone: 'ok', icon: Check},
  failed: {tone: 'failed', icon: X},
  aborted: {tone: 'warning', icon: TriangleAlert},
  invalid: {tone: 'neutral', icon: Ban},
};
