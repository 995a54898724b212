import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Drama from 'lucide-react-native/icons/drama';
import FerrisWheel from 'lucide-react-native/icons/ferris-wheel';
import Hammer from 'lucide-react-native/icons/hammer';
import Hand from 'lucide-react-native/icons/hand';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Music from 'lucide-react-native/icons/music';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Presentation from 'lucide-react-native/icons/presentation';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Siren from 'lucide-react-native/icons/siren';
import Store from 'lucide-react-native/icons/store';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import TrafficCone from 'lucide-react-native/icons/traffic-cone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Volleyball from 'lucide-react-native/icons/volleyball';

import type { ColorToken } from '@/core/theme';
import { i18n } from '@/i18n';
import type { ApiSchemas } from '@/services/types';

type Post = ApiSchemas['Post'];
type BalloonType = NonNullable<Post['balloonType']>;
type AlertType = NonNullable<Post['alertType']>;
type EventCategory = ApiSchemas['PostEvent']['category'];

export const POST_TYPE_ICONS: Record<BalloonType | AlertType | EventCategory, LucideIcon> = {
  question: CircleQuestionMark,
  recommendation: ThumbsUp,
  notice: Info,
  greeting: Hand,
  emergency: Siren,
  danger: TriangleAlert,
  traffic: TrafficCone,
  lost_pet: PawPrint,
  lost_item: KeyRound,
  community: Megaphone,
  music: Music,
  workshop: Hammer,
  fair: FerrisWheel,
  bazaar: ShoppingBag,
  sport: Volleyball,
  theatre: Drama,
  convention: Presentation,
  other: CalendarDays,
};

export interface PostAppearance {
  icon: LucideIcon;
  /** The type's name, translated. */
  label: string;
  /** The tile, tag or marker behind the icon. */
  fill: ColorToken;
  /** The icon and text on `fill`. */
  content: ColorToken;
  /** The type's colour as text on a surface. */
  text: ColorToken;
}

type AppearanceSource = Pick<Post, 'balloonType' | 'alertType' | 'status' | 'layer'> &
  ({ eventCategory: EventCategory | null } | Pick<Post, 'event' | 'business'>);

export function isUrgentAlert(alertType: AlertType | null): boolean {
  return alertType === 'emergency' || alertType === 'danger';
}

export function isLostAlert(alertType: AlertType | null): boolean {
  return alertType === 'lost_pet' || alertType === 'lost_item';
}

/** Returns the icon, name and colours of a post or a map marker. */
export function getPostAppearance(post: AppearanceSource): PostAppearance {
  const category = 'event' in post ? post.event?.category : post.eventCategory;
  const type = post.alertType ?? category ?? post.balloonType ?? 'notice';
  const base = { icon: POST_TYPE_ICONS[type], label: i18n.t(`posts:types.${type}`) };

  if (post.status === 'resolved')
    return { ...base, fill: 'alertResolved', content: 'onSolid', text: 'textMuted' };
  if (isUrgentAlert(post.alertType))
    return { ...base, fill: 'alertUrgent', content: 'onSolid', text: 'danger' };
  if (post.alertType)
    return { ...base, fill: 'alertCaution', content: 'onBright', text: 'warning' };
  if (category) return { ...base, fill: 'event', content: 'onSolid', text: 'eventText' };
  if (post.layer === 'businesses' || ('business' in post && post.business)) {
    return { ...base, icon: Store, fill: 'business', content: 'onSolid', text: 'businessText' };
  }
  return { ...base, fill: 'accentSurface', content: 'accent', text: 'accent' };
}
