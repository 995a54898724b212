import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import Copy from 'lucide-react-native/icons/copy';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { requestConfirmation, type SheetAction } from '@/components/ui';
import { useNow } from '@/core/useNow';
import { useAdapters } from '@/platform';
import { hasPro, ownBusinessQuery } from '@/services/businesses';
import { deletePost, endEventSeries } from '@/services/posts';
import type { ApiSchemas } from '@/services/types';

import { getCurrentStatus } from '../postText';
import { usePostMutation } from './usePostMutation';

/** The menu entries that a post's owner gets. */
export function useOwnerActions(
  post: ApiSchemas['Post'],
  onDuplicate: () => void,
): (SheetAction | false)[] {
  const { t } = useTranslation('posts');
  const navigation = useNavigation();
  const { toast } = useAdapters();
  const now = useNow();
  const { data: business = null } = useQuery({ ...ownBusinessQuery, enabled: post.isOwner });
  const seriesEnding = usePostMutation(endEventSeries);
  const deletion = usePostMutation(deletePost, () => {
    navigation.goBack();
    toast.show({ tone: 'success', title: t('delete.done') });
  });

  const status = getCurrentStatus(post, now);
  const isPro = hasPro(business, now);
  const deleteLabel = t(status === 'scheduled' ? 'menu.cancelScheduled' : 'menu.delete');

  const confirmSeriesEnding = async () => {
    const texts = { title: t('endSeries.title'), message: t('endSeries.message') };
    if (await requestConfirmation({ ...texts, confirmLabel: t('menu.endSeries') }))
      seriesEnding.mutate(post.id);
  };
  const confirmDeletion = async () => {
    const texts = {
      title: t('delete.title'),
      message: t('delete.message'),
      cancelLabel: t('delete.keep'),
    };
    if (await requestConfirmation({ ...texts, confirmLabel: deleteLabel }))
      deletion.mutate(post.id);
  };

  return [
    (status === 'active' || status === 'scheduled') && {
      label: t('menu.edit'),
      icon: Pencil,
      onPress: () => navigation.navigate('EditPost', { postId: post.id }),
    },
    !!business &&
      post.kind === 'balloon' &&
      status !== 'hidden' && {
        label: t('menu.duplicate'),
        description: isPro ? undefined : t('menu.duplicateLocked'),
        icon: isPro ? Copy : Lock,
        onPress: isPro ? onDuplicate : () => navigation.navigate('BusinessPro'),
      },
    !!post.event?.repeatWeekly && {
      label: t('menu.endSeries'),
      icon: Repeat,
      onPress: confirmSeriesEnding,
    },
    { label: deleteLabel, icon: Trash, destructive: true, onPress: confirmDeletion },
  ];
}
