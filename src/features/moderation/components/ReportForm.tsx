import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Siren from 'lucide-react-native/icons/siren';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FormTextField, ListRow, Notice, RowGroup } from '@/components/ui';
import { describeError } from '@/i18n';

import {
  MAX_DETAILS_CODE_POINTS,
  REPORT_CATEGORIES,
  type useReportForm,
} from '../hooks/useReportForm';

/** Two steps, so that the details and Send fit above the keyboard on a small phone. */
export function ReportForm({ form }: { form: ReturnType<typeof useReportForm> }) {
  const { t } = useTranslation('moderation');
  const { control, submit, isSending, error } = form;
  const { value: category, onChange: setCategory } = useController({
    control,
    name: 'category',
  }).field;

  if (!category) {
    return (
      <RowGroup muted>
        {REPORT_CATEGORIES.map((option) => (
          <ListRow
            key={option}
            label={t(`report.categories.${option}`)}
            onPress={() => setCategory(option)}
          />
        ))}
      </RowGroup>
    );
  }
  return (
    <>
      <RowGroup muted>
        <ListRow
          label={t(`report.categories.${category}`)}
          value={t('report.change')}
          onPress={() => setCategory(null)}
        />
      </RowGroup>
      {category === 'danger' && (
        <Notice icon={Siren} tone="warning" message={t('report.emergency')} />
      )}
      <FormTextField
        control={control}
        name="details"
        label={t(category === 'other' ? 'report.details' : 'report.optionalDetails')}
        placeholder={t('report.detailsPlaceholder')}
        maxCodePoints={MAX_DETAILS_CODE_POINTS}
        multiline
      />
      {error && <Notice icon={CircleAlert} tone="danger" message={describeError(error)} />}
      <Button label={t('report.send')} loading={isSending} onPress={() => void submit()} />
    </>
  );
}
