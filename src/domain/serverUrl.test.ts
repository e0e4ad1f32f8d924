import { parseServerUrl } from './serverUrl';

describe('parseServerUrl', () => {
  it.each([
    'https://geo.example.org',
    'geo.example.org',
    '  https://geo.example.org/\n',
    'HTTPS://Geo.Example.ORG',
    'https:// geo. example. org',
    '\u200ehttps://geo.example.org\u200b',
    'https://geo.example.org.:443//',
    'https://geo.example.org/search?q=Gran Vía&format=json',
    'geo.example.org/search.php?q=http://other.example',
    'https://geo.example.org/search/',
    'https://geo.example.org/ui/search.html#map',
  ])('reads %j as the base URL', text => {
    expect(parseServerUrl(text)).toEqual({ isValid: true, url: 'https://geo.example.org' });
  });

  it.each([
    ['a port', 'geo.example.org:8443', 'https://geo.example.org:8443'],
    ['a base path and its case', 'example.org/Geo/v1/search?q=x', 'https://example.org/Geo/v1'],
    ['a path that ends like the endpoint', 'example.org/research', 'https://example.org/research'],
    ['an IPv4 address', 'https://192.0.2.1/', 'https://192.0.2.1'],
  ])('keeps %s', (_, text, url) => {
    expect(parseServerUrl(text)).toEqual({ isValid: true, url });
  });

  it.each(['http://geo.example.org', ' HTTP://geo.example.org', 'ftp://geo.example.org'])(
    'refuses %j as not https',
    text => {
      expect(parseServerUrl(text)).toEqual({ isValid: false, error: 'not_https' });
    },
  );

  it.each([
    '',
    'https://',
    'nominatim',
    'my server.org',
    'https//geo.example.org',
    'geo..example.org',
    '-geo.example.org',
    'geo.example.org:0',
    'geo.example.org:70000',
    'https://user:password@geo.example.org',
    'ana@example.org',
  ])('refuses %j as invalid', text => {
    expect(parseServerUrl(text)).toEqual({ isValid: false, error: 'invalid' });
  });
});
