import type { PropsWithChildren } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ALERT_TYPE, AlertNotificationRoot, Toast } from 'react-native-alert-notification';

import { useAppTheme } from '@/core/theme';

import type { ToastAdapter, ToastMessage } from '../adapters';

const ALERT_TYPES: Record<ToastMessage['tone'], ALERT_TYPE> = {
  success: ALERT_TYPE.SUCCESS,
  warning: ALERT_TYPE.WARNING,
  error: ALERT_TYPE.DANGER,
};

function NativeToastHost({ children }: PropsWithChildren) {
  const { colors } = useAppTheme();

  const toastColors = {
    card: colors.control,
    label: colors.text,
    overlay: colors.scrim,
    success: colors.success,
    danger: colors.danger,
    warning: colors.warning,
    info: colors.accent,
  };
  return (
    <AlertNotificationRoot colors={[toastColors, toastColors]}>
      <>{children}</>
    </AlertNotificationRoot>
  );
}

export const nativeToast: ToastAdapter = {
  show({ tone, title, message }) {
    Toast.show({ type: ALERT_TYPES[tone], title, textBody: message });
    AccessibilityInfo.announceForAccessibility(message ? `${title}. ${message}` : title);
  },
  Host: NativeToastHost,
};
