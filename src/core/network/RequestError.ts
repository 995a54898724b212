import type { AxiosError } from 'axios';

interface ErrorBody {
  code: string;
  message: string;
  /** Maps a field path to its error codes. */
  fields?: Record<string, string[]> | null;
  retryAfterSeconds?: number | null;
}

/** A failed API call. `status` is undefined when no response arrived. */
export class RequestError extends Error {
  readonly code: string;
  readonly fields: Record<string, string[]>;
  readonly retryAfterSeconds: number | undefined;
  readonly status: number | undefined;

  constructor(body: ErrorBody, status?: number) {
    super(body.message);
    this.name = 'RequestError';
    this.code = body.code;
    this.fields = body.fields ?? {};
    this.retryAfterSeconds = body.retryAfterSeconds ?? undefined;
    this.status = status;
  }
}

export function toRequestError(error: AxiosError<ErrorBody | undefined>): RequestError {
  const { response, message } = error;
  if (!response) {
    const hasTimedOut = error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT';
    return new RequestError({ code: hasTimedOut ? 'timeout' : 'network_unreachable', message });
  }
  // A proxy in front of the server answers with its own body, which has no code.
  const body = response.data?.code ? response.data : { code: 'service_unavailable', message };
  return new RequestError(body, response.status);
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof RequestError && error.code === code;
}
