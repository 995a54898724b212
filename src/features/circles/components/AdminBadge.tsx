import Crown from 'lucide-react-native/icons/crown';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';

export function AdminBadge() {
  const { t } = useTranslation('circles');
  return <Badge icon={Crown} label={t('admin')} />;
}
