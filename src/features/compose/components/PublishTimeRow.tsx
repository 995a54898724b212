import { useTranslation } from 'react-i18next';

import type { DraftForm } from '../hooks/useDraftForm';
import { DateTimeRow } from './DateTimeRow';

export function PublishTimeRow({ form, publishAt }: { form: DraftForm; publishAt: string }) {
  const { t } = useTranslation('compose');
  return (
    <DateTimeRow
      label={t('business.publishAt')}
      value={publishAt}
      error={form.getError('publishAt')}
      onChange={(time) => form.update({ publishAt: time })}
    />
  );
}
