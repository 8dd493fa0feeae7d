import type { ReactElement } from 'react';
import { PhotoGallery } from '../../components/photos/PhotoGallery';
import { usePhotoSource } from '../../store/hooks';
import type { LabelledPhotoKey } from '../../utils/format/submissions';

export function SubmissionPhotos({ photos, height }: { photos: LabelledPhotoKey[]; height?: number }): ReactElement {
  const sourceOf = usePhotoSource();
  return (
    <PhotoGallery
      photos={photos.map(({ photoKey, label }) => ({ source: sourceOf(photoKey), label }))}
      height={height}
    />
  );
}
