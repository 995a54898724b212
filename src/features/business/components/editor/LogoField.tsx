import { useEffect, useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { AppText, PhotoSourceSheet, Touchable } from '@/components/ui';
import { spacing } from '@/core/theme';
import { useAdapters, type LocalPhoto } from '@/platform';

import type { BusinessFormValues } from '../../businessForm';
import { BusinessLogo } from '../BusinessLogo';

interface LogoFieldProps {
  control: Control<BusinessFormValues>;
  storedLogoUrl: string | null;
}

export function LogoField({ control, storedLogoUrl }: LogoFieldProps) {
  const { t } = useTranslation('business');
  const { photoPicker } = useAdapters();
  const { value, onChange } = useController({ control, name: 'logoChange' }).field;
  const [pickedPhoto, setPickedPhoto] = useState<LocalPhoto>();
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  useEffect(() => {
    if (!pickedPhoto) return undefined;
    return () => void photoPicker.removePhoto(pickedPhoto);
  }, [photoPicker, pickedPhoto]);

  const logoUrl = value === 'remove' ? null : storedLogoUrl;
  const localUri = value === 'remove' ? undefined : value?.uri;
  const hasLogo = !!(localUri ?? logoUrl);
  return (
    <>
      <Touchable
        onPress={() => {
          Keyboard.dismiss();
          setIsMenuVisible(true);
        }}
        style={styles.button}
      >
        <BusinessLogo logoUrl={logoUrl} localUri={localUri} />
        <AppText variant="bodyStrong" color="accent">
          {t(hasLogo ? 'editor.changeLogo' : 'editor.addLogo')}
        </AppText>
      </Touchable>
      <PhotoSourceSheet
        visible={isMenuVisible}
        title={t('editor.logo')}
        onPick={([photo]) => {
          setPickedPhoto(photo);
          onChange(photo ?? null);
        }}
        onRemove={hasLogo ? () => onChange(storedLogoUrl ? 'remove' : null) : undefined}
        onClose={() => setIsMenuVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center', alignItems: 'center', gap: spacing.xs },
});
