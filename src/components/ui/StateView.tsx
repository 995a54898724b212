import type { LucideIcon } from 'lucide-react-native';
import { ScrollView, View } from 'react-native';

import { createThemedStyles, radii, spacing } from '@/core/theme';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

interface StateAction {
  label: string;
  onPress: () => void;
}

interface StateViewProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: StateAction;
  secondaryAction?: StateAction;
}

/** An empty, failed, locked or denied state, with the next step as a button. */
export function StateView({ icon, title, message, action, secondaryAction }: StateViewProps) {
  const styles = useStyles();
  return (
    <ScrollView contentContainerStyle={styles.container} alwaysBounceVertical={false}>
      <View style={styles.iconDisc}>
        <Icon icon={icon} size={32} color="accent" />
      </View>
      <AppText variant="title" role="heading" centered>
        {title}
      </AppText>
      <AppText color="textMuted" centered style={styles.message}>
        {message}
      </AppText>
      <View style={styles.actions}>
        {action && <Button {...action} />}
        {secondaryAction && <Button {...secondaryAction} variant="ghost" compact />}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  iconDisc: {
    padding: spacing.xl - spacing.xs,
    marginBottom: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.accentSurface,
  },
  message: { maxWidth: 300 },
  actions: { minWidth: 200, gap: spacing.xs, marginTop: spacing.lg },
}));
