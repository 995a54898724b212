import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';

import type { GeoPoint } from '@/core/geo';
import { countCodePoints } from '@/core/text';
import { describeErrorCode, i18n } from '@/i18n';

export const MAX_NAME_CODE_POINTS = 60;

const circleSchema = z.object({
  name: z.string().check(
    z.trim(),
    z.minLength(1, { error: () => i18n.t('circles:form.nameRequired') }),
    z.refine((name) => countCodePoints(name) <= MAX_NAME_CODE_POINTS, {
      error: () => describeErrorCode('max_length'),
    }),
  ),
  center: z.pipe(
    z.custom<GeoPoint | null>(),
    z.object(
      { lat: z.number(), lng: z.number() },
      { error: () => i18n.t('circles:form.centerRequired') },
    ),
  ),
  radiusKm: z.number(),
});

export type CircleFormInput = z.input<typeof circleSchema>;
export type CircleFormValues = z.output<typeof circleSchema>;

export function useCircleForm(defaultValues: CircleFormInput) {
  return useForm({ resolver: zodResolver(circleSchema), defaultValues });
}
