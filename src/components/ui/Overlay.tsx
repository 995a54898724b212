import { Portal } from '@gorhom/portal';
import { useEffect, useEffectEvent, useId, type ReactNode } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

interface OverlayProps {
  label: string;
  /** Called by Android's back button and by VoiceOver's escape gesture. */
  onRequestClose: () => void;
  children: ReactNode;
}

const useOverlayStack = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Two modal siblings would hide each other from a screen reader, so only the top one is modal. */
function useIsCovered(): boolean {
  const id = useId();
  useEffect(() => {
    useOverlayStack.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () =>
      useOverlayStack.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  return useOverlayStack(({ ids }) => ids.slice(0, -1).includes(id));
}

/**
 * Covers the window, above every screen, while mounted. Unlike the native Modal, it can open over
 * another overlay on iOS, and it leaves toasts visible.
 */
export function Overlay({ label, onRequestClose, children }: OverlayProps) {
  const isCovered = useIsCovered();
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
        collapsable={false}
        aria-modal={!isCovered}
        // View does not pass aria-modal on to iOS.
        accessibilityViewIsModal={!isCovered}
        aria-hidden={isCovered}
        aria-label={label}
        onAccessibilityEscape={onRequestClose}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </Portal>
  );
}

/** Wraps the screens. Android has no modal views, so this hides them from TalkBack under an Overlay. */
export function OverlayBackground({ children }: { children: ReactNode }) {
  const isCovered = useOverlayStack(({ ids }) => ids.length > 0);
  return (
    <View
      collapsable={false}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.background}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ background: { flex: 1 } });
