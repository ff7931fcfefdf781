import { showError } from '@shared/hooks/useAction';
import { useServices } from '@shared/hooks/useServices';
import { Refusal } from '@shared/services/context';
import { saveStrokes } from '@shared/services/diagram';
import { saveOrKeep, unsavedValue } from '@store/unsaved';
import { eraserTouches, LIMITS, type Point, type Shape } from '@termite/domain';
import { useRef, useState } from 'react';

interface History {
  past: Shape[][];
  strokes: Shape[];
  future: Shape[][];
}

export interface Strokes {
  strokes: Shape[];
  add(shape: Shape): void;
  /** One sweep of the eraser, until `liftEraser`, is one step to undo. */
  eraseAt(at: Point): void;
  liftEraser(): void;
  /** Each is null when there is nothing to undo or redo. */
  undo: (() => void) | null;
  redo: (() => void) | null;
}

/** The strokes of the open diagram. Each change is stored at once; the history lasts while the diagram is open. */
export function useStrokes(inspectionId: string, stored: Shape[]): Strokes {
  const ctx = useServices();
  const key = `strokes ${inspectionId}`;
  const [shown, setShown] = useState<History>(() => ({
    past: [],
    strokes: unsavedValue(key) ?? stored,
    future: [],
  }));
  // Touches can come faster than renders.
  const latest = useRef(shown);
  const sweep = useRef<{ last: Point; erased: boolean } | null>(null);

  function go(next: History): void {
    latest.current = next;
    setShown(next);
    saveOrKeep(key, { value: next.strokes, write: () => saveStrokes(ctx, inspectionId, next.strokes) }).catch(
      showError,
    );
  }

  function change(strokes: Shape[], sameStep = false): void {
    const { past, strokes: before } = latest.current;
    go({ past: sameStep ? past : [...past, before], strokes, future: [] });
  }

  const { past, strokes, future } = shown;
  const [previous, following] = [past.at(-1), future.at(-1)];
  return {
    strokes,
    add(shape) {
      if (latest.current.strokes.length >= LIMITS.strokes) return showError(new Refusal('strokeLimit'));
      change([...latest.current.strokes, shape]);
    },
    eraseAt(at) {
      const { last, erased } = sweep.current ?? { last: at, erased: false };
      const kept = latest.current.strokes.filter((shape) => !eraserTouches(shape, at, last));
      const erases = kept.length < latest.current.strokes.length;
      if (erases) change(kept, erased);
      sweep.current = { last: at, erased: erased || erases };
    },
    liftEraser: () => void (sweep.current = null),
    undo: previous
      ? () => go({ past: past.slice(0, -1), strokes: previous, future: [...future, strokes] })
      : null,
    redo: following
      ? () => go({ past: [...past, strokes], strokes: following, future: future.slice(0, -1) })
      : null,
  };
}
