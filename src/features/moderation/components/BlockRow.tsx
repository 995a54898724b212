import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, ListRow, useErrorToast, UserAvatar } from '@/components/ui';
import { formatDate } from '@/i18n';
import { deleteBlock, type Block } from '@/services/moderation';

export function BlockRow({ block }: { block: Block }) {
  const { t } = useTranslation('moderation');
  const queryClient = useQueryClient();
  const unblock = useMutation({
    mutationFn: deleteBlock,
    onError: useErrorToast(),
    onSettled: () => queryClient.invalidateQueries(),
  });
  const name = block.user?.displayName ?? t('list.anonymousPost');
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<UserAvatar user={block.user} size={40} />}
        label={name}
        description={t('list.since', {
          date: formatDate(block.createdAt, { dateStyle: 'medium' }),
        })}
        trailing={
          <Button
            compact
            variant="secondary"
            label={t('list.unblock')}
            accessibilityLabel={t('list.unblockName', { name })}
            // The list recycles this row for other blocks.
            loading={unblock.isPending && unblock.variables === block.id}
            onPress={() => unblock.mutate(block.id)}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: 0 } });
