import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { AppText, Card, Icon, Touchable } from '@/components/ui';
import { iconSizes, spacing } from '@/core/theme';
import type { Circle } from '@/services/circles';

import { summarizeCircle } from '../circleText';
import { AdminBadge } from './AdminBadge';
import { CircleEmblem } from './CircleEmblem';

export function CircleCard({ circle }: { circle: Circle }) {
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('CircleDetail', { circleId: circle.id })}>
      <Card style={styles.card}>
        <CircleEmblem name={circle.name} />
        <View style={styles.texts}>
          <AppText variant="header" numberOfLines={2}>
            {circle.name}
          </AppText>
          <View style={styles.details}>
            <AppText variant="meta" color="textMuted">
              {summarizeCircle(circle)}
            </AppText>
            {circle.isAdmin && <AdminBadge />}
          </View>
        </View>
        <Icon icon={ChevronRight} size={iconSizes.medium} color="textMuted" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
