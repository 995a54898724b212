import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useAdapters } from '@/platform';

/** Returns a function that opens the app's page in the system settings, or says that it cannot. */
export function useOpenSystemSettings(): () => Promise<void> {
  const { t } = useTranslation();
  const { toast } = useAdapters();
  return async () => {
    try {
      await Linking.openSettings();
    } catch {
      toast.show({ tone: 'error', title: t('settingsFailed') });
    }
  };
}
