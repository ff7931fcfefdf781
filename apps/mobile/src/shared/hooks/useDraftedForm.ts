import { useState } from 'react';
import type { Fields, StoredForm, Typed } from '../services/storedForm';
import { useServices } from './useServices';
import { useStoredForm, type OpenForm } from './useStoredForm';

/** A form for a record that is already in hand, or for a new one if there is no id. Its text survives a kill until Save. */
export function useDraftedForm<F extends Fields>(
  name: string,
  fields: F,
  saved: Typed<F>,
  id?: string,
): OpenForm<F> | null {
  const { inspectorId } = useServices();
  const [spec] = useState((): StoredForm<F> => ({ name, fields, read: async () => saved }));
  return useStoredForm(spec, id ?? inspectorId);
}
