import { useState } from 'react';
import { useEnsurePermission } from '../../hooks/usePermission';
import { useDeviceAdapters } from '../../hooks/useServices';
import type { PickedPhoto } from '../../services/device/types';

type PhotoSource = 'camera' | 'library';
type SourceProblem =
  'cameraRefused' | 'libraryRefused' | 'bothRefused' | 'pickerFailed';

/** Picks up to `remainingCount` photos. A refused camera falls back to the library. */
export function usePhotoSources(
  remainingCount: number,
  onPick: (photos: PickedPhoto[]) => void,
) {
  const { photoPicker } = useDeviceAdapters();
  const ensurePermission = useEnsurePermission();
  const [sourceProblem, setSourceProblem] = useState<SourceProblem | null>(
    null,
  );
  const [isPicking, setIsPicking] = useState(false);

  async function findPermittedSource(
    requestedSource: PhotoSource,
  ): Promise<PhotoSource | null> {
    const isCameraRequested = requestedSource === 'camera';
    if (isCameraRequested && (await ensurePermission('camera'))) {
      return 'camera';
    }
    if (await ensurePermission('photoLibrary')) {
      setSourceProblem(isCameraRequested ? 'cameraRefused' : null);
      return 'library';
    }
    setSourceProblem(isCameraRequested ? 'bothRefused' : 'libraryRefused');
    return null;
  }

  async function addPhotos(requestedSource: PhotoSource) {
    setSourceProblem(null);
    setIsPicking(true);
    try {
      const source = await findPermittedSource(requestedSource);
      if (source !== null) {
        onPick(await photoPicker.pickPhotos(source, remainingCount));
      }
    } catch {
      setSourceProblem('pickerFailed');
    } finally {
      setIsPicking(false);
    }
  }

  return { addPhotos, isPicking, sourceProblem };
}
