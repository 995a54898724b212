import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, requestConfirmation, Sheet } from '@/components/ui';
import type { ReportTarget } from '@/services/moderation';

import { useReportForm } from '../hooks/useReportForm';
import { ReportForm } from './ReportForm';

interface ReportDialogProps {
  target: ReportTarget;
  title: string;
  message: string;
  onClose: () => void;
}

/** Holds the form outside the sheet, so that the details survive the question about discarding. */
export function ReportDialog({ target, title, message, onClose }: ReportDialogProps) {
  const { t } = useTranslation(['moderation', 'common']);
  const form = useReportForm(target, onClose);
  const [isConfirming, setIsConfirming] = useState(false);

  const requestClose = async () => {
    if (!form.hasDetails()) return onClose();
    setIsConfirming(true);
    const isConfirmed = await requestConfirmation({
      title: t('report.discardTitle'),
      message: t('report.discardMessage'),
      confirmLabel: t('common:discard.confirm'),
      cancelLabel: t('common:discard.cancel'),
    });
    if (isConfirmed) onClose();
    else setIsConfirming(false);
  };

  return (
    <Sheet visible={!isConfirming} title={title} onClose={() => void requestClose()}>
      <AppText color="textMuted">{message}</AppText>
      <ReportForm form={form} />
    </Sheet>
  );
}
