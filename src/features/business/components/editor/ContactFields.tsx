import AtSign from 'lucide-react-native/icons/at-sign';
import Globe from 'lucide-react-native/icons/globe';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui';

import { SOCIAL_NETWORKS, type BusinessFormValues } from '../../businessForm';
import { FieldAnchor } from './FormBody';

const PHONE_INPUT = { keyboardType: 'phone-pad', autoComplete: 'tel' } as const;
const LINK_INPUT = { keyboardType: 'url', autoCapitalize: 'none', autoCorrect: false } as const;

export function ContactFields({ control }: { control: Control<BusinessFormValues> }) {
  const { t } = useTranslation('business');
  return (
    <>
      <FieldAnchor name="whatsapp">
        <FormTextField
          control={control}
          name="whatsapp"
          label={t('editor.whatsapp')}
          placeholder={t('editor.whatsappPlaceholder')}
          icon={MessageCircle}
          {...PHONE_INPUT}
        />
      </FieldAnchor>
      <FieldAnchor name="phone">
        <FormTextField
          control={control}
          name="phone"
          label={t('editor.phone')}
          placeholder={t('editor.phonePlaceholder')}
          icon={Phone}
          {...PHONE_INPUT}
        />
      </FieldAnchor>
      <FieldAnchor name="website">
        <FormTextField
          control={control}
          name="website"
          label={t('editor.website')}
          placeholder={t('editor.websitePlaceholder')}
          icon={Globe}
          {...LINK_INPUT}
        />
      </FieldAnchor>
      {SOCIAL_NETWORKS.map((network) => (
        <FieldAnchor key={network} name={network}>
          <FormTextField
            control={control}
            name={network}
            label={t(`networks.${network}`)}
            placeholder={t('editor.socialPlaceholder')}
            icon={AtSign}
            {...LINK_INPUT}
          />
        </FieldAnchor>
      ))}
    </>
  );
}
