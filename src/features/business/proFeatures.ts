import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Copy from 'lucide-react-native/icons/copy';
import Gem from 'lucide-react-native/icons/gem';
import Sparkles from 'lucide-react-native/icons/sparkles';

export const PRO_FEATURES = ['schedule', 'duplicate', 'ideas', 'differentiator'] as const;

export type ProFeature = (typeof PRO_FEATURES)[number];

export const PRO_FEATURE_ICONS = {
  schedule: CalendarClock,
  duplicate: Copy,
  ideas: Sparkles,
  differentiator: Gem,
};
