import type { ImageSource } from 'expo-image';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import type { Address, PreloadedPhoto } from './serverImage';

type Download = { objectUrl: Promise<string>; users: number };

// Long enough for a photo that was loaded ahead to pass to the views that show it.
const LINGER_MS = 5_000;

// The server forbids caching a private photo, so the views of one share a download that lives only in memory.
const downloads = new Map<string, Download>();

async function fetchObjectUrl({ url, token }: Address): Promise<string> {
  const reply = await fetch(url, { headers: { Authorization: `Bearer ${token}` } });
  if (!reply.ok) throw new Error(`The photo was answered with ${reply.status}`);
  return URL.createObjectURL(await reply.blob());
}

function share(address: Address): { objectUrl: Promise<string>; release: () => void } {
  const key = `${address.token} ${address.url}`;
  const download = downloads.get(key) ?? { objectUrl: fetchObjectUrl(address), users: 0 };
  const forget = (): boolean => downloads.get(key) === download && downloads.delete(key);
  downloads.set(key, download);
  download.users += 1;
  download.objectUrl.catch(forget);
  function leave(): void {
    download.users -= 1;
    if (download.users === 0 && forget()) download.objectUrl.then(URL.revokeObjectURL, () => {});
  }
  return { objectUrl: download.objectUrl, release: () => setTimeout(leave, LINGER_MS) };
}

export function preloadPhoto(address: Address): PreloadedPhoto {
  const { objectUrl, release } = share(address);
  return { isLoaded: objectUrl.then(Boolean, () => false), release };
}

export function useServerImage({ url, token }: Partial<Address>, onError: () => void): ImageSource | null {
  const [objectUrl, setObjectUrl] = useState<string>();
  const fail = useEffectEvent(onError);
  useEffect(() => {
    if (!url || !token) return;
    const download = share({ url, token });
    download.objectUrl.then(setObjectUrl, () => fail());
    return () => {
      setObjectUrl(undefined);
      download.release();
    };
  }, [url, token]);
  const uri = token ? objectUrl : url;
  return useMemo(() => (uri ? { uri } : null), [uri]);
}
