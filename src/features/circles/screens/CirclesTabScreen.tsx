import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useQuery } from '@tanstack/react-query';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  OfflineNotice,
  QueryFallback,
  Screen,
  StateView,
  TabHeader,
  usePullToRefresh,
} from '@/components/ui';
import { useSessionUserId } from '@/core/session';
import { spacing } from '@/core/theme';
import { AccountButton, GuestPrompt } from '@/features/auth';
import { circlesQuery } from '@/services/circles';

import { CircleCard } from '../components/CircleCard';

export function CirclesTabScreen() {
  const { t } = useTranslation('circles');
  const isGuest = useSessionUserId() === null;
  return (
    <Screen>
      <TabHeader title={t('tab.title')} subtitle={t('tab.subtitle')} trailing={<AccountButton />} />
      {isGuest ? (
        <GuestPrompt icon={UsersRound} title={t('guest.title')} message={t('guest.message')} />
      ) : (
        <CircleList />
      )}
    </Screen>
  );
}

function CircleList() {
  const { t } = useTranslation('circles');
  const navigation = useNavigation();
  const query = useQuery(circlesQuery);
  const { data: circles, refetch } = query;
  const refreshProps = usePullToRefresh(refetch);
  // A tab stays mounted, and nothing announces that another admin has removed the viewer.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  const openCreation = () => navigation.navigate('CreateCircle');
  const openJoining = () => navigation.navigate('JoinCircle');

  if (!circles) return <QueryFallback query={query} />;
  if (circles.length === 0) {
    return (
      <StateView
        icon={UsersRound}
        title={t('tab.emptyTitle')}
        message={t('tab.emptyMessage')}
        action={{ label: t('tab.create'), onPress: openCreation }}
        secondaryAction={{ label: t('tab.join'), onPress: openJoining }}
      />
    );
  }
  return (
    <FlashList
      {...refreshProps}
      data={circles}
      keyExtractor={(circle) => circle.id}
      renderItem={({ item }) => (
        <View style={styles.item}>
          <CircleCard circle={item} />
        </View>
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <OfflineNotice query={query} />
          <View style={styles.actions}>
            <Button
              compact
              icon={Plus}
              label={t('tab.create')}
              onPress={openCreation}
              style={styles.action}
            />
            <Button
              compact
              variant="secondary"
              icon={KeyRound}
              label={t('tab.join')}
              onPress={openJoining}
              style={styles.action}
            />
          </View>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  header: { gap: spacing.md, paddingBottom: spacing.lg },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
  item: { paddingBottom: spacing.sm },
});
