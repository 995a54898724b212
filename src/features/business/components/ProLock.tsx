import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Badge, ListRow, requestConfirmation, Touchable } from '@/components/ui';

import { useOwnBusiness } from '../hooks/useOwnBusiness';
import { PRO_FEATURE_ICONS, type ProFeature } from '../proFeatures';

interface ProLockProps {
  feature: ProFeature;
  /** The control that a business with Pro gets. */
  children?: ReactNode;
}

/** Without Pro, replaces `children` with a locked row that opens the upgrade prompt. */
export function ProLock({ feature, children }: ProLockProps) {
  const { t } = useTranslation('business');
  const navigation = useNavigation();
  const { isPro } = useOwnBusiness();
  if (isPro) return children;

  const promptUpgrade = async () => {
    Keyboard.dismiss();
    const isAccepted = await requestConfirmation({
      title: t(`features.${feature}.title`),
      message: t('lock.message', { description: t(`features.${feature}.description`) }),
      confirmLabel: t('lock.upgrade'),
      cancelLabel: t('lock.dismiss'),
      destructive: false,
    });
    if (isAccepted) navigation.navigate('BusinessPro');
  };

  const label = t(`features.${feature}.label`);
  return (
    <Touchable
      aria-label={t('lock.label', { feature: label })}
      onPress={() => void promptUpgrade()}
    >
      <ListRow
        icon={PRO_FEATURE_ICONS[feature]}
        label={label}
        trailing={<Badge icon={Lock} label={t('lock.badge')} />}
      />
    </Touchable>
  );
}
