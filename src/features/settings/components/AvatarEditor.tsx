import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText, Notice, PhotoSourceSheet, Touchable, UserAvatar } from '@/components/ui';
import { createThemedStyles, radii, spacing, useAppTheme } from '@/core/theme';
import { describeError } from '@/i18n';
import type { Me } from '@/services/me';

import { useAvatarMutation } from '../hooks/useAvatarMutation';

const AVATAR_SIZE = 104;

export function AvatarEditor({ viewer }: { viewer: Me }) {
  const { t } = useTranslation(['settings', 'common']);
  const styles = useStyles();
  const { colors } = useAppTheme();
  const {
    mutate: saveAvatar,
    variables: lastPhoto = null,
    isPending: isSaving,
    error,
  } = useAvatarMutation();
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
      {error && (
        <Notice
          icon={CircleAlert}
          tone="danger"
          message={describeError(error)}
          action={{ label: t('common:retry'), onPress: () => saveAvatar(lastPhoto) }}
        />
      )}
      <PhotoSourceSheet
        visible={isMenuVisible}
        title={t('avatar.title')}
        onClose={() => setIsMenuVisible(false)}
        onPick={([photo]) => photo && saveAvatar(photo)}
        onRemove={viewer.avatarUrl ? () => saveAvatar(null) : undefined}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { alignSelf: 'center', alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
  scrim: { justifyContent: 'center', borderRadius: radii.full, backgroundColor: colors.scrim },
}));
