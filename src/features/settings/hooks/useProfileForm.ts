import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { useDiscardConfirmation } from '@/components/ui';
import { RequestError } from '@/core/network';
import { countCodePoints } from '@/core/text';
import { describeError, describeErrorCode } from '@/i18n';
import { useAdapters } from '@/platform';
import { meQuery, updateMe, type Me } from '@/services/me';

export const MAX_DISPLAY_NAME_LENGTH = 50;

const profileSchema = z.object({
  displayName: z.string().check(
    z.trim(),
    z.minLength(1, { error: () => describeErrorCode('blank') }),
    z.refine((name) => countCodePoints(name) <= MAX_DISPLAY_NAME_LENGTH, {
      error: () => describeErrorCode('max_length'),
    }),
  ),
});

type ProfileValues = z.infer<typeof profileSchema>;

interface ProfileForm {
  control: Control<ProfileValues>;
  isDirty: boolean;
  isSubmitting: boolean;
  submit: () => void;
}

export function useProfileForm(viewer: Me): ProfileForm {
  const { t } = useTranslation('settings');
  const { toast } = useAdapters();
  const queryClient = useQueryClient();
  const { control, formState, handleSubmit, reset, setError } = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: { displayName: viewer.displayName },
  });
  const { isDirty, isSubmitting } = formState;
  useDiscardConfirmation(isDirty);

  const saveProfile = async (values: ProfileValues) => {
    try {
      queryClient.setQueryData(meQuery.queryKey, await updateMe(values));
    } catch (error) {
      const fieldCode = error instanceof RequestError ? error.fields.displayName?.[0] : undefined;
      const message = fieldCode ? describeErrorCode(fieldCode) : describeError(error);
      setError('displayName', { message });
      return;
    }
    reset(values);
    toast.show({ tone: 'success', title: t('profile.saved') });
    // Cached posts, threads and member lists hold the earlier name.
    void queryClient.invalidateQueries();
  };

  return { control, isDirty, isSubmitting, submit: () => void handleSubmit(saveProfile)() };
}
