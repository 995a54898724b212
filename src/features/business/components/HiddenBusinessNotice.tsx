import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';

import { useContactAction } from '../hooks/useContactAction';

export function HiddenBusinessNotice() {
  const { t } = useTranslation('business');
  const contactAction = useContactAction();
  return <Notice icon={EyeOff} tone="warning" message={t('card.hidden')} action={contactAction} />;
}
