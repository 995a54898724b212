import { useTranslation } from 'react-i18next';

import type { ReportTarget } from '@/services/moderation';

import { ReportDialog } from './ReportDialog';

interface ReportSheetProps {
  target: ReportTarget;
  visible: boolean;
  onClose: () => void;
}

/** Needs an account: open it through `useMemberAction`. */
export function ReportSheet({ target, visible, onClose }: ReportSheetProps) {
  const { t } = useTranslation('moderation');
  if (!visible) return null;
  return (
    <ReportDialog
      key={target.id}
      target={target}
      title={t(`report.titles.${target.type}`)}
      message={t('report.message')}
      onClose={onClose}
    />
  );
}
