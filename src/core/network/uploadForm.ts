import { apiClient, REQUEST_TIMEOUT_MS } from './apiClient';
import { RequestError } from './RequestError';

interface FormUpload {
  method: 'post' | 'put';
  url: string;
  form: FormData;
  headers?: Record<string, string>;
  /** Receives a fraction from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** A slow upload may take any time, so the timeout runs from the last progress event. */
export async function uploadForm<Body>({
  form,
  onProgress,
  ...request
}: FormUpload): Promise<Body> {
  const controller = new AbortController();
  const startStallTimer = () => setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  let stallTimer = startStallTimer();
  try {
    const response = await apiClient.request<Body>({
      ...request,
      data: form,
      timeout: 0,
      signal: controller.signal,
      onUploadProgress: ({ progress = 0 }) => {
        clearTimeout(stallTimer);
        stallTimer = startStallTimer();
        onProgress?.(progress);
      },
    });
    return response.data;
  } catch (error) {
    if (!controller.signal.aborted) throw error;
    throw new RequestError({
      code: 'timeout',
      message: `The upload made no progress for ${REQUEST_TIMEOUT_MS} ms`,
    });
  } finally {
    clearTimeout(stallTimer);
  }
}
