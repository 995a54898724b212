import type { ComponentProps } from 'react';
import { useWatch } from 'react-hook-form';

import { TextField } from '@/components/ui';

import type { TypedField } from '../draftValues';
import type { DraftForm } from '../hooks/useDraftForm';

interface DraftTextFieldProps extends ComponentProps<typeof TextField> {
  form: DraftForm;
  name: TypedField;
}

export function DraftTextField({ form, name, ...fieldProps }: DraftTextFieldProps) {
  const value = useWatch({ control: form.control, name });
  return (
    <TextField
      {...fieldProps}
      value={value}
      onChangeText={(text) => form.update({ [name]: text })}
      error={form.getError(name)}
    />
  );
}
