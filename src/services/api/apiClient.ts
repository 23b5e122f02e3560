import {create, type AxiosRequestConfig} from 'axios';
import {i18n} from '@/i18n/i18n';
import {getErrorStatus} from '@/utils/apiErrors';

export const REQUEST_TIMEOUT_MS = 8000;

interface ApiSession {
  token: string;
  /** Called when the server no longer accepts `token`. */
  onExpire?(): void;
}

const client = create({timeout: REQUEST_TIMEOUT_MS});
let currentSession: ApiSession | null = null;

export function setApiUrl(apiUrl: string): void {
  client.defaults.baseURL = apiUrl;
}

/** Resolves a path against the API's URL; an absolute URL is returned as it is. */
export function resolveApiUrl(url: string): string {
  return client.getUri({url});
}

export function setApiSession(session: ApiSession | null): void {
  currentSession = session;
}

/** Every function in `generated/` sends its request through this one. */
export async function sendRequest<Result>(
  request: AxiosRequestConfig,
  options?: AxiosRequestConfig,
): Promise<Result> {
  const session = currentSession;
  try {
    const response = await client.request<Result>({
      ...request,
      ...options,
      headers: {
        ...request.headers,
        'Accept-Language': i18n.language,
        Authorization: session && `Bearer ${session.token}`,
      },
    });
    return response.data;
  } catch (error) {
    // A late 401 for an earlier session must not end the current one.
    if (getErrorStatus(error) === 401 && session === currentSession) {
      session?.onExpire?.();
    }
    throw error;
  }
}
