import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useDiscardConfirmation } from '@/components/ui';
import { RequestError } from '@/core/network';
import { describeError, describeErrorCode } from '@/i18n';
import { useAdapters } from '@/platform';
import { regionsQuery, type Business } from '@/services/businesses';

import {
  businessFormSchema,
  getFormField,
  toFormValues,
  toRequestValues,
  type BusinessFormValues,
} from '../businessForm';
import { getDeviceRegion, type RegionChoice } from '../regions';
import { saveLogo, saveProfile } from '../saveBusiness';

interface BusinessForm {
  form: UseFormReturn<BusinessFormValues>;
  deviceRegion: RegionChoice;
  submit: () => void;
}

export function useBusinessForm(
  business: Business | null,
  onSaved: (business: Business) => void,
): BusinessForm {
  const { t } = useTranslation('business');
  const { photoPicker } = useAdapters();
  const { data: regions = [] } = useQuery(regionsQuery);
  const deviceRegion = getDeviceRegion(regions);
  const form = useForm({
    resolver: zodResolver(businessFormSchema),
    defaultValues: toFormValues(business),
    // FormBody scrolls to the first error instead, which also works for the point and the hours.
    shouldFocusError: false,
  });
  const { isDirty, isSubmitSuccessful } = form.formState;

  useDiscardConfirmation(isDirty && !isSubmitSuccessful);

  // The form can open on cached data, which a refetch then replaces.
  const adoptBusiness = useEffectEvent((latestBusiness: Business) => {
    if (!isDirty) form.reset(toFormValues(latestBusiness), { keepIsSubmitSuccessful: true });
  });
  useEffect(() => {
    if (business) adoptBusiness(business);
  }, [business]);

  // An effect, because leaving is only allowed once the discard confirmation has re-rendered.
  const reportSaved = useEffectEvent(() => business && onSaved(business));
  const isSaved = isSubmitSuccessful && business !== null;
  useEffect(() => {
    if (isSaved) reportSaved();
  }, [isSaved]);

  const showSaveError = (error: unknown) => {
    const fieldErrors = error instanceof RequestError ? Object.entries(error.fields) : [];
    for (const [path, [code = 'invalid']] of fieldErrors) {
      const field = getFormField(path);
      if (field) form.setError(field, { message: describeErrorCode(code) });
    }
    form.setError('root', { message: describeError(error) });
  };

  const saveBusiness = async (values: BusinessFormValues) => {
    const savedBusiness = await saveProfile(business, toRequestValues(values, deviceRegion)).catch(
      showSaveError,
    );
    if (!savedBusiness) return;
    await saveLogo(savedBusiness, values.logoChange, photoPicker).catch((error: unknown) =>
      form.setError('root', { message: t('editor.logoFailed', { reason: describeError(error) }) }),
    );
  };

  const showValidationError = () =>
    form.setError('root', { message: describeErrorCode('validation_failed') });

  return {
    form,
    deviceRegion,
    submit: () => {
      Keyboard.dismiss();
      void form.handleSubmit(saveBusiness, showValidationError)();
    },
  };
}
