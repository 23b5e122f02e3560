import {trimEnd} from 'es-toolkit';

export function joinUrl(baseUrl: string, path: string): string {
  return `${trimEnd(baseUrl, '/')}/${path}`;
}
