import MessageCircle from 'lucide-react-native/icons/message-circle';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, getDirectionsUrl, useOpenUrl } from '@/components/ui';
import { spacing } from '@/core/theme';
import type { Business } from '@/services/businesses';

export function ContactButtons({ business }: { business: Business }) {
  const { t } = useTranslation('business');
  const openUrl = useOpenUrl();
  const { whatsapp, phone } = business;
  const actions = [
    !!whatsapp && {
      label: t('card.message'),
      accessibilityLabel: t('card.messageLabel'),
      icon: MessageCircle,
      url: `https://wa.me/${whatsapp.replace('+', '')}`,
    },
    !!phone && { label: t('card.call'), icon: Phone, url: `tel:${phone}` },
    { label: t('card.directions'), icon: Navigation, url: getDirectionsUrl(business) },
  ].filter((action) => action !== false);

  return (
    <View style={styles.row}>
      {actions.map(({ url, ...buttonProps }, index) => (
        <Button
          key={url}
          {...buttonProps}
          variant={index === 0 ? 'business' : 'secondary'}
          compact
          onPress={() => openUrl(url)}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm + spacing.xxs },
});
