import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Flag from 'lucide-react-native/icons/flag';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import Store from 'lucide-react-native/icons/store';
import Users from 'lucide-react-native/icons/users';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Button,
  ListRow,
  Notice,
  RowGroup,
  Screen,
  ScreenBody,
  ScreenHeader,
} from '@/components/ui';
import { useIsOnline } from '@/core/network';
import { spacing } from '@/core/theme';
import { describeError } from '@/i18n';

import { ViewerGate } from '../components/ViewerGate';
import { useAccountDeletion } from '../hooks/useAccountDeletion';

const CONSEQUENCES = [
  { key: 'content', icon: MessageCircleOff },
  { key: 'business', icon: Store },
  { key: 'circles', icon: Users },
  { key: 'reports', icon: Flag },
] as const;

function DeletionFooter() {
  const { t } = useTranslation('settings');
  const isOnline = useIsOnline();
  const { confirmAndDelete, isDeleting, error } = useAccountDeletion();
  return (
    <>
      {!isOnline && <Notice icon={WifiOff} message={t('deletion.offline')} />}
      {isOnline && error && (
        <Notice icon={CircleAlert} tone="danger" message={describeError(error)} />
      )}
      <Button
        label={t('deletion.action')}
        variant="danger"
        disabled={!isOnline}
        loading={isDeleting}
        onPress={confirmAndDelete}
      />
    </>
  );
}

export function DeleteAccountScreen() {
  const { t } = useTranslation('settings');
  return (
    <Screen>
      <ScreenHeader title={t('deletion.title')} />
      <ViewerGate>
        {({ email }) => (
          <ScreenBody footer={<DeletionFooter />}>
            <View style={styles.introduction}>
              <AppText variant="title" role="heading">
                {t('deletion.heading')}
              </AppText>
              <AppText color="textMuted">{t('deletion.intro', { email })}</AppText>
            </View>
            <RowGroup>
              {CONSEQUENCES.map(({ key, icon }) => (
                <ListRow
                  key={key}
                  icon={icon}
                  label={t(`deletion.${key}`)}
                  description={t(`deletion.${key}Hint`)}
                />
              ))}
            </RowGroup>
          </ScreenBody>
        )}
      </ViewerGate>
    </Screen>
  );
}

const styles = StyleSheet.create({ introduction: { gap: spacing.xs } });
