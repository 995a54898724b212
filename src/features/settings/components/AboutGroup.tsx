import ExternalLink from 'lucide-react-native/icons/external-link';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';

import { Icon, ListRow, RowGroup } from '@/components/ui';
import { iconSizes } from '@/core/theme';
import { useOpenOperatorLink } from '@/features/auth';

const LINKS = [
  { link: 'terms', icon: FileText },
  { link: 'privacy', icon: Lock },
  { link: 'contact', icon: Mail },
] as const;

export function AboutGroup() {
  const { t } = useTranslation(['settings', 'auth']);
  const openOperatorLink = useOpenOperatorLink();
  return (
    <RowGroup title={t('about.title')} footer={t('about.footer')}>
      {LINKS.map(({ link, icon }) => (
        <ListRow
          key={link}
          icon={icon}
          label={t(`auth:links.${link}`)}
          trailing={<Icon icon={ExternalLink} size={iconSizes.medium} color="textMuted" />}
          onPress={() => openOperatorLink(link)}
        />
      ))}
    </RowGroup>
  );
}
