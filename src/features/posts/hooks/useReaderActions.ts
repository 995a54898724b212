import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';

import type { SheetAction } from '@/components/ui';
import { useMemberAction } from '@/features/auth';
import { useBlockAction } from '@/features/moderation';
import type { ReportTarget } from '@/services/moderation';
import type { ApiSchemas } from '@/services/types';

/** The menu entries for somebody else's post. */
export function useReaderActions(
  post: ApiSchemas['Post'],
  onReport: (target: ReportTarget) => void,
): (SheetAction | false)[] {
  const { t } = useTranslation('posts');
  const navigation = useNavigation();
  const asMember = useMemberAction();
  const block = useBlockAction();
  // A business is reported from its card.
  const author = post.business ? null : post.author;
  const authorName = post.business?.name ?? author?.displayName ?? null;

  const blockAuthor = async () => {
    if (await block({ type: 'post', id: post.id }, authorName)) navigation.goBack();
  };
  return [
    {
      label: t('menu.report'),
      icon: Flag,
      onPress: asMember(() => onReport({ type: 'post', id: post.id })),
    },
    !!author && {
      label: t('menu.reportAuthor', { name: author.displayName }),
      icon: Flag,
      onPress: asMember(() => onReport({ type: 'user', id: author.id })),
    },
    {
      label: authorName ? t('menu.blockAuthor', { name: authorName }) : t('menu.blockPost'),
      icon: Ban,
      destructive: true,
      onPress: blockAuthor,
    },
  ];
}
