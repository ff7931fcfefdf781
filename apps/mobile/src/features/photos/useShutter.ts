import { useServices } from '@shared/hooks/useServices';
import { showError } from '@shared/hooks/useAction';
import { t } from '@shared/i18n';
import { feelShutter } from '@shared/platform/haptics';
import { stagePhoto } from '@shared/services/photos';
import { finishPhoto } from '@shared/services/pictures';
import { createSerial } from '@shared/utils/serial';
import { tell } from '@store/dialog';
import type { CameraView } from 'expo-camera';
import { useState, type RefObject } from 'react';

const TRIES = 40;
const BETWEEN_TRIES_MS = 150;
/** Leaving the camera waits for its shots, so one that never comes must not be awaited for ever. */
const ANSWER_WITHIN_MS = 20_000;

/** A camera that has only just started can refuse its first shots, even after it says that it is ready. */
async function keepTrying(camera: RefObject<CameraView | null>): Promise<string | null> {
  for (let tries = 0; tries < TRIES; tries += 1) {
    const picture = await camera.current
      ?.takePictureAsync({ quality: 0.9, imageType: 'jpg' })
      .catch(() => undefined);
    if (picture) return picture.uri;
    await new Promise((resolve) => setTimeout(resolve, BETWEEN_TRIES_MS));
  }
  return null;
}

function capture(camera: RefObject<CameraView | null>): Promise<string | null> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), ANSWER_WITHIN_MS);
    keepTrying(camera)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** Every tap is a shot: taps queue behind the camera, never behind resizing. `pending` counts those not yet stored. */
export function useShutter(
  camera: RefObject<CameraView | null>,
  findingId: string,
): { shoot(): void; pending: number; stored: string[] } {
  const ctx = useServices();
  const [inTurn] = useState(createSerial);
  const [pending, setPending] = useState(0);
  const [stored, setStored] = useState<string[]>([]);

  async function takeOne(): Promise<void> {
    const uri = await inTurn(() => capture(camera));
    if (uri === null) return void tell(t('camera.missedTitle'), t('camera.missed'));
    const id = await stagePhoto(ctx, findingId, uri);
    setStored((ids) => [...ids, id]);
    finishPhoto(ctx, id).catch(showError);
  }

  return {
    pending,
    stored,
    shoot() {
      feelShutter();
      setPending((count) => count + 1);
      takeOne()
        .catch(showError)
        .finally(() => setPending((count) => count - 1));
    },
  };
}
