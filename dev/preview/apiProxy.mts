import type { ProxyOptions } from 'vite';

/** Serves the API under `/api` on the preview's origin, so that the server needs no CORS. */
export function createApiProxy(
  apiUrl: string | undefined,
): Record<string, ProxyOptions> {
  return {
    '/api/': {
      target: apiUrl,
      ws: true,
      rewrite: path => path.replace('/api', ''),
    },
  };
}
