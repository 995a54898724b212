import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Eye from 'lucide-react-native/icons/eye';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Shield from 'lucide-react-native/icons/shield';
import Users from 'lucide-react-native/icons/users';

import type { ColorToken } from '@/core/theme';
import type { InboxEntry } from '@/services/notifications';

export const NOTIFICATION_STYLES: Record<
  InboxEntry['type'],
  { icon: LucideIcon; fill: ColorToken; content: ColorToken }
> = {
  reply: { icon: MessageCircle, fill: 'accentSurface', content: 'accent' },
  direct_message: { icon: Mail, fill: 'accentSurface', content: 'accent' },
  sighting: { icon: Eye, fill: 'alertCaution', content: 'onBright' },
  alert_resolved: { icon: CircleCheck, fill: 'successSurface', content: 'success' },
  event_change: { icon: CalendarClock, fill: 'eventSurface', content: 'eventText' },
  circle_post: { icon: Users, fill: 'control', content: 'text' },
  moderation: { icon: Shield, fill: 'dangerSurface', content: 'danger' },
};
