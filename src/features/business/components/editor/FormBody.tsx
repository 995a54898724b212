import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import type { FormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { ScreenBody } from '@/components/ui';
import { spacing } from '@/core/theme';

import type { BusinessFormValues } from '../../businessForm';

type FieldName = keyof BusinessFormValues;

/** In mount order, which is the order on the screen. */
type Anchors = Map<FieldName, View | null>;

const AnchorsContext = createContext<Anchors | null>(null);

interface FormBodyProps extends Pick<FormState<BusinessFormValues>, 'errors' | 'submitCount'> {
  footer: ReactNode;
  children: ReactNode;
}

/** After each submission, scrolls to the first FieldAnchor whose field has an error. */
export function FormBody({ errors, submitCount, footer, children }: FormBodyProps) {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const [anchors] = useState<Anchors>(() => new Map());

  const scrollToFirstError = useEffectEvent(() => {
    const anchor = [...anchors].find(([name]) => errors[name])?.[1];
    if (!contentRef.current) return;
    anchor?.measureLayout(contentRef.current, (_x, y) => scrollRef.current?.scrollTo({ y }));
  });
  useEffect(() => scrollToFirstError(), [submitCount]);

  return (
    <ScreenBody scrollRef={scrollRef} footer={footer}>
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <AnchorsContext value={anchors}>{children}</AnchorsContext>
      </View>
    </ScreenBody>
  );
}

export function FieldAnchor({ name, children }: { name: FieldName; children: ReactNode }) {
  const anchors = use(AnchorsContext);
  return (
    <View ref={(view) => void anchors?.set(name, view)} collapsable={false}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg } });
