import { useQuery } from '@tanstack/react-query';
import Earth from 'lucide-react-native/icons/earth';
import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FieldError, ListRow, Overlay, RowGroup } from '@/components/ui';
import { spacing } from '@/core/theme';
import { regionsQuery } from '@/services/businesses';

import type { BusinessFormValues } from '../../businessForm';
import { describeRegion, type RegionChoice } from '../../regions';
import { RegionPicker } from './RegionPicker';

interface RegionFieldProps {
  control: Control<BusinessFormValues>;
  deviceRegion: RegionChoice;
}

export function RegionField({ control, deviceRegion }: RegionFieldProps) {
  const { t } = useTranslation('business');
  const { data: regions } = useQuery(regionsQuery);
  const { field, fieldState } = useController({ control, name: 'region' });
  const [isPicking, setIsPicking] = useState(false);
  const choice = field.value ?? deviceRegion;
  const country = regions?.find((region) => region.countryCode === choice.countryCode);
  const closePicker = () => setIsPicking(false);
  return (
    <View style={styles.field}>
      <RowGroup>
        <ListRow
          icon={Earth}
          label={country?.countryName ?? choice.countryCode}
          description={country ? describeRegion({ ...country, ...choice }) : choice.timeZone}
          onPress={() => setIsPicking(true)}
        />
      </RowGroup>
      <FieldError message={fieldState.error?.message} />
      {isPicking && (
        <Overlay label={t('editor.region')} onRequestClose={closePicker}>
          <RegionPicker
            onSelect={({ countryCode, timeZone }) => {
              closePicker();
              field.onChange({ countryCode, timeZone });
            }}
            onClose={closePicker}
          />
        </Overlay>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.sm } });
