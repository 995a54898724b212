import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { useAdapters, type LocalPhoto, type PhotoSource } from '@/platform';

import { ActionSheet } from './ActionSheet';
import { requestConfirmation } from './confirmation';
import { useOpenSystemSettings } from './useOpenSystemSettings';

interface PhotoSourceSheetProps {
  visible: boolean;
  title: string;
  maxCount?: number;
  /** The caller deletes each file with `photoPicker.removePhoto`. */
  onPick: (photos: LocalPhoto[]) => void;
  /** True from opening the picker until its photos are compressed. */
  onBusyChange?: (isBusy: boolean) => void;
  /** Adds a Remove action. */
  onRemove?: () => void;
  onClose: () => void;
}

/** Offers the camera and the library, and explains a denied permission or an unreadable file. */
export function PhotoSourceSheet({
  maxCount = 1,
  onPick,
  onBusyChange,
  onRemove,
  ...sheetProps
}: PhotoSourceSheetProps) {
  const { t } = useTranslation();
  const { photoPicker, toast } = useAdapters();
  const openSystemSettings = useOpenSystemSettings();

  const explainDenial = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('photoSource.deniedTitle'),
      message: t('photoSource.deniedMessage'),
      confirmLabel: t('openSettings'),
      destructive: false,
    });
    if (isConfirmed) await openSystemSettings();
  };

  const pickPhotos = async (source: PhotoSource) => {
    onBusyChange?.(true);
    const result = await photoPicker.pickPhotos({ source, maxCount }).catch(() => null);
    onBusyChange?.(false);
    if (!result) toast.show({ tone: 'error', title: t('errors.invalid_image') });
    else if (result.status === 'denied') await explainDenial();
    else if (result.status === 'picked') onPick(result.photos);
  };

  return (
    <ActionSheet
      {...sheetProps}
      actions={[
        { label: t('photoSource.camera'), icon: Camera, onPress: () => pickPhotos('camera') },
        { label: t('photoSource.library'), icon: Images, onPress: () => pickPhotos('library') },
        !!onRemove && {
          label: t('photoSource.remove'),
          icon: Trash,
          destructive: true,
          onPress: onRemove,
        },
      ]}
    />
  );
}
