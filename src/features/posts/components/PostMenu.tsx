import MapIcon from 'lucide-react-native/icons/map';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui';
import { ReportSheet } from '@/features/moderation';
import type { ReportTarget } from '@/services/moderation';
import type { ApiSchemas } from '@/services/types';

import { useAuthorMessage } from '../hooks/useAuthorMessage';
import { useOwnerActions } from '../hooks/useOwnerActions';
import { useReaderActions } from '../hooks/useReaderActions';
import { useShowOnMap } from '../hooks/useShowOnMap';

interface PostMenuProps {
  post: ApiSchemas['Post'];
  isOnMap: boolean;
  visible: boolean;
  onDuplicate: () => void;
  onClose: () => void;
}

export function PostMenu({ post, isOnMap, visible, onDuplicate, onClose }: PostMenuProps) {
  const { t } = useTranslation('posts');
  const showOnMap = useShowOnMap(post);
  const authorMessage = useAuthorMessage(post);
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);
  const ownerActions = useOwnerActions(post, onDuplicate);
  const readerActions = useReaderActions(post, setReportTarget);

  return (
    <>
      <ActionSheet
        visible={visible}
        title={t('menu.title')}
        onClose={onClose}
        actions={[
          isOnMap && { label: t('menu.showOnMap'), icon: MapIcon, onPress: showOnMap },
          !!authorMessage && {
            label: t('messageAuthor', { name: authorMessage.name }),
            icon: MessageCircle,
            onPress: authorMessage.openThread,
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
