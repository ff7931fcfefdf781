import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { choose, confirm } from '@store/dialog';
import { useRef, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showError } from '../../hooks/useAction';
import type { Form } from '../../hooks/useFields';
import { describeError } from '../../i18n/describe';
import { Refusal } from '../../services/context';
import { feelSaved } from '../../platform/haptics';
import type { Fields, Values } from '../../services/storedForm';
import { Button } from '../Button';
import { ActionBar, Screen } from '../Screen';
import { Scroll } from '../Scroll';

interface Props<F extends Fields> {
  title: string;
  form: Form<F> & { discard?(): Promise<void> };
  saveLabel?: string;
  /** The screen closes afterwards, unless this gives false. */
  onSave(values: Values<F>): Promise<boolean | void>;
  /** The field to show the reason beside, if saving is refused. */
  refusedAt?: keyof F & string;
  /** A button below the fields, with the question that it asks first. */
  removal?: { label: string; question: string; consequence: string; run(): Promise<void> };
  children: ReactNode;
}

/** A form with a Save button. Leaving it with changes asks first. */
export function FormScreen<F extends Fields>({
  title,
  form,
  saveLabel,
  onSave,
  refusedAt,
  removal,
  children,
}: Props<F>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.state.control });
  const finished = useRef(false);

  async function mayLeave(): Promise<boolean> {
    if (finished.current) return true;
    const question = { title: t('discard.title'), message: t('discard.message'), dismiss: t('discard.keep') };
    if ((await choose({ ...question, tone: 'bad', choices: [t('discard.action')] })) === null) return false;
    await form.discard?.().catch(showError);
    return true;
  }
  usePreventRemove(
    isDirty,
    ({ data }) => void mayLeave().then((leaving) => leaving && navigation.dispatch(data.action)),
  );

  async function finish(): Promise<void> {
    if (finished.current) return;
    finished.current = true;
    await form.discard?.().catch(showError);
    navigation.goBack();
  }

  async function save(): Promise<void> {
    const values = await form.submit();
    try {
      if (!values || (await onSave(values)) === false) return;
    } catch (error) {
      if (!(refusedAt && error instanceof Refusal)) throw error;
      return form.state.setError(refusedAt as string, { message: describeError(error) });
    }
    feelSaved();
    await finish();
  }

  async function remove({ label, question, consequence, run }: NonNullable<typeof removal>): Promise<void> {
    if (await confirm(question, consequence, label)) await run().then(finish);
  }

  return (
    <Screen title={title}>
      <Scroll>
        {children}
        {removal && <Button look="softRed" label={removal.label} onPress={() => remove(removal)} />}
      </Scroll>
      <ActionBar>
        <Button main label={saveLabel ?? t('save')} onPress={save} />
      </ActionBar>
    </Screen>
  );
}
