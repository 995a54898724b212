import { Portal } from '@gorhom/portal';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';

interface OverlayProps {
  label: string;
  /** Called by Android's back button and by VoiceOver's escape gesture. */
  onRequestClose: () => void;
  children: ReactNode;
}

/**
 * Covers the window, above every screen, while mounted. Unlike the native Modal, it can open over
 * another overlay on iOS, and it leaves toasts visible.
 */
export function Overlay({ label, onRequestClose, children }: OverlayProps) {
  const handleBackPress = useEffectEvent(() => {
    onRequestClose();
    return true;
  });
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onRequestClose}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </Portal>
  );
}
