import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, Card, Icon, Touchable, UserAvatar } from '@/components/ui';
import { iconSizes, spacing } from '@/core/theme';
import type { Me } from '@/services/me';

const AVATAR_SIZE = 56;

export function MemberCard({ viewer }: { viewer: Me }) {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  return (
    <Touchable accessibilityHint={t('editProfile')} onPress={() => navigation.navigate('Profile')}>
      <Card style={styles.memberCard}>
        <UserAvatar user={viewer} size={AVATAR_SIZE} />
        <View style={styles.texts}>
          <AppText variant="title" numberOfLines={2}>
            {viewer.displayName}
          </AppText>
          <AppText variant="metaStrong" color="accent">
            {t('editProfile')}
          </AppText>
        </View>
        <Icon icon={ChevronRight} size={iconSizes.medium} color="textMuted" />
      </Card>
    </Touchable>
  );
}

export function GuestCard() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  return (
    <Card style={styles.guestCard}>
      <View style={styles.guestTexts}>
        <AppText variant="title" role="heading">
          {t('guest.title')}
        </AppText>
        <AppText color="textMuted">{t('guest.message')}</AppText>
      </View>
      <Button label={t('guest.action')} onPress={() => navigation.navigate('SignIn')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  memberCard: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  texts: { flex: 1 },
  guestCard: { gap: spacing.lg, padding: spacing.lg },
  guestTexts: { gap: spacing.xs },
});
