import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, IconButton } from '@/components/ui';
import { useMemberAction } from '@/features/auth';
import { ReportSheet } from '@/features/moderation';
import type { Business } from '@/services/businesses';

export function BusinessMenu({ business }: { business: Business }) {
  const { t } = useTranslation('business');
  const navigation = useNavigation();
  const asMember = useMemberAction();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [isReporting, setIsReporting] = useState(false);
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('card.more')}
        variant="elevated"
        onPress={() => setIsMenuVisible(true)}
      />
      <ActionSheet
        visible={isMenuVisible}
        title={business.name}
        onClose={() => setIsMenuVisible(false)}
        actions={[
          business.isOwner && {
            label: t('card.edit'),
            icon: Pencil,
            // Returns to an editor that opened this card, which can hold unsaved text.
            onPress: () => navigation.navigate('BusinessEditor', undefined, { pop: true }),
          },
          business.isOwner && {
            label: t('pro.title'),
            icon: Sparkles,
            onPress: () => navigation.navigate('BusinessPro'),
          },
          !business.isOwner && {
            label: t('card.report'),
            icon: Flag,
            onPress: asMember(() => setIsReporting(true)),
          },
        ]}
      />
      <ReportSheet
        target={{ type: 'business', id: business.id }}
        visible={isReporting}
        onClose={() => setIsReporting(false)}
      />
    </>
  );
}
