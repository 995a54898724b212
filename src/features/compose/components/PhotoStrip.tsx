import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard, StyleSheet, View } from 'react-native';

import { AppText, FieldError, Icon, PhotoSourceSheet, Touchable } from '@/components/ui';
import { createThemedStyles, radii, spacing, useAppTheme } from '@/core/theme';

import { getCoverPhoto } from '../draftValues';
import type { DraftForm } from '../hooks/useDraftForm';
import type { PhotoEditor } from '../hooks/usePhotoEditor';
import { MAX_PHOTO_COUNT } from '../postLimits';
import { DraftPhotoImage } from './DraftPhotoImage';
import { PhotoOptionsSheet } from './PhotoOptionsSheet';

const MAX_TILE_SIZE = 80;

export function PhotoStrip({ form, editor }: { form: DraftForm; editor: PhotoEditor }) {
  const { t } = useTranslation('compose');
  const styles = useStyles();
  const { colors } = useAppTheme();
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);

  const { photos } = form.values;
  const cover = getCoverPhoto(form.values);
  const openPhoto = photos.find(({ id }) => id === openPhotoId);
  const isFull = photos.length >= MAX_PHOTO_COUNT;

  return (
    <View style={styles.section}>
      <View style={styles.row}>
        {photos.map((photo, index) => (
          <Touchable
            key={photo.id}
            aria-label={t(photo === cover ? 'photos.coverTile' : 'photos.tile', {
              number: index + 1,
            })}
            onPress={() => {
              Keyboard.dismiss();
              setOpenPhotoId(photo.id);
            }}
            style={styles.tile}
          >
            <DraftPhotoImage photo={photo} style={StyleSheet.absoluteFill} />
            {photo === cover && (
              <View style={styles.coverBadge}>
                <AppText variant="captionStrong" color="onSolid" maxFontSizeMultiplier={1}>
                  {t('photos.cover')}
                </AppText>
              </View>
            )}
          </Touchable>
        ))}
        <Touchable
          aria-label={t('photos.add')}
          disabled={isFull || editor.isPicking}
          onPress={() => {
            Keyboard.dismiss();
            setIsChoosingSource(true);
          }}
          style={[styles.tile, styles.addTile, isFull && styles.disabledTile]}
        >
          {editor.isPicking ? (
            <ActivityIndicator color={colors.textMuted} aria-hidden />
          ) : (
            <Icon icon={ImagePlus} color="textMuted" />
          )}
          <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.2}>
            {photos.length === 0
              ? t('photos.add')
              : t('photos.count', { current: photos.length, max: MAX_PHOTO_COUNT })}
          </AppText>
        </Touchable>
      </View>
      {photos.length > 0 && (
        <AppText variant="meta" color="textMuted" aria-live="polite">
          {isFull ? t('photos.maximum', { max: MAX_PHOTO_COUNT }) : t('photos.hint')}
        </AppText>
      )}
      <FieldError message={form.getError('photos')} />
      <PhotoSourceSheet
        visible={isChoosingSource}
        title={t('photos.add')}
        maxCount={MAX_PHOTO_COUNT - photos.length}
        onPick={editor.addPhotos}
        onBusyChange={editor.setIsPicking}
        onClose={() => setIsChoosingSource(false)}
      />
      {openPhoto && (
        <PhotoOptionsSheet
          title={t('photos.tile', { number: photos.indexOf(openPhoto) + 1 })}
          photo={openPhoto}
          isCover={openPhoto === cover}
          onAltTextChange={(altText) => editor.setAltText(openPhoto.id, altText)}
          onMakeCover={() => form.update({ coverPhotoId: openPhoto.id })}
          onRemove={() => editor.removePhoto(openPhoto)}
          onClose={() => setOpenPhotoId(null)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  section: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  tile: {
    flexShrink: 1,
    width: MAX_TILE_SIZE,
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radii.field,
  },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textMuted,
  },
  disabledTile: { opacity: 0.45 },
  coverBadge: {
    position: 'absolute',
    start: spacing.xs,
    bottom: spacing.xs,
    paddingHorizontal: spacing.xs + spacing.xxs,
    borderRadius: radii.full,
    backgroundColor: colors.onBright,
  },
}));
