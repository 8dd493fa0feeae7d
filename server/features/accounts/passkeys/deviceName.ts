type Signs = [name: string, sign: RegExp][];

// The first match wins, since each browser names those that it descends from. The phone apps name their HTTP library.
const SYSTEMS: Signs = [
  ['iPad', /iPad/],
  ['iPhone', /iPhone|CFNetwork/],
  ['Android', /Android|okhttp/],
  ['Chromebook', /CrOS/],
  ['Mac', /Macintosh/],
  ['Windows', /Windows/],
  ['Linux', /Linux/],
];
const BROWSERS: Signs = [
  ['Edge', /Edg(A|iOS)?\//],
  ['Samsung Internet', /SamsungBrowser/],
  ['Firefox', /Firefox|FxiOS/],
  ['Chrome', /Chrome|CriOS/],
  ['Safari', /Safari/],
];

/** Made of fixed words alone, so that nothing a caller sends reaches the mail that names it. */
export function deviceName(userAgent = ''): string {
  const names = [BROWSERS, SYSTEMS].flatMap((signs) => signs.find(([, sign]) => sign.test(userAgent))?.[0] ?? []);
  return names.join(' on ') || 'Unknown device';
}
