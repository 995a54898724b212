import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, requestConfirmation } from '@/components/ui';
import { spacing } from '@/core/theme';

import { useRequestAnswer } from '../hooks/useDirectThreads';

interface RequestButtonsProps {
  threadId: string;
  peerName: string;
  onDeclined?: () => void;
}

export function RequestButtons({ threadId, peerName: name, onDeclined }: RequestButtonsProps) {
  const { t } = useTranslation('chat');
  const { mutate, isPending, variables: answer } = useRequestAnswer(threadId);

  const declineRequest = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('request.declineTitle'),
      message: t('request.declineMessage', { name }),
      confirmLabel: t('request.decline'),
    });
    if (isConfirmed) mutate('decline', { onSuccess: onDeclined });
  };
  return (
    <View style={styles.row}>
      <Button
        compact
        variant="secondary"
        label={t('request.decline')}
        accessibilityLabel={t('request.declineLabel', { name })}
        loading={isPending && answer === 'decline'}
        onPress={() => void declineRequest()}
        style={styles.button}
      />
      <Button
        compact
        label={t('request.accept')}
        accessibilityLabel={t('request.acceptLabel', { name })}
        loading={isPending && answer === 'accept'}
        onPress={() => mutate('accept')}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
