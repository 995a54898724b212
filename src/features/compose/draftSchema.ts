import * as z from 'zod/mini';

import { countCodePoints } from '@/core/text';
import { i18n } from '@/i18n';
import type { DraftValues } from '@/services/drafts';

import {
  MAX_ALT_TEXT_CODE_POINTS,
  MAX_COST_CODE_POINTS,
  MAX_TEXT_CODE_POINTS,
  MAX_TITLE_CODE_POINTS,
} from './postLimits';

type Predicate = (values: DraftValues) => boolean;

const t = i18n.getFixedT(null, 'compose');

function createRule(field: keyof DraftValues, isValid: Predicate, getMessage: () => string) {
  return z.refine<DraftValues>(isValid, { path: [field], error: getMessage });
}

function createEventRule(field: keyof DraftValues, isValid: Predicate, getMessage: () => string) {
  return createRule(field, (values) => values.kind !== 'event' || isValid(values), getMessage);
}

/** The rules that need no round trip. The server checks the rest, and answers with field errors. */
export const draftSchema = z.custom<DraftValues>().check(
  createRule(
    'alertType',
    ({ kind, alertType }) => kind !== 'alert' || alertType !== null,
    () => t('validation.alertTypeMissing'),
  ),
  createRule(
    'text',
    ({ text }) => countCodePoints(text) > 0,
    () => t('validation.textEmpty'),
  ),
  createRule(
    'text',
    ({ text }) => countCodePoints(text) <= MAX_TEXT_CODE_POINTS,
    () => t('validation.tooLong', { max: MAX_TEXT_CODE_POINTS }),
  ),
  createRule(
    'photos',
    ({ photos }) =>
      photos.every(({ altText }) => countCodePoints(altText) <= MAX_ALT_TEXT_CODE_POINTS),
    () => t('validation.altTextTooLong', { max: MAX_ALT_TEXT_CODE_POINTS }),
  ),
  createEventRule(
    'title',
    ({ title }) => countCodePoints(title) > 0,
    () => t('validation.titleEmpty'),
  ),
  createEventRule(
    'title',
    ({ title }) => countCodePoints(title) <= MAX_TITLE_CODE_POINTS,
    () => t('validation.tooLong', { max: MAX_TITLE_CODE_POINTS }),
  ),
  createEventRule(
    'cost',
    ({ cost }) => countCodePoints(cost) <= MAX_COST_CODE_POINTS,
    () => t('validation.tooLong', { max: MAX_COST_CODE_POINTS }),
  ),
  createEventRule(
    'endsAt',
    ({ startsAt, endsAt }) => Date.parse(endsAt) > Date.parse(startsAt),
    () => t('errors.before_start'),
  ),
  createEventRule(
    'endsAt',
    ({ endsAt }) => Date.parse(endsAt) > Date.now(),
    () => t('errors.in_past'),
  ),
);
