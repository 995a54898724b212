import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import {
  ActionSheet,
  AppText,
  Notice,
  Touchable,
  useOpenSystemSettings,
  UserAvatar,
} from '@/components/ui';
import { createThemedStyles, radii, spacing, useAppTheme } from '@/core/theme';
import { describeError } from '@/i18n';
import type { Me } from '@/services/me';

import { useAvatarEditor } from '../hooks/useAvatarEditor';

const AVATAR_SIZE = 104;

export function AvatarEditor({ viewer }: { viewer: Me }) {
  const { t } = useTranslation(['settings', 'common']);
  const styles = useStyles();
  const { colors } = useAppTheme();
  const openSystemSettings = useOpenSystemSettings();
  const { changeAvatar, retry, isSaving, isDenied, error } = useAvatarEditor();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  return (
    <>
      <Touchable
        aria-busy={isSaving}
        disabled={isSaving}
        onPress={() => setIsMenuVisible(true)}
        style={styles.button}
      >
        <View>
          <UserAvatar user={viewer} size={AVATAR_SIZE} />
          {isSaving && (
            <View style={[StyleSheet.absoluteFill, styles.scrim]}>
              <ActivityIndicator color={colors.onSolid} aria-label={t('avatar.saving')} />
            </View>
          )}
        </View>
        <AppText variant="bodyStrong" color="accent">
          {t(viewer.avatarUrl ? 'avatar.change' : 'avatar.add')}
        </AppText>
      </Touchable>
      {isDenied && (
        <Notice
          icon={CameraOff}
          tone="warning"
          message={t('avatar.denied')}
          action={{ label: t('common:openSettings'), onPress: openSystemSettings }}
        />
      )}
      {error && (
        <Notice
          icon={CircleAlert}
          tone="danger"
          message={describeError(error)}
          action={{ label: t('common:retry'), onPress: retry }}
        />
      )}
      <ActionSheet
        visible={isMenuVisible}
        title={t('avatar.title')}
        onClose={() => setIsMenuVisible(false)}
        actions={[
          { label: t('avatar.camera'), icon: Camera, onPress: () => changeAvatar('camera') },
          { label: t('avatar.library'), icon: Images, onPress: () => changeAvatar('library') },
          viewer.avatarUrl !== null && {
            label: t('avatar.remove'),
            icon: Trash,
            destructive: true,
            onPress: () => changeAvatar('remove'),
          },
        ]}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { alignSelf: 'center', alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
  scrim: { justifyContent: 'center', borderRadius: radii.full, backgroundColor: colors.scrim },
}));
