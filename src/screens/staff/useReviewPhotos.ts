import { useState } from 'react';
import type { LabelledPhoto } from '../../components/photos/Photo';
import type { Region } from '../../components/photos/Spotlight';
import { usePhotoSource } from '../../store/hooks';
import type { Submission } from '../../utils/domain/schemas/submissions';
import { photosOf } from '../../utils/format/submissions';

export type ShowPhoto = (place: { photoKey: string; region?: Region | null }) => void;

export type ReviewPhotos = {
  photos: LabelledPhoto[];
  /** The photo that a check or a warning was last asked to show. */
  pointedAt: { index: number } | null;
  show: ShowPhoto;
  stopShowing: () => void;
};

export function useReviewPhotos(submission: Submission): ReviewPhotos {
  const sourceOf = usePhotoSource();
  const [pointedAt, setPointedAt] = useState<{ index: number; region?: Region | null } | null>(null);
  const keys = photosOf(submission);
  return {
    photos: keys.map(({ photoKey, label }, index) => ({
      source: sourceOf(photoKey),
      label,
      region: index === pointedAt?.index ? pointedAt.region : null,
    })),
    pointedAt,
    show: ({ photoKey, region }) =>
      setPointedAt({ index: keys.findIndex((photo) => photo.photoKey === photoKey), region }),
    stopShowing: () => setPointedAt(null),
  };
}
