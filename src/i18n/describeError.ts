import { millisecondsInSecond } from 'date-fns/constants';
import type { Namespace } from 'i18next';

import { RequestError } from '@/core/network';

import { formatDuration } from './format';
import { i18n } from './instance';
import { englishResources } from './locales/en';

const NAMESPACES = Object.keys(englishResources) as unknown as Namespace;
const DEFAULT_WAIT_SECONDS = 60;

/** Translates a server error code from the `errors` section of whichever namespace has it. */
export function describeErrorCode(code: string, retryAfterSeconds = DEFAULT_WAIT_SECONDS): string {
  return i18n.t(`errors.${code}`, {
    ns: NAMESPACES,
    defaultValue: i18n.t('errors.unknown'),
    wait: formatDuration(retryAfterSeconds * millisecondsInSecond),
  });
}

/** Returns the user's wording for anything that a request can throw. */
export function describeError(error: unknown): string {
  return error instanceof RequestError
    ? describeErrorCode(error.code, error.retryAfterSeconds)
    : i18n.t('errors.unknown');
}
