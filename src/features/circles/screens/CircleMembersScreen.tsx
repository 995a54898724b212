import type { StaticScreenProps } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import Ban from 'lucide-react-native/icons/ban';
import Crown from 'lucide-react-native/icons/crown';
import Flag from 'lucide-react-native/icons/flag';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, PagedList, QueryFallback, ScreenHeader } from '@/components/ui';
import type { StackRoutes } from '@/core/routes';
import { ReportSheet, useBlockAction } from '@/features/moderation';
import { circleMembersQuery, type Circle, type CircleMember } from '@/services/circles';

import { formatMemberCount } from '../circleText';
import { CircleLoader } from '../components/CircleLoader';
import { InviteCard } from '../components/InviteCard';
import { MemberRow } from '../components/MemberRow';
import { useCircleActions } from '../hooks/useCircleActions';

export function CircleMembersScreen({ route }: StaticScreenProps<StackRoutes['CircleMembers']>) {
  return (
    <CircleLoader circleId={route.params.circleId}>
      {(circle) => <MemberList circle={circle} />}
    </CircleLoader>
  );
}

function MemberList({ circle }: { circle: Circle }) {
  const { t } = useTranslation('circles');
  const query = useInfiniteQuery(circleMembersQuery(circle.id));
  const { confirmRemoval, confirmTransfer } = useCircleActions(circle);
  const confirmBlock = useBlockAction();
  const [selectedMember, setSelectedMember] = useState<CircleMember | null>(null);
  const [reportedUserId, setReportedUserId] = useState<string | null>(null);
  const members = query.data?.pages.flatMap((page) => page.results);

  return (
    <>
      <ScreenHeader title={formatMemberCount(circle.memberCount)} subtitle={circle.name} />
      {members ? (
        <PagedList
          query={query}
          items={members}
          getKey={(member) => member.user.id}
          renderItem={(member) => <MemberRow member={member} onOpenMenu={setSelectedMember} />}
          header={
            circle.inviteCode && (
              <InviteCard circleName={circle.name} inviteCode={circle.inviteCode} />
            )
          }
        />
      ) : (
        <QueryFallback query={query} />
      )}
      {selectedMember && (
        <ActionSheet
          visible
          title={selectedMember.user.displayName}
          onClose={() => setSelectedMember(null)}
          actions={[
            circle.isAdmin && {
              icon: Crown,
              label: t('members.transfer'),
              onPress: () => void confirmTransfer(selectedMember),
            },
            {
              icon: Flag,
              label: t('members.report', { name: selectedMember.user.displayName }),
              onPress: () => setReportedUserId(selectedMember.user.id),
            },
            {
              icon: Ban,
              label: t('members.block', { name: selectedMember.user.displayName }),
              destructive: true,
              onPress: () => {
                const { id, displayName } = selectedMember.user;
                void confirmBlock({ type: 'user', id }, displayName);
              },
            },
            circle.isAdmin && {
              icon: UserRoundX,
              label: t('members.remove'),
              destructive: true,
              onPress: () => void confirmRemoval(selectedMember),
            },
          ]}
        />
      )}
      {reportedUserId && (
        <ReportSheet
          visible
          target={{ type: 'user', id: reportedUserId }}
          onClose={() => setReportedUserId(null)}
        />
      )}
    </>
  );
}
