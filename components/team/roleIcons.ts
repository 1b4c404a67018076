import type {LucideIcon} from 'lucide-react-native';
import Eye from 'lucide-react-native/icons/eye';
import HardHat from 'lucide-react-native/icons/hard-hat';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import type {Role} from '../../models/api';

export const ROLE_ICONS: Record<Role, LucideIcon> = {
  manager: ShieldCheck,
  welder: HardHat,
  viewer: Eye,
};
