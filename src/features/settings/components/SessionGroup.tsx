import { StackActions, useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { ListRow, requestConfirmation, RowGroup, useErrorToast } from '@/components/ui';
import { signOut } from '@/features/auth';

export function SessionGroup() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const showError = useErrorToast();

  const confirmSignOut = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('signOut.title'),
      message: t('signOut.message'),
      confirmLabel: t('signOut.action'),
    });
    if (!isConfirmed) return;
    navigation.dispatch(StackActions.popToTop());
    await signOut().catch(showError);
  };

  return (
    <RowGroup>
      <ListRow icon={LogOut} label={t('signOut.action')} trailing={null} onPress={confirmSignOut} />
      <ListRow
        icon={Trash}
        label={t('deletion.title')}
        destructive
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </RowGroup>
  );
}
