import Repeat from 'lucide-react-native/icons/repeat';
import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';

import { RowGroup, SwitchRow, TextField } from '@/components/ui';
import { formatDate } from '@/i18n';

import type { DraftForm } from '../hooks/useDraftForm';
import { MAX_TEXT_CODE_POINTS } from '../postLimits';
import { DateTimeRow } from './DateTimeRow';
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
      <TextField
        label={t('event.title')}
        placeholder={t('event.titlePlaceholder')}
        value={values.title}
        onChangeText={(title) => update({ title })}
        error={getError('title')}
      />
      <EventCategoryChips form={form} />
      <TextField
        multiline
        label={t('event.description')}
        placeholder={t('event.descriptionPlaceholder')}
        maxCodePoints={MAX_TEXT_CODE_POINTS}
        value={values.text}
        onChangeText={(text) => update({ text })}
        error={getError('text')}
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
      <TextField
        icon={Ticket}
        label={t('event.cost')}
        placeholder={t('event.costPlaceholder')}
        value={values.cost}
        onChangeText={(cost) => update({ cost })}
        error={getError('cost')}
      />
    </>
  );
}
