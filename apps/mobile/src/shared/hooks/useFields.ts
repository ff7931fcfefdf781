import { useMemo } from 'react';
import { useForm, type FieldErrors, type Resolver, type UseFormReturn } from 'react-hook-form';
import { describeRejection } from '../i18n/describe';
import type { Fields, Typed, Values } from '../services/storedForm';

type Text = Record<string, string>;

/** A form whose fields hold text as typed, checked by the domain's parsers. */
export interface Form<F extends Fields> {
  fields: F;
  state: UseFormReturn<Text, unknown, Values<F>>;
  /** Changes fields as if the inspector had typed it. */
  type(changes: Partial<Typed<F>>): void;
  /** The parsed values, or null after showing the errors and focusing the first. */
  submit(): Promise<Values<F> | null>;
}

function resolverFor<F extends Fields>(fields: F): Resolver<Text, unknown, Values<F>> {
  return (typed) => {
    const values: Record<string, unknown> = {};
    const errors: FieldErrors<Text> = {};
    for (const [name, parse] of Object.entries(fields)) {
      const parsed = parse(typed[name] ?? '');
      if (parsed.ok) values[name] = parsed.value;
      else errors[name] = { type: parsed.cause, message: describeRejection(parsed) };
    }
    return Object.keys(errors).length > 0
      ? { values: {}, errors }
      : { values: values as Values<F>, errors: {} };
  };
}

export interface FieldsOptions<F extends Fields> {
  initial?: Typed<F>;
  /** Shows errors while typing, and not only on leaving a field. */
  eager?: boolean;
  onType?(changes: Partial<Typed<F>>): void;
}

export function useFields<F extends Fields>(
  fields: F,
  { initial, eager, onType }: FieldsOptions<F>,
): Form<F> {
  const state = useForm<Text, unknown, Values<F>>({
    defaultValues: initial as Text,
    resolver: resolverFor(fields),
    mode: 'onTouched',
  });
  return useMemo(
    () => ({
      fields,
      state,
      type(changes) {
        for (const [name, typed] of Object.entries(changes as Text)) {
          const { isTouched, invalid } = state.getFieldState(name);
          state.setValue(name, typed, { shouldDirty: true, shouldValidate: eager || isTouched || invalid });
        }
        onType?.(changes);
      },
      submit: () => new Promise((resolve) => void state.handleSubmit(resolve, () => resolve(null))()),
    }),
    [fields, state, eager, onType],
  );
}
