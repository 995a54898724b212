import Repeat from 'lucide-react-native/icons/repeat';
import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';

import { RowGroup, SwitchRow } from '@/components/ui';
import { formatDate } from '@/i18n';

import type { DraftForm } from '../hooks/useDraftForm';
import { MAX_TEXT_CODE_POINTS } from '../postLimits';
import { DateTimeRow } from './DateTimeRow';
import { DraftTextField } from './DraftTextField';
import { EventCategoryChips } from './TypeChips';

export function EventFields({ form, canRepeat }: { form: DraftForm; canRepeat: boolean }) {
  const { t } = useTranslation('compose');
  const { values, update, getError } = form;

  const moveStartKeepingDuration = (startsAt: string) => {
    const shiftMs = Date.parse(startsAt) - Date.parse(values.startsAt);
    update({ startsAt, endsAt: new Date(Date.parse(values.endsAt) + shiftMs).toISOString() });
  };

  return (
    <>
      <DraftTextField
        label={t('event.title')}
        placeholder={t('event.titlePlaceholder')}
        form={form}
        name="title"
      />
      <EventCategoryChips form={form} />
      <DraftTextField
        multiline
        label={t('event.description')}
        placeholder={t('event.descriptionPlaceholder')}
        maxCodePoints={MAX_TEXT_CODE_POINTS}
        form={form}
        name="text"
      />
      <RowGroup muted>
        <DateTimeRow
          label={t('event.starts')}
          value={values.startsAt}
          onChange={moveStartKeepingDuration}
          error={getError('startsAt')}
        />
        <DateTimeRow
          label={t('event.ends')}
          value={values.endsAt}
          onChange={(endsAt) => update({ endsAt })}
          error={getError('endsAt')}
        />
        {canRepeat && (
          <SwitchRow
            icon={Repeat}
            label={t('event.repeat')}
            description={t('event.repeatDescription', {
              weekday: formatDate(values.startsAt, { weekday: 'long' }),
            })}
            value={values.repeatWeekly}
            onValueChange={(repeatWeekly) => update({ repeatWeekly })}
          />
        )}
      </RowGroup>
      <DraftTextField
        icon={Ticket}
        label={t('event.cost')}
        placeholder={t('event.costPlaceholder')}
        form={form}
        name="cost"
      />
    </>
  );
}
