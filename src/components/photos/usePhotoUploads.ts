import { nanoid } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent, useState } from 'react';
import { MAXIMUM_PHOTO_COUNT } from '../../../server/src/input-rules/photos';
import { useDeviceAdapters } from '../../hooks/useServices';
import { useAppDispatch, useIsOffline } from '../../hooks/useStore';
import { photoUploadApi } from '../../services/api/photoUploadApi';
import type { PickedPhoto } from '../../services/device/types';
import { usePhotoSources } from './usePhotoSources';

/** Serializable, so that a draft can persist it. */
export interface PhotoUpload extends PickedPhoto {
  key: string;
  /** The server's ID, or null until the upload succeeds. */
  photoId: string | null;
  /** Shown in place of `uri` for a photo that exists only on the server. */
  thumbnailUrl?: string;
}

export type UploadStatus =
  | { kind: 'waiting' | 'uploaded' | 'failed' }
  | { kind: 'uploading'; fraction: number };

/** Uploads photos one at a time while online, including the `initialPhotos` that have no `photoId`. */
export function usePhotoUploads(initialPhotos: PhotoUpload[] = []) {
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const { photoPicker } = useDeviceAdapters();
  const [photos, setPhotos] = useState(initialPhotos);
  const [failures, setFailures] = useState<
    Array<{ key: string; error: unknown }>
  >([]);
  const [progress, setProgress] = useState({ key: '', fraction: 0 });
  const sources = usePhotoSources(
    MAXIMUM_PHOTO_COUNT - photos.length,
    pickedPhotos => {
      const addedPhotos = pickedPhotos.map(photo => ({
        ...photo,
        key: nanoid(),
        photoId: null,
      }));
      setPhotos(current =>
        [...current, ...addedPhotos].slice(0, MAXIMUM_PHOTO_COUNT),
      );
    },
  );

  const hasFailed = (photo: PhotoUpload) =>
    failures.some(({ key }) => key === photo.key);
  const clearFailure = (photo: PhotoUpload) =>
    setFailures(current => current.filter(({ key }) => key !== photo.key));
  const pendingPhotos = isOffline
    ? []
    : photos.filter(photo => photo.photoId === null && !hasFailed(photo));
  // A retry of an earlier photo must not interrupt the upload in progress.
  const activePhoto =
    pendingPhotos.find(({ key }) => key === progress.key) ?? pendingPhotos[0];

  const uploadPhoto = useEffectEvent(
    async (photo: PhotoUpload, signal: AbortSignal) => {
      const { key } = photo;
      const onProgress = (fraction: number) =>
        signal.aborted || setProgress({ key, fraction });
      onProgress(0);
      try {
        const body = await photoPicker.createUploadBody(photo);
        if (signal.aborted) {
          return;
        }
        const request = dispatch(
          photoUploadApi.endpoints.uploadPhotoWithProgress.initiate(
            { body, onProgress },
            { track: false },
          ),
        );
        signal.addEventListener('abort', () => request.abort());
        const { id: photoId } = await request.unwrap();
        setPhotos(current =>
          current.map(item => (item.key === key ? { ...item, photoId } : item)),
        );
      } catch (error) {
        if (!signal.aborted) {
          setFailures(current => [...current, { key, error }]);
        }
      }
    },
  );

  useEffect(() => {
    if (activePhoto) {
      const controller = new AbortController();
      uploadPhoto(activePhoto, controller.signal);
      return () => controller.abort();
    }
  }, [activePhoto]);

  // An upload that failed as the connection dropped is queued again for the reconnection.
  useEffect(() => {
    if (isOffline) {
      setFailures([]);
    }
  }, [isOffline]);

  return {
    ...sources,
    photos,
    photoIds: photos.flatMap(photo => photo.photoId ?? []),
    isComplete: photos.every(photo => photo.photoId !== null),
    hasFailure: failures.length > 0,
    /** The error of the first failed upload. */
    error: failures[0]?.error,
    getStatus(photo: PhotoUpload): UploadStatus {
      if (photo.photoId !== null) {
        return { kind: 'uploaded' };
      }
      if (photo === activePhoto) {
        return {
          kind: 'uploading',
          fraction: progress.key === photo.key ? progress.fraction : 0,
        };
      }
      return { kind: hasFailed(photo) ? 'failed' : 'waiting' };
    },
    retryPhoto: clearFailure,
    retryFailedPhotos: () => setFailures([]),
    removePhoto(photo: PhotoUpload) {
      clearFailure(photo);
      setPhotos(current => current.filter(({ key }) => key !== photo.key));
    },
  };
}

export type PhotoUploads = ReturnType<typeof usePhotoUploads>;
