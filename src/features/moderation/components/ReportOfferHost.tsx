import { useTranslation } from 'react-i18next';

import { AppText, Sheet } from '@/components/ui';

import { useReportOffer } from '../stores/reportOffer';
import { ReportForm } from './ReportForm';

const closeOffer = () => useReportOffer.setState({ target: null });

/** Offers a report after a block through an anonymous post. Mounted once, at the app's root. */
export function ReportOfferHost() {
  const { t } = useTranslation('moderation');
  const { target } = useReportOffer();
  if (!target) return null;
  return (
    <Sheet visible title={t('offer.title')} onClose={closeOffer}>
      <AppText color="textMuted">{t('offer.message')}</AppText>
      <ReportForm target={target} onSent={closeOffer} />
    </Sheet>
  );
}
