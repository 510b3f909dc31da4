import type { MilestoneKind } from '@evenstep/core';
import type { LucideIcon } from 'lucide-react-native';
import Award from 'lucide-react-native/icons/award';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flag from 'lucide-react-native/icons/flag';
import Flame from 'lucide-react-native/icons/flame';
import Target from 'lucide-react-native/icons/target';
import TrendingDown from 'lucide-react-native/icons/trending-down';

export const MILESTONE_ICONS: Record<MilestoneKind, LucideIcon> = {
  first_dose: Flag,
  streak_4: Flame,
  streak_12: CalendarCheck,
  loss_5pct: TrendingDown,
  loss_10pct: Award,
  goal_reached: Target,
  first_workout: Dumbbell,
};
