import { Image, type ImageSource } from 'expo-image';
import { useMemo } from 'react';

export type Address = { url: string; token?: string };

/** `isLoaded` resolves to false if the photo could not be had. */
export type PreloadedPhoto = { isLoaded: Promise<boolean>; release: () => void };

function headersFor(token: string | undefined): Record<string, string> | undefined {
  return token ? { Authorization: `Bearer ${token}` } : undefined;
}

/** On a phone, every view of a photo draws on the image library's own cache in memory. */
export function preloadPhoto({ url, token }: Address): PreloadedPhoto {
  const isLoaded = Image.prefetch(url, { cachePolicy: 'memory', headers: headersFor(token) }).catch(() => false);
  return { isLoaded, release() {} };
}

/** Null without a `url`, and in a browser until the photo has come. The library reports a phone's failures itself. */
export function useServerImage({ url, token }: Partial<Address>, _onError: () => void): ImageSource | null {
  return useMemo(() => (url ? { uri: url, headers: headersFor(token) } : null), [url, token]);
}
