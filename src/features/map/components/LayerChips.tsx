import type { LucideIcon } from 'lucide-react-native';
import Calendar from 'lucide-react-native/icons/calendar';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Store from 'lucide-react-native/icons/store';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui';
import type { ColorToken } from '@/core/theme';
import type { PostLayer } from '@/services/map';

import { POST_LAYERS, toggleLayer, usePostFilterStore } from '../stores/filterStore';

const LAYER_ICONS: Record<PostLayer, { icon: LucideIcon; iconColor: ColorToken }> = {
  posts: { icon: MessageCircle, iconColor: 'accent' },
  alerts: { icon: TriangleAlert, iconColor: 'danger' },
  events: { icon: Calendar, iconColor: 'eventText' },
  businesses: { icon: Store, iconColor: 'businessText' },
  circles: { icon: Users, iconColor: 'text' },
};

const HIDDEN_LAYER_ICON = { icon: EyeOff, iconColor: 'textMuted' } as const;

/** One toggle per layer, for a ChipRow. */
export function LayerChips({ elevated }: { elevated?: boolean }) {
  const { t } = useTranslation('map');
  const layers = usePostFilterStore((filters) => filters.layers);
  return POST_LAYERS.map((layer) => (
    <Chip
      key={layer}
      {...(layers.includes(layer) ? LAYER_ICONS[layer] : HIDDEN_LAYER_ICON)}
      label={t(`layers.${layer}`)}
      checked={layers.includes(layer)}
      elevated={elevated}
      onPress={() => toggleLayer(layer)}
    />
  ));
}
