// Validates the search server's address. It uses no `URL`, because React Native's polyfill
// accepts any string and normalizes nothing.
import { removeInvisibleCharacters } from './text';

const SCHEME = /^([a-z][a-z0-9+-]*):\/\//i;
const HOST_LABEL = '[a-z0-9](?:[a-z0-9-]*[a-z0-9])?';
const HOST_PORT_PATH = new RegExp(
  `^((?:${HOST_LABEL}\\.)+${HOST_LABEL})\\.?(?::(\\d+))?(/[\\w.~%/-]*)?$`,
  'i',
);
/** The API endpoint or the web page, either of which ends an address copied from a browser. */
const SEARCH_PATH = /\/(?:search(?:\.php)?|ui\/search\.html)$/i;
const HTTPS_PORT = 443;
const MAX_PORT = 65535;

export type ServerUrlError = 'not_https' | 'invalid';
export type ServerUrlResult =
  { isValid: true; url: string } | { isValid: false; error: ServerUrlError };

/** Returns an https base URL with a lower-case host and no query or trailing slash. */
export function parseServerUrl(text: string): ServerUrlResult {
  const address = removeInvisibleCharacters(text)
    .replace(/[?#][^]*/, '')
    // Keyboards insert a space after punctuation. A space anywhere else is an error.
    .replace(/\s*([.:/])\s*/g, '$1')
    .trim();

  const scheme = SCHEME.exec(address)?.[1] ?? 'https';
  if (scheme.toLowerCase() !== 'https') return { isValid: false, error: 'not_https' };

  const [, host, portText, path = ''] = HOST_PORT_PATH.exec(address.replace(SCHEME, '')) ?? [];
  const port = Number(portText ?? HTTPS_PORT);
  if (!host || port < 1 || port > MAX_PORT) return { isValid: false, error: 'invalid' };

  const portSuffix = port === HTTPS_PORT ? '' : `:${port}`;
  const basePath = path.replace(/\/+/g, '/').replace(/\/$/, '').replace(SEARCH_PATH, '');
  return { isValid: true, url: `https://${host.toLowerCase()}${portSuffix}${basePath}` };
}
