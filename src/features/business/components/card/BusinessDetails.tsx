import Globe from 'lucide-react-native/icons/globe';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, getDirectionsUrl, ListRow, RowGroup, useOpenUrl } from '@/components/ui';
import type { Business } from '@/services/businesses';

import { SOCIAL_NETWORKS } from '../../businessForm';
import { HoursRow } from './HoursRow';

const getWebsiteHost = (url: string): string => url.replace(/^https?:\/\/(www\.)?|[/?#].*$/g, '');

export function BusinessDetails({ business }: { business: Business }) {
  const { t } = useTranslation('business');
  const openUrl = useOpenUrl();
  const { website } = business;
  const profiles = SOCIAL_NETWORKS.flatMap((network) => {
    const url = business[network];
    return url ? [{ network, url }] : [];
  });
  return (
    <>
      <RowGroup>
        <ListRow
          icon={MapPin}
          label={business.address}
          onPress={() => openUrl(getDirectionsUrl(business))}
        />
        {business.openStatus && <HoursRow hours={business.hours} timeZone={business.timeZone} />}
        {!!website && (
          <ListRow icon={Globe} label={getWebsiteHost(website)} onPress={() => openUrl(website)} />
        )}
      </RowGroup>
      {profiles.length > 0 && (
        <ChipRow wrap>
          {profiles.map(({ network, url }) => (
            <Chip key={network} label={t(`networks.${network}`)} onPress={() => openUrl(url)} />
          ))}
        </ChipRow>
      )}
    </>
  );
}
