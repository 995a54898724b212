import { useTranslation } from 'react-i18next';

import { useReportOffer } from '../stores/reportOffer';
import { ReportDialog } from './ReportDialog';

/** Offers a report after a block through an anonymous post. Mounted once, at the app's root. */
export function ReportOfferHost() {
  const { t } = useTranslation('moderation');
  const { target } = useReportOffer();
  if (!target) return null;
  return (
    <ReportDialog
      target={target}
      title={t('offer.title')}
      message={t('offer.message')}
      onClose={() => useReportOffer.setState({ target: null })}
    />
  );
}
