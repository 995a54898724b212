import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Button, Icon, requestConfirmation, ScreenBody } from '@/components/ui';
import { createThemedStyles, radii, spacing } from '@/core/theme';

import type { Composer } from '../hooks/useComposer';
import type { SubmittedDraft } from '../postSubmission';
import { DraftPhotoImage } from './DraftPhotoImage';
import { SubmitFooter } from './SubmitFooter';

const PHOTO_SIZE = 56;

interface InterruptedPublicationProps {
  composer: Composer;
  draft: SubmittedDraft;
}

/** Replaces the form once the server may hold the post: a retry would ignore any later edit. */
export function InterruptedPublication({ composer, draft }: InterruptedPublicationProps) {
  const { t } = useTranslation(['compose', 'common']);
  const styles = useStyles();
  const { publisher } = composer;
  const { postId, uploadedPhotoIds } = draft.submission;
  const pendingPhotos = draft.values.photos.filter(({ id }) => !uploadedPhotoIds.includes(id));

  const abandonPublication = async () => {
    if (!postId) return composer.confirmDiscard(t('interrupted.discardMessage'));
    const isConfirmed = await requestConfirmation({
      title: t('interrupted.skipTitle'),
      message: t('interrupted.skipMessage'),
      confirmLabel: t('interrupted.skipConfirm'),
    });
    if (isConfirmed) await publisher.finishWithoutPhotos(postId);
  };

  const footer = (
    <>
      <SubmitFooter
        label={t('common:retry')}
        offlineMessage={t('offline')}
        error={publisher.error}
        progress={publisher.progress}
        isBusy={publisher.isPublishing}
        onSubmit={() => publisher.publish(draft)}
      />
      <Button
        compact
        variant="ghost"
        label={t(postId ? 'interrupted.skipPhotos' : 'draft.discard')}
        disabled={publisher.isPublishing}
        onPress={() => void abandonPublication()}
      />
    </>
  );

  return (
    <ScreenBody footer={footer}>
      <View style={styles.summary}>
        <View style={styles.iconDisc}>
          <Icon icon={CloudUpload} size={32} color="accent" />
        </View>
        <AppText variant="title" role="heading" centered>
          {postId
            ? t('interrupted.photosTitle', { count: pendingPhotos.length })
            : t('interrupted.unconfirmedTitle')}
        </AppText>
        <AppText color="textMuted" centered>
          {t(postId ? 'interrupted.photosMessage' : 'interrupted.unconfirmedMessage')}
        </AppText>
      </View>
      <View style={styles.card}>
        <AppText variant="bodyMedium" selectable>
          {draft.values.text}
        </AppText>
        {pendingPhotos.length > 0 && (
          <View style={styles.photos}>
            {pendingPhotos.map((photo) => (
              <DraftPhotoImage key={photo.id} photo={photo} style={styles.photo} />
            ))}
          </View>
        )}
      </View>
    </ScreenBody>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  summary: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.xl },
  iconDisc: {
    padding: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.accentSurface,
  },
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceMuted,
  },
  photos: { flexDirection: 'row', gap: spacing.sm },
  photo: { width: PHOTO_SIZE, height: PHOTO_SIZE, borderRadius: radii.field },
}));
