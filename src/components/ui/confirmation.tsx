import { useTranslation } from 'react-i18next';
import { create } from 'zustand';

import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Defaults to true. */
  destructive?: boolean;
}

interface PendingConfirmation extends ConfirmationOptions {
  resolve: (isConfirmed: boolean) => void;
}

const usePendingConfirmation = create<PendingConfirmation | null>(() => null);

/** Asks the user in a sheet, and resolves to whether they confirmed. */
export function requestConfirmation(options: ConfirmationOptions): Promise<boolean> {
  usePendingConfirmation.getState()?.resolve(false);
  return new Promise((resolve) => usePendingConfirmation.setState({ ...options, resolve }, true));
}

/** Shows the pending confirmation. Mounted once, at the app's root. */
export function ConfirmationHost() {
  const { t } = useTranslation();
  const confirmation = usePendingConfirmation();
  if (!confirmation) return null;

  const settle = (isConfirmed: boolean) => {
    usePendingConfirmation.setState(null, true);
    confirmation.resolve(isConfirmed);
  };
  return (
    <Sheet visible title={confirmation.title} onClose={() => settle(false)}>
      <AppText color="textMuted">{confirmation.message}</AppText>
      <Button
        label={confirmation.confirmLabel}
        variant={confirmation.destructive === false ? 'primary' : 'danger'}
        onPress={() => settle(true)}
      />
      <Button
        label={confirmation.cancelLabel ?? t('cancel')}
        variant="secondary"
        onPress={() => settle(false)}
      />
    </Sheet>
  );
}
