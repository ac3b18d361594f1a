import { create as createAxiosInstance, isAxiosError } from 'axios';

import { SECOND_MS } from '@/utils/time';

import { ApiError, NETWORK_ERROR_CODE } from './ApiError';
import type { paths } from './schema';
import type { HttpMethod, PathWith, RequestOptions, ResponseBody, Schemas } from './types';

interface ApiOptions {
  baseUrl: string;
  getToken: () => string | undefined;
  getLanguage: () => string;
  onUnauthorized: (reason: 'expired' | 'suspended') => void;
}

export const httpClient = createAxiosInstance({ timeout: 15 * SECOND_MS });

let apiOptions: ApiOptions;

/** Must be called before the first request. */
export function configureApi(options: ApiOptions): void {
  apiOptions = options;
}

/** Calls one operation of the server's OpenAPI document. A failure rejects with an `ApiError`. */
export async function sendRequest<Method extends HttpMethod, Path extends PathWith<Method>>(
  method: Method,
  pathTemplate: Path,
  { path, query, body }: RequestOptions<paths[Path][Method]> = {},
): Promise<ResponseBody<paths[Path][Method]>> {
  const token = apiOptions.getToken();
  try {
    const response = await httpClient.request({
      method,
      baseURL: apiOptions.baseUrl,
      url: expandPath(pathTemplate, path ?? {}),
      params: query,
      data: body,
      headers: {
        'Accept-Language': apiOptions.getLanguage(),
        Authorization: token && `Bearer ${token}`,
      },
    });
    return response.data;
  } catch (cause) {
    const error = createApiError(cause);
    // A late response to an earlier session must not end the current one.
    if (token && token === apiOptions.getToken()) {
      if (error.code === 'unauthorized') apiOptions.onUnauthorized('expired');
      if (error.code === 'account_suspended') apiOptions.onUnauthorized('suspended');
    }
    throw error;
  }
}

function expandPath(pathTemplate: string, parameters: Record<string, unknown>): string {
  return pathTemplate.replace(/\{(\w+)\}/g, (_, name: string) =>
    encodeURIComponent(String(parameters[name])),
  );
}

/** The axios error is not kept as the cause, because it holds the token and the request body. */
function createApiError(cause: unknown): ApiError {
  if (isAxiosError<Schemas['ErrorResponse'] | undefined>(cause) && cause.response?.data?.code) {
    return new ApiError(cause.response.data, cause.response.status);
  }
  return new ApiError({ code: NETWORK_ERROR_CODE, message: String(cause) });
}
