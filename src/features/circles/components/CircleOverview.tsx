import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';

import { AppText, Button, ListRow, RowGroup } from '@/components/ui';
import type { Circle } from '@/services/circles';

import { formatMemberCount } from '../circleText';
import { InviteCard } from './InviteCard';
import { ZonePreview } from './ZonePreview';

/** The part of a circle's screen above its posts. */
export function CircleOverview({ circle }: { circle: Circle }) {
  const { t } = useTranslation('circles');
  const navigation = useNavigation();
  const params = { circleId: circle.id };
  return (
    <>
      <ZonePreview center={{ lat: circle.lat, lng: circle.lng }} radiusKm={circle.radiusKm} />
      <RowGroup>
        <ListRow
          icon={UsersRound}
          label={formatMemberCount(circle.memberCount)}
          description={
            circle.isAdmin
              ? t('detail.viewerIsAdmin')
              : t('detail.adminName', { name: circle.admin.displayName })
          }
          onPress={() => navigation.navigate('CircleMembers', params)}
        />
      </RowGroup>
      {circle.inviteCode && <InviteCard circleName={circle.name} inviteCode={circle.inviteCode} />}
      <Button
        icon={Plus}
        label={t('detail.compose')}
        onPress={() => navigation.navigate('Compose', params)}
      />
      <AppText variant="metaStrong" color="textMuted" role="heading">
        {t('detail.posts')}
      </AppText>
    </>
  );
}
