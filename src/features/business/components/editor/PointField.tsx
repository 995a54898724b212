import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldError, ListRow, RowGroup } from '@/components/ui';
import { spacing, useAppTheme } from '@/core/theme';
import { PointPickerModal } from '@/features/location';
import { MapPreview } from '@/platform';

import type { BusinessFormValues } from '../../businessForm';

interface PointFieldProps {
  control: Control<BusinessFormValues>;
  /** Called when the pin stands on a search result. */
  onPlaceName: (name: string) => void;
}

export function PointField({ control, onPlaceName }: PointFieldProps) {
  const { t } = useTranslation('business');
  const { colors } = useAppTheme();
  const { field, fieldState } = useController({ control, name: 'point' });
  const [isPicking, setIsPicking] = useState(false);
  return (
    <View style={styles.field}>
      {field.value && (
        <MapPreview
          point={field.value}
          color={colors.business}
          accessibilityLabel={t('editor.pointMap')}
          style={styles.map}
        />
      )}
      <RowGroup>
        <ListRow
          icon={MapPin}
          label={t(field.value ? 'editor.movePoint' : 'editor.setPoint')}
          description={t('editor.pointDescription')}
          onPress={() => setIsPicking(true)}
        />
      </RowGroup>
      <FieldError message={fieldState.error?.message} />
      <PointPickerModal
        visible={isPicking}
        title={t('editor.pointTitle')}
        initialPoint={field.value}
        onConfirm={(point, placeName) => {
          setIsPicking(false);
          field.onChange(point);
          if (placeName) onPlaceName(placeName);
        }}
        onClose={() => setIsPicking(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm }, map: { height: 120 } });
