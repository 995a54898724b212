import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, IconButton, ScreenHeader } from '@/components/ui';
import { ReportSheet, useBlockAction } from '@/features/moderation';
import type { ThreadDetail } from '@/services/threads';

export function ThreadHeader({ thread }: { thread: ThreadDetail | undefined }) {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  if (thread?.peer) {
    return (
      <ScreenHeader title={thread.peer.displayName} trailing={<PeerMenu peer={thread.peer} />} />
    );
  }
  return (
    <ScreenHeader
      title={t('conversation.title')}
      subtitle={thread?.postTitle ?? undefined}
      trailing={
        thread?.state === 'open' && (
          <IconButton
            icon={MapPin}
            label={t('conversation.viewPost')}
            onPress={() => navigation.navigate('PostDetail', { postId: thread.id }, { pop: true })}
          />
        )
      }
    />
  );
}

function PeerMenu({ peer }: { peer: NonNullable<ThreadDetail['peer']> }) {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const blockTarget = useBlockAction();
  const [openSheet, setOpenSheet] = useState<'menu' | 'report' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const target = { type: 'user', id: peer.id } as const;
  const name = peer.displayName;

  const blockPeer = async () => {
    if (await blockTarget(target, name)) navigation.goBack();
  };
  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('conversation.options')}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        visible={openSheet === 'menu'}
        title={name}
        onClose={closeSheet}
        actions={[
          {
            label: t('menu.reportUser', { name }),
            icon: Flag,
            onPress: () => setOpenSheet('report'),
          },
          {
            label: t('menu.block', { name }),
            icon: Ban,
            destructive: true,
            onPress: () => void blockPeer(),
          },
        ]}
      />
      <ReportSheet visible={openSheet === 'report'} target={target} onClose={closeSheet} />
    </>
  );
}
