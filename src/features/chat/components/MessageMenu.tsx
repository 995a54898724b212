import { useNavigation } from '@react-navigation/native';
import { setStringAsync } from 'expo-clipboard';
import Ban from 'lucide-react-native/icons/ban';
import Copy from 'lucide-react-native/icons/copy';
import Flag from 'lucide-react-native/icons/flag';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, requestConfirmation, type SheetAction } from '@/components/ui';
import { useMemberAction } from '@/features/auth';
import { ReportSheet, useBlockAction } from '@/features/moderation';
import { useAdapters } from '@/platform';
import type { ThreadMessage } from '@/services/threads';

import { useOpenDirectThread } from '../hooks/useDirectThreads';
import { removeOutboxEntry, type OutboxEntry } from '../stores/outboxStore';
import { isStoredMessage, type ThreadItem } from '../threadRows';

interface MessageMenuProps {
  /** The menu is closed while this is null. */
  item: ThreadItem | null;
  isDirect: boolean;
  onClose: () => void;
}

export function MessageMenu({ item, isDirect, onClose }: MessageMenuProps) {
  const { t } = useTranslation(['chat', 'common']);
  const { toast } = useAdapters();
  const navigation = useNavigation();
  const asMember = useMemberAction();
  const blockTarget = useBlockAction();
  const openDirectThread = useOpenDirectThread();
  const [reportedId, setReportedId] = useState<string | null>(null);

  const copyText = async (text: string) => {
    await setStringAsync(text);
    toast.show({ tone: 'success', title: t('menu.copied') });
  };

  const discardEntry = async ({ clientMessageId }: OutboxEntry) => {
    const isConfirmed = await requestConfirmation({
      title: t('menu.discardTitle'),
      message: t('menu.discardMessage'),
      confirmLabel: t('common:delete'),
    });
    if (isConfirmed) removeOutboxEntry(clientMessageId);
  };

  const blockSender = async ({ id, sender, isPostAuthor }: ThreadMessage) => {
    const isBlocked = await blockTarget({ type: 'message', id }, sender?.displayName ?? null);
    // Either block hides the whole thread.
    if (isBlocked && (isDirect || isPostAuthor)) navigation.goBack();
  };

  const getSenderActions = (message: ThreadMessage): (SheetAction | false)[] => {
    const { sender } = message;
    const name = sender?.displayName;
    return [
      !isDirect &&
        !!sender &&
        !!openDirectThread && {
          label: t('menu.writeTo', { name }),
          icon: MessageCircle,
          onPress: () => openDirectThread(sender.id),
        },
      { label: t('menu.report'), icon: Flag, onPress: asMember(() => setReportedId(message.id)) },
      {
        label: sender ? t('menu.block', { name }) : t('menu.blockAnonymous'),
        icon: Ban,
        destructive: true,
        onPress: () => void blockSender(message),
      },
    ];
  };

  const getTitle = (target: ThreadItem): string =>
    isStoredMessage(target) && !target.isOwn
      ? t('menu.title', { name: target.sender?.displayName ?? t('author') })
      : t('menu.ownTitle');

  const getActions = (target: ThreadItem): (SheetAction | false)[] => [
    { label: t('menu.copy'), icon: Copy, onPress: () => void copyText(target.text) },
    ...(isStoredMessage(target) && !target.isOwn ? getSenderActions(target) : []),
    !isStoredMessage(target) &&
      target.errorCode !== null && {
        label: t('menu.discard'),
        icon: Trash,
        destructive: true,
        onPress: () => void discardEntry(target),
      },
  ];

  return (
    <>
      {item && (
        <ActionSheet visible title={getTitle(item)} actions={getActions(item)} onClose={onClose} />
      )}
      {reportedId && (
        <ReportSheet
          visible
          target={{ type: 'message', id: reportedId }}
          onClose={() => setReportedId(null)}
        />
      )}
    </>
  );
}
