import { useEffect, useState } from 'react';
import type { LabelledPhoto } from '../../../../components/photos/Photo';
import type { Region } from '../../../../components/photos/Spotlight';
import { preloadPhoto } from '../../../../components/photos/serverImage';
import { usePhotoSource } from '../../../../store/hooks';
import type { Submission } from '../../../../utils/domain/schemas/submissions';
import { type LabelledPhotoKey, photosOf } from '../../../../utils/format/submissions';

export type PhotoPlace = { photoKey: string; region?: Region | null };

type Loading = 'loading' | 'slow' | 'loaded' | 'failed';

const SLOW_AFTER_MS = 2_000;

/** Loads all the photos of a submission, and keeps them at hand. */
export function usePreloadedPhotos(submission: Submission | undefined): Loading {
  const sourceOf = usePhotoSource();
  const keys = (submission ? photosOf(submission) : []).map(({ photoKey }) => photoKey).join();
  const [loading, setLoading] = useState<Loading>('loading');
  useEffect(() => {
    if (!keys) return;
    const photos = keys.split(',').map((key) => preloadPhoto(sourceOf(key)));
    const timer = setTimeout(() => setLoading('slow'), SLOW_AFTER_MS);
    Promise.all(photos.map(({ isLoaded }) => isLoaded)).then((all) => {
      clearTimeout(timer);
      setLoading(all.every(Boolean) ? 'loaded' : 'failed');
    });
    return () => {
      clearTimeout(timer);
      for (const photo of photos) photo.release();
    };
  }, [keys, sourceOf]);
  return loading;
}

export type DeskPhotos = {
  all: LabelledPhotoKey[];
  index: number;
  current: LabelledPhoto;
  /** The photo that the reviewer has turned to, if they have. */
  chosenKey: string | undefined;
  turnTo: (index: number) => void;
  step: (by: number) => void;
  show: (place: PhotoPlace) => void;
  isEnlarged: boolean;
  setIsEnlarged: (isEnlarged: boolean) => void;
};

/** Which of a submission's photos is on show, and which part of it is pointed out. */
export function useDeskPhotos(submission: Submission): DeskPhotos {
  const sourceOf = usePhotoSource();
  const [turned, setTurned] = useState<{ index: number; region?: Region | null }>();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const all = photosOf(submission);
  const index = turned?.index ?? 0;
  const { photoKey = '', label = '' } = all[index] ?? {};
  return {
    all,
    index,
    current: { source: sourceOf(photoKey), label, region: turned?.region },
    chosenKey: turned && photoKey,
    turnTo: (to) => setTurned({ index: to }),
    step: (by) => setTurned((from) => ({ index: ((from?.index ?? 0) + by + all.length) % all.length })),
    show: (place) =>
      setTurned({ index: all.findIndex((one) => one.photoKey === place.photoKey), region: place.region }),
    isEnlarged,
    setIsEnlarged,
  };
}
