import { useNavigation } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Touchable, UserAvatar } from '@/components/ui';
import { createThemedStyles, MIN_TARGET_SIZE, radii } from '@/core/theme';

import { useViewer } from '../hooks/useViewer';

const AVATAR_SIZE = 38;

/** The avatar on every tab, which opens Settings. */
export function AccountButton() {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const navigation = useNavigation();
  const viewer = useViewer();
  return (
    <Touchable
      aria-label={t('openSettings')}
      onPress={() => navigation.navigate('Settings')}
      style={styles.button}
    >
      {viewer ? (
        <UserAvatar user={viewer} size={AVATAR_SIZE} />
      ) : (
        <View style={styles.guestDisc}>
          <Icon icon={UserRound} color="textMuted" />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  guestDisc: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.control,
  },
}));
