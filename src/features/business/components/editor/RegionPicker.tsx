import { FlashList } from '@shopify/flash-list';
import { useQuery } from '@tanstack/react-query';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, ListRow, QueryFallback, Screen, ScreenHeader, TextField } from '@/components/ui';
import { spacing } from '@/core/theme';
import { regionsQuery, type BusinessRegion } from '@/services/businesses';

import { describeRegion, searchRegions } from '../../regions';

interface RegionPickerProps {
  onSelect: (region: BusinessRegion) => void;
  onClose: () => void;
}

export function RegionPicker({ onSelect, onClose }: RegionPickerProps) {
  const { t } = useTranslation('business');
  const insets = useSafeAreaInsets();
  const query = useQuery(regionsQuery);
  const [searchText, setSearchText] = useState('');
  return (
    <Screen background="surface">
      <ScreenHeader title={t('editor.region')} dismissIcon="close" onDismiss={onClose} />
      <View style={styles.gutters}>
        <TextField
          label={t('editor.regionSearch')}
          placeholder={t('editor.regionSearch')}
          hideLabel
          icon={Search}
          autoFocus
          autoCorrect={false}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <KeyboardAvoidingView behavior="padding" style={styles.results}>
        {query.data ? (
          <FlashList
            data={searchRegions(query.data, searchText)}
            keyExtractor={(region) => region.timeZone}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{ paddingBottom: insets.bottom }}
            renderItem={({ item: region }) => (
              <ListRow
                label={region.countryName}
                description={describeRegion(region)}
                trailing={null}
                onPress={() => onSelect(region)}
              />
            )}
            ListEmptyComponent={
              <AppText color="textMuted" style={styles.gutters}>
                {t('editor.regionEmpty')}
              </AppText>
            }
          />
        ) : (
          <QueryFallback query={query} />
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  gutters: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  results: { flex: 1 },
});
