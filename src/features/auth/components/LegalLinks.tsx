import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Touchable } from '@/components/ui';
import { MIN_TARGET_SIZE, spacing } from '@/core/theme';

import { useOpenOperatorLink } from '../hooks/useOpenOperatorLink';

export function LegalLinks() {
  const { t } = useTranslation('auth');
  const openOperatorLink = useOpenOperatorLink();
  return (
    <View>
      <AppText variant="caption" color="textMuted" centered>
        {t('signIn.agreement')}
      </AppText>
      <View style={styles.links}>
        {(['terms', 'privacy'] as const).map((link) => (
          <Touchable
            key={link}
            role="link"
            onPress={() => openOperatorLink(link)}
            style={styles.link}
          >
            <AppText variant="metaStrong" color="textMuted" style={styles.label}>
              {t(`links.${link}`)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: spacing.md },
  label: { textDecorationLine: 'underline' },
});
