import BadgeCheck from 'lucide-react-native/icons/badge-check';
import TimerReset from 'lucide-react-native/icons/timer-reset';
import { useTranslation } from 'react-i18next';

import { ListRow, requestConfirmation, RowGroup } from '@/components/ui';
import { useAdapters } from '@/platform';
import { renewAlert, resolveAlert } from '@/services/posts';
import type { ApiSchemas } from '@/services/types';

import { usePostMutation } from '../hooks/usePostMutation';
import { isLostAlert } from '../postAppearance';

interface AlertOwnerActionsProps {
  post: ApiSchemas['Post'];
  canResolve: boolean;
  canRenew: boolean;
}

export function AlertOwnerActions({ post, canResolve, canRenew }: AlertOwnerActionsProps) {
  const { t } = useTranslation('posts');
  const { toast } = useAdapters();
  const resolution = usePostMutation(resolveAlert);
  const renewal = usePostMutation(renewAlert, () =>
    toast.show({ tone: 'success', title: t('alert.renewed') }),
  );
  const resolveLabel = t(isLostAlert(post.alertType) ? 'alert.found' : 'alert.resolve');

  const confirmResolution = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('alert.resolveTitle'),
      message: t('alert.resolveMessage'),
      confirmLabel: resolveLabel,
      destructive: false,
    });
    if (isConfirmed) resolution.mutate(post.id);
  };

  if (!canResolve && !canRenew) return null;
  return (
    <RowGroup muted>
      {canResolve && <ListRow icon={BadgeCheck} label={resolveLabel} onPress={confirmResolution} />}
      {canRenew && (
        <ListRow
          icon={TimerReset}
          label={t('alert.renew')}
          onPress={() => !renewal.isPending && renewal.mutate(post.id)}
        />
      )}
    </RowGroup>
  );
}
