import { StackActions, useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Button, FormTextField, Notice, RowGroup } from '@/components/ui';
import { useIsOnline } from '@/core/network';
import { useAdapters } from '@/platform';

import { MAX_DIFFERENTIATOR_CODE_POINTS } from '../../businessForm';
import { useBusinessForm } from '../../hooks/useBusinessForm';
import { useOwnBusiness } from '../../hooks/useOwnBusiness';
import { HiddenBusinessNotice } from '../HiddenBusinessNotice';
import { ProLock } from '../ProLock';
import { ContactFields } from './ContactFields';
import { FieldAnchor, FormBody } from './FormBody';
import { HoursField } from './HoursField';
import { LogoField } from './LogoField';
import { PointField } from './PointField';
import { RegionField } from './RegionField';

export function BusinessForm() {
  const { t } = useTranslation(['business', 'common']);
  const navigation = useNavigation();
  const { toast } = useAdapters();
  const isOnline = useIsOnline();
  const { business, isPro } = useOwnBusiness();
  const [isActivating] = useState(business === null);

  const { form, deviceRegion, submit } = useBusinessForm(business, ({ id: businessId }) => {
    toast.show({ tone: 'success', title: t(isActivating ? 'editor.created' : 'editor.saved') });
    const previousRoute = navigation.getState()?.routes.at(-2);
    if (isActivating && previousRoute?.name === 'Settings') {
      navigation.dispatch(StackActions.replace('BusinessCard', { businessId }));
    } else {
      navigation.goBack();
    }
  });
  const { control, formState } = form;
  const saveError = formState.errors.root?.message;

  const fillEmptyAddress = (placeName: string) => {
    if (form.getValues('address').trim()) return;
    form.setValue('address', placeName, { shouldDirty: true, shouldValidate: true });
  };

  return (
    <FormBody
      errors={formState.errors}
      submitCount={formState.submitCount}
      footer={
        <>
          {!isOnline && <Notice icon={WifiOff} message={t('editor.offline')} />}
          {isOnline && !!saveError && (
            <Notice icon={CircleAlert} tone="danger" message={saveError} />
          )}
          <Button
            label={t(business ? 'common:save' : 'editor.create')}
            disabled={!isOnline}
            loading={formState.isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      {business?.isHidden && <HiddenBusinessNotice />}
      <LogoField control={control} storedLogoUrl={business?.logoUrl ?? null} />
      {isActivating && (
        <AppText color="textMuted" centered>
          {t('editor.intro')}
        </AppText>
      )}
      <FieldAnchor name="name">
        <FormTextField
          control={control}
          name="name"
          label={t('editor.name')}
          autoCapitalize="words"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('address')}
        />
      </FieldAnchor>
      <FieldAnchor name="address">
        <FormTextField
          control={control}
          name="address"
          label={t('editor.address')}
          placeholder={t('editor.addressPlaceholder')}
          autoCapitalize="words"
          autoComplete="street-address"
        />
      </FieldAnchor>
      <FieldAnchor name="point">
        <PointField control={control} onPlaceName={fillEmptyAddress} />
      </FieldAnchor>
      <FieldAnchor name="region">
        <RegionField control={control} deviceRegion={deviceRegion} />
      </FieldAnchor>
      <FieldAnchor name="hours">
        <HoursField control={control} />
      </FieldAnchor>
      <ContactFields control={control} />
      {isPro && (
        <FieldAnchor name="differentiator">
          <FormTextField
            control={control}
            name="differentiator"
            label={t('features.differentiator.label')}
            placeholder={t('editor.differentiatorPlaceholder')}
            hint={t('editor.differentiatorHint')}
            maxCodePoints={MAX_DIFFERENTIATOR_CODE_POINTS}
            multiline
          />
        </FieldAnchor>
      )}
      {business && !isPro && (
        <RowGroup>
          <ProLock feature="differentiator" />
        </RowGroup>
      )}
    </FormBody>
  );
}
