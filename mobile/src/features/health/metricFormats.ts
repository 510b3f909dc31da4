import { formatNumber, formatSleep } from '@evenstep/core';
import Activity from 'lucide-react-native/icons/activity';
import Footprints from 'lucide-react-native/icons/footprints';
import Heart from 'lucide-react-native/icons/heart';
import Moon from 'lucide-react-native/icons/moon';

export const METRIC_FORMATS = [
  { metric: 'steps', label: 'Steps', Icon: Footprints, formatValue: formatNumber },
  { metric: 'sleepMinutes', label: 'Sleep', Icon: Moon, formatValue: formatSleep },
  {
    metric: 'restingHr',
    label: 'Resting heart rate',
    Icon: Heart,
    formatValue: (value: number) => `${formatNumber(value)} bpm`,
  },
  {
    metric: 'hrvMs',
    label: 'Heart rate variability',
    Icon: Activity,
    formatValue: (value: number) => `${formatNumber(value)} ms`,
  },
] as const;
