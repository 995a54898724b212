import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { countCodePoints } from '@/core/text';
import { describeErrorCode, i18n } from '@/i18n';
import { useAdapters } from '@/platform';
import { sendReport, type ReportTarget } from '@/services/moderation';

export const REPORT_CATEGORIES = [
  'spam',
  'harassment',
  'danger',
  'misinformation',
  'privacy',
  'inappropriate',
  'other',
] as const;

/** The category and the details together stay within the server's 500 code points. */
export const MAX_DETAILS_CODE_POINTS = 400;

const reportSchema = z
  .object({
    category: z.enum(REPORT_CATEGORIES),
    details: z.string().check(
      z.trim(),
      z.refine((details) => countCodePoints(details) <= MAX_DETAILS_CODE_POINTS, {
        error: () => describeErrorCode('max_length'),
      }),
    ),
  })
  .check(
    z.refine(({ category, details }) => category !== 'other' || details !== '', {
      path: ['details'],
      error: () => i18n.t('moderation:report.detailsRequired'),
    }),
  );

type ReportValues = z.infer<typeof reportSchema>;

export function useReportForm(target: ReportTarget, onSent: () => void) {
  const { t } = useTranslation('moderation');
  const { toast } = useAdapters();
  const { control, getValues, handleSubmit } = useForm<ReportValues>({
    resolver: zodResolver(reportSchema),
    defaultValues: { details: '' },
  });
  const mutation = useMutation({
    mutationFn: ({ category, details }: ReportValues) =>
      sendReport(target, details ? `${category}: ${details}` : category),
    onSuccess: () => {
      toast.show({ tone: 'success', title: t('report.sent'), message: t('report.sentMessage') });
      onSent();
    },
  });
  return {
    control,
    submit: handleSubmit((values) => mutation.mutate(values)),
    hasDetails: () => getValues('details').trim() !== '',
    isSending: mutation.isPending,
    error: mutation.error,
  };
}
