import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListRow, RowGroup, Sheet, TextField } from '@/components/ui';
import { radii } from '@/core/theme';
import type { DraftPhoto } from '@/services/drafts';

import { MAX_ALT_TEXT_CODE_POINTS } from '../postLimits';
import { DraftPhotoImage } from './DraftPhotoImage';

const PREVIEW_HEIGHT = 160;

interface PhotoOptionsSheetProps {
  title: string;
  photo: DraftPhoto;
  isCover: boolean;
  onAltTextChange: (altText: string) => void;
  onMakeCover: () => void;
  onRemove: () => void;
  onClose: () => void;
}

/** Holds its own value, because props reach a sheet's content one render late. */
function AltTextField({ photo, onAltTextChange }: PhotoOptionsSheetProps) {
  const { t } = useTranslation('compose');
  const [altText, setAltText] = useState(photo.altText);
  return (
    <TextField
      label={t('photos.altText')}
      hint={t('photos.altTextHint')}
      maxCodePoints={MAX_ALT_TEXT_CODE_POINTS}
      returnKeyType="done"
      value={altText}
      onChangeText={(text) => {
        setAltText(text);
        onAltTextChange(text);
      }}
    />
  );
}

export function PhotoOptionsSheet(props: PhotoOptionsSheetProps) {
  const { t } = useTranslation('compose');
  const closeAfter = (action: () => void) => () => {
    action();
    props.onClose();
  };
  return (
    <Sheet visible title={props.title} onClose={props.onClose}>
      <DraftPhotoImage photo={props.photo} style={styles.preview} />
      <AltTextField {...props} />
      <RowGroup muted>
        {!props.isCover && (
          <ListRow
            icon={Star}
            label={t('photos.makeCover')}
            trailing={null}
            onPress={closeAfter(props.onMakeCover)}
          />
        )}
        <ListRow
          destructive
          icon={Trash}
          label={t('photos.remove')}
          trailing={null}
          onPress={closeAfter(props.onRemove)}
        />
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({ preview: { height: PREVIEW_HEIGHT, borderRadius: radii.card } });
