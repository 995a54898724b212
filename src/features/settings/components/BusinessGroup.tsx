import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '@/components/ui';
import { useOwnBusiness } from '@/features/business';

export function BusinessGroup() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { business, isPro, query } = useOwnBusiness();
  // Until the answer is known, the row must not suggest that an owner has no business.
  const canActivate = !business && query.data !== undefined;
  return (
    <RowGroup title={t('business.title')}>
      <ListRow
        icon={Store}
        label={t(canActivate ? 'business.activate' : 'business.edit')}
        description={canActivate ? t('business.activateHint') : business?.name}
        onPress={() => navigation.navigate('BusinessEditor')}
      />
      {business && (
        <ListRow
          icon={Sparkles}
          label={t('business.pro')}
          description={t('business.proHint')}
          value={isPro ? t('business.proActive') : undefined}
          onPress={() => navigation.navigate('BusinessPro')}
        />
      )}
    </RowGroup>
  );
}
