import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useOpenUrl } from '@/components/ui';
import { configQuery } from '@/services/config';

/** Returns a notice action that mails the operator, once the configuration has loaded. */
export function useContactAction(): { label: string; onPress: () => void } | undefined {
  const { t } = useTranslation('business');
  const openUrl = useOpenUrl();
  const { data: config } = useQuery(configQuery);
  return (
    config && { label: t('contactUs'), onPress: () => openUrl(`mailto:${config.contactEmail}`) }
  );
}
