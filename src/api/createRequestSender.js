import createClient from 'openapi-fetch';
import { ApiError } from './ApiError';

export const REQUEST_TIMEOUT_MS = 15000;

/**
 * Returns `sendRequest(method, path, options)`, which resolves to the response body and rejects
 * with an `ApiError`. While offline it sends and queues nothing.
 */
export function createRequestSender({ baseUrl, connectivity, fetch }) {
  /** @type {import('openapi-fetch').Client<import('./schema').paths>} */
  const httpClient = createClient({ baseUrl, fetch });

  async function fetchWithTimeout(method, path, options) {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    try {
      return await httpClient.request(method, path, { ...options, signal: controller.signal });
    } catch (error) {
      if (controller.signal.aborted) {
        throw new ApiError('timeout');
      }
      const kind = error.name === 'SyntaxError' ? 'unexpected' : 'offline';
      throw new ApiError(kind, { message: error.message });
    } finally {
      clearTimeout(timer);
    }
  }

  return async function sendRequest(method, path, options) {
    if (!(await connectivity.isOnline())) {
      throw new ApiError('offline');
    }
    const { data, error, response } = await fetchWithTimeout(method, path, options);
    if (response.ok) {
      return data;
    }
    const { status } = response;
    throw typeof error?.code === 'string' && typeof error.message === 'string'
      ? new ApiError('refused', { ...error, status })
      : new ApiError('unexpected', { status });
  };
}
