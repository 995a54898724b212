import { useTranslation } from 'react-i18next';

import { RowGroupsSkeleton, Screen, ScreenHeader } from '@/components/ui';

import { OwnBusinessGate } from '../components/OwnBusinessGate';
import { ProOverview } from '../components/pro/ProOverview';

const BANNER_HEIGHT = 148;

export function BusinessProScreen() {
  const { t } = useTranslation('business');
  return (
    <Screen>
      <ScreenHeader title={t('pro.title')} />
      <OwnBusinessGate skeleton={<RowGroupsSkeleton bannerHeight={BANNER_HEIGHT} />}>
        <ProOverview />
      </OwnBusinessGate>
    </Screen>
  );
}
