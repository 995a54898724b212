import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';

import { StateView } from '@/components/ui';

interface GuestPromptProps {
  icon?: LucideIcon;
  title?: string;
  message?: string;
}

/** What a guest sees in place of members-only content. */
export function GuestPrompt({ icon = UserRound, title, message }: GuestPromptProps) {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  return (
    <StateView
      icon={icon}
      title={title ?? t('guest.title')}
      message={message ?? t('guest.message')}
      action={{ label: t('guest.action'), onPress: () => navigation.navigate('SignIn') }}
    />
  );
}
