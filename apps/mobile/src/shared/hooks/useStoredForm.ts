import { useIsFocused } from '@react-navigation/native';
import { saveOrKeep, unsavedValue } from '@store/unsaved';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { Refusal, type Context } from '../services/context';
import {
  discardDrafts,
  loadForm,
  storeTyped,
  type Fields,
  type StoredForm,
  type Typed,
} from '../services/storedForm';
import { showError } from './useAction';
import { useFields, type Form } from './useFields';
import { useServices } from './useServices';

const keyOf = (spec: { name: string }, recordId: string): string => `${spec.name} ${recordId}`;

/** Stores typed text, together with any that an earlier write of this form could not. */
export function saveTyped<F extends Fields>(
  ctx: Context,
  spec: StoredForm<F>,
  recordId: string,
  changes: Partial<Typed<F>>,
): Promise<void> {
  const key = keyOf(spec, recordId);
  const value = { ...unsavedValue<Partial<Typed<F>>>(key), ...changes };
  return saveOrKeep(key, { value, write: () => storeTyped(ctx, spec, recordId, value) });
}

/** The record's values, and what its fields show: those, under whatever has been typed over them. */
export async function loadTyped<F extends Fields>(
  ctx: Context,
  spec: StoredForm<F>,
  recordId: string,
): Promise<{ saved: Typed<F>; shown: Typed<F>; drafted: string[] }> {
  const { saved, drafts } = await loadForm(ctx, spec, recordId);
  const typedOver = { ...drafts, ...unsavedValue<Partial<Typed<F>>>(keyOf(spec, recordId)) };
  return { saved, shown: { ...saved, ...typedOver }, drafted: Object.keys(typedOver) };
}

export interface OpenForm<F extends Fields> extends Form<F> {
  /** Shows the record again, after something other than typing has changed it. */
  reload(): Promise<void>;
  discard(): Promise<void>;
}

/** A form that stores every keystroke. Null until its text has loaded. Give its component a key per record. */
export function useStoredForm<F extends Fields>(spec: StoredForm<F>, recordId: string): OpenForm<F> | null {
  const ctx = useServices();
  const [loaded, setLoaded] = useState(false);
  const keystrokes = useRef(0);
  const onType = useCallback(
    (changes: Partial<Typed<F>>) => {
      keystrokes.current += 1;
      saveTyped(ctx, spec, recordId, changes).catch(showError);
    },
    [ctx, spec, recordId],
  );
  const form = useFields(spec.fields, { eager: spec.autosave !== undefined, onType });
  const { reset, trigger } = form.state;

  const reload = useCallback(async (): Promise<void> => {
    const before = keystrokes.current;
    const { saved, shown, drafted } = await loadTyped(ctx, spec, recordId);
    if (keystrokes.current !== before) return reload();
    reset(saved);
    if (drafted.length > 0) {
      reset(shown, { keepDefaultValues: true });
      if (spec.autosave) await trigger(drafted);
    }
    setLoaded(true);
  }, [ctx, spec, recordId, reset, trigger]);

  // Another screen may change an autosaved record while this one waits behind it.
  const due = useIsFocused() || !spec.autosave;
  useEffect(() => {
    if (due) reload().catch((error: unknown) => error instanceof Refusal || showError(error));
  }, [due, reload]);

  return useMemo(
    () => (loaded ? { ...form, reload, discard: () => discardDrafts(ctx, spec, recordId) } : null),
    [loaded, form, reload, ctx, spec, recordId],
  );
}
