import { useTranslation } from 'react-i18next';

import { Screen, ScreenHeader } from '@/components/ui';

import { OwnBusinessGate } from '../components/OwnBusinessGate';
import { ProOverview } from '../components/pro/ProOverview';

export function BusinessProScreen() {
  const { t } = useTranslation('business');
  return (
    <Screen>
      <ScreenHeader title={t('pro.title')} />
      <OwnBusinessGate>
        <ProOverview />
      </OwnBusinessGate>
    </Screen>
  );
}
