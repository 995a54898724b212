import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { requestConfirmation } from './confirmation';

/** While `hasChanges` is true, asks before a button, a swipe or Android's back leaves the screen. */
export function useDiscardConfirmation(hasChanges: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  usePreventRemove(hasChanges, async ({ data }) => {
    Keyboard.dismiss();
    const isConfirmed = await requestConfirmation({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
