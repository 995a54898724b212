import { useNavigation } from '@react-navigation/native';
import MapIcon from 'lucide-react-native/icons/map';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui';
import { useOpenDirectThread } from '@/features/chat';
import { ReportSheet } from '@/features/moderation';
import type { ReportTarget } from '@/services/moderation';
import type { ApiSchemas } from '@/services/types';

import { useOwnerActions } from '../hooks/useOwnerActions';
import { useReaderActions } from '../hooks/useReaderActions';
import { getDisplayPoint } from '../postText';

interface PostMenuProps {
  post: ApiSchemas['Post'];
  isOnMap: boolean;
  visible: boolean;
  onDuplicate: () => void;
  onClose: () => void;
}

export function PostMenu({ post, isOnMap, visible, onDuplicate, onClose }: PostMenuProps) {
  const { t } = useTranslation('posts');
  const navigation = useNavigation();
  const openDirectThread = useOpenDirectThread();
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);
  const ownerActions = useOwnerActions(post, onDuplicate);
  const readerActions = useReaderActions(post, setReportTarget);
  const recipient = post.isOwner || post.business ? null : post.author;

  const showOnMap = () =>
    navigation.navigate(
      'Tabs',
      { screen: 'Map', params: { focusPoint: getDisplayPoint(post) } },
      { pop: true },
    );
  return (
    <>
      <ActionSheet
        visible={visible}
        title={t('menu.title')}
        onClose={onClose}
        actions={[
          isOnMap && { label: t('menu.showOnMap'), icon: MapIcon, onPress: showOnMap },
          !!recipient &&
            !!openDirectThread && {
              label: t('messageAuthor', { name: recipient.displayName }),
              icon: MessageCircle,
              onPress: () => openDirectThread(recipient.id),
            },
          ...(post.isOwner ? ownerActions : readerActions),
        ]}
      />
      {reportTarget && (
        <ReportSheet visible target={reportTarget} onClose={() => setReportTarget(null)} />
      )}
    </>
  );
}
