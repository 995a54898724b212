import { useNavigation } from '@react-navigation/native';
import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, SwitchRow } from '@/components/ui';
import { IdeasSheet, ProLock } from '@/features/business';

import type { Composer } from '../hooks/useComposer';
import { DurationRow } from './DurationRow';
import { EarlierBalloonsSheet } from './EarlierBalloonsSheet';
import { PublishTimeRow } from './PublishTimeRow';

const DEFAULT_SCHEDULE_DELAY_HOURS = 2;

const getDefaultPublishTime = (): string =>
  addHours(startOfHour(Date.now()), DEFAULT_SCHEDULE_DELAY_HOURS).toISOString();

interface BusinessFieldsProps {
  composer: Composer;
  businessName: string;
}

export function BusinessFields({
  composer: { form, publication },
  businessName,
}: BusinessFieldsProps) {
  const { t } = useTranslation('compose');
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'ideas' | 'earlier' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const { values, update } = form;
  const isBalloon = values.kind === 'balloon';

  return (
    <>
      <RowGroup muted title={t('business.title')}>
        <SwitchRow
          icon={Store}
          label={t('business.postAs', { name: businessName })}
          value={values.asBusiness}
          onValueChange={(asBusiness) => update({ asBusiness })}
        />
        {values.asBusiness && isBalloon && <DurationRow form={form} />}
        <ProLock feature="schedule">
          <SwitchRow
            icon={CalendarClock}
            label={t('business.schedule')}
            description={values.asBusiness ? undefined : t('business.scheduleUnavailable')}
            disabled={!values.asBusiness}
            value={publication.publishAt !== null}
            onValueChange={(isOn) => update({ publishAt: isOn ? getDefaultPublishTime() : null })}
          />
        </ProLock>
        {publication.publishAt && <PublishTimeRow form={form} publishAt={publication.publishAt} />}
        {isBalloon && (
          <ProLock feature="duplicate">
            <ListRow
              icon={Copy}
              label={t('business.duplicate')}
              onPress={() => setOpenSheet('earlier')}
            />
          </ProLock>
        )}
        <ProLock feature="ideas">
          <ListRow
            icon={Sparkles}
            label={t('business.ideas')}
            onPress={() => setOpenSheet('ideas')}
          />
        </ProLock>
        <ListRow
          icon={Pencil}
          label={t('business.edit')}
          onPress={() => navigation.navigate('BusinessEditor')}
        />
      </RowGroup>
      <IdeasSheet
        visible={openSheet === 'ideas'}
        draft={form.getValues('text')}
        onSelect={(text) => update({ text })}
        onClose={closeSheet}
      />
      {openSheet === 'earlier' && <EarlierBalloonsSheet form={form} onClose={closeSheet} />}
    </>
  );
}
