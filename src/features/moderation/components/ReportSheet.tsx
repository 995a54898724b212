import { useTranslation } from 'react-i18next';

import { AppText, Sheet } from '@/components/ui';
import type { ReportTarget } from '@/services/moderation';

import { ReportForm } from './ReportForm';

interface ReportSheetProps {
  target: ReportTarget;
  visible: boolean;
  onClose: () => void;
}

/** Needs an account: open it through `useMemberAction`. */
export function ReportSheet({ target, visible, onClose }: ReportSheetProps) {
  const { t } = useTranslation('moderation');
  return (
    <Sheet visible={visible} title={t(`report.titles.${target.type}`)} onClose={onClose}>
      <AppText color="textMuted">{t('report.message')}</AppText>
      <ReportForm key={target.id} target={target} onSent={onClose} />
    </Sheet>
  );
}
