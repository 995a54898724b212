import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, IconButton, ListRow, UserAvatar } from '@/components/ui';
import { useSessionUserId } from '@/core/session';
import { spacing } from '@/core/theme';
import { formatDate } from '@/i18n';
import type { CircleMember } from '@/services/circles';

import { AdminBadge } from './AdminBadge';

interface MemberRowProps {
  member: CircleMember;
  onOpenMenu: (member: CircleMember) => void;
}

export function MemberRow({ member, onOpenMenu }: MemberRowProps) {
  const { t } = useTranslation('circles');
  const isViewer = useSessionUserId() === member.user.id;
  const name = member.user.displayName;
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<UserAvatar user={member.user} size={40} />}
        label={isViewer ? t('members.viewerName', { name }) : name}
        description={t('members.joined', {
          date: formatDate(member.joinedAt, { dateStyle: 'medium' }),
        })}
        trailing={
          <>
            {member.isAdmin && <AdminBadge />}
            {!isViewer && (
              <IconButton
                icon={Ellipsis}
                color="textMuted"
                label={t('members.openMenu', { name })}
                onPress={() => onOpenMenu(member)}
                style={styles.menuButton}
              />
            )}
          </>
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  menuButton: { marginHorizontal: -spacing.sm, marginVertical: -spacing.xxs },
});
