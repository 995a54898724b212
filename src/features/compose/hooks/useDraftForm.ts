import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';

import { RequestError } from '@/core/network';
import { describeErrorCode } from '@/i18n';
import type { DraftValues } from '@/services/drafts';

import { draftSchema } from '../draftSchema';
import { getDraftChoices, hasDraftContent, type DraftChoices } from '../draftValues';

type FieldName = keyof DraftValues;

export interface DraftForm extends Pick<
  UseFormReturn<DraftValues>,
  'control' | 'handleSubmit' | 'getValues'
> {
  /** A text field watches its own value through `control`, so a keystroke re-renders only it. */
  values: DraftChoices;
  hasContent: boolean;
  isDirty: boolean;
  isSubmitting: boolean;
  hasErrors: boolean;
  getError: (field: FieldName) => string | undefined;
  update: (changes: Partial<DraftValues>) => void;
  /** Puts a rejected request's field errors under their fields. */
  showServerErrors: (error: unknown) => void;
}

const FIELDS_BY_SERVER_PATH: Record<string, FieldName | undefined> = {
  text: 'text',
  circleId: 'circleId',
  publishAt: 'publishAt',
  lat: 'placeName',
  'event.title': 'title',
  'event.cost': 'cost',
  'event.startsAt': 'startsAt',
  'event.endsAt': 'endsAt',
};

export function useDraftForm(initialValues: DraftValues): DraftForm {
  const { control, formState, setValue, setError, trigger, handleSubmit, getValues } = useForm({
    defaultValues: initialValues,
    resolver: zodResolver(draftSchema),
  });
  const { errors, isDirty, isSubmitted, isSubmitting } = formState;
  const values = useWatch({ control, compute: getDraftChoices });
  const hasContent = useWatch({ control, compute: hasDraftContent });

  const update = useCallback(
    (changes: Partial<DraftValues>) => {
      for (const field of Object.keys(changes) as FieldName[]) {
        setValue(field, changes[field] as DraftValues[FieldName], { shouldDirty: true });
      }
      // A change to one field can settle another's error, as the kind and the start time do.
      if (isSubmitted) void trigger();
    },
    [isSubmitted, setValue, trigger],
  );

  const showServerErrors = (error: unknown) => {
    if (!(error instanceof RequestError)) return;
    for (const [path, [code = 'invalid']] of Object.entries(error.fields)) {
      const field = FIELDS_BY_SERVER_PATH[path];
      if (field) setError(field, { message: describeErrorCode(code) });
    }
  };

  return {
    control,
    values,
    hasContent,
    isDirty,
    isSubmitting,
    hasErrors: Object.keys(errors).length > 0,
    getError: (field) => errors[field]?.message,
    update,
    showServerErrors,
    handleSubmit,
    getValues,
  };
}
