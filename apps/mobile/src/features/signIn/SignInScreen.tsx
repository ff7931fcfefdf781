import { AppText } from '@shared/components/AppText';
import { Button } from '@shared/components/Button';
import { TextField } from '@shared/components/forms/TextField';
import { Card, Row } from '@shared/components/Layout';
import { Notice } from '@shared/components/Notice';
import { useAction } from '@shared/hooks/useAction';
import { useFields, type Form } from '@shared/hooks/useFields';
import { useRuntime } from '@shared/hooks/useServices';
import { describeError } from '@shared/i18n/describe';
import type { Fields, Values } from '@shared/services/storedForm';
import { useSession } from '@store/session';
import { showToast } from '@store/toast';
import { parseEmail, parseSignInCode } from '@termite/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { signIn } from './session';
import { styles } from './signInStyles';
import { Welcome } from './Welcome';

const EMAIL = { email: parseEmail };
const CODE = { code: parseSignInCode };

/** Sends a one-field form, and shows a failure beside that field. */
function useSend<F extends Fields>(
  form: Form<F>,
  send: (values: Values<F>) => Promise<void>,
): ReturnType<typeof useAction> {
  return useAction(async () => {
    const values = await form.submit();
    const [field = ''] = Object.keys(form.fields);
    if (values)
      await send(values).catch((error: unknown) =>
        form.state.setError(field, { message: describeError(error) }),
      );
  });
}

function EmailStep({ initial, onSent }: { initial: string; onSent(email: string): void }): ReactNode {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const form = useFields(EMAIL, { initial: { email: initial } });
  const { run, running } = useSend(form, ({ email }) => api.requestCode(email).then(() => onSent(email)));
  return (
    <>
      <AppText quiet>{t('signIn.intro')}</AppText>
      <TextField
        form={form}
        name="email"
        kind="email"
        label={t('signIn.email')}
        autoComplete="email"
        onSubmitEditing={run}
      />
      <Button main label={t('signIn.sendCode')} disabled={running} onPress={run} />
    </>
  );
}

function CodeStep({ email, onBack }: { email: string; onBack(): void }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const form = useFields(CODE, { initial: { code: '' } });
  const { run, running } = useSend(form, ({ code }) => signIn(runtime, email, code));
  const resend = (): Promise<void> =>
    runtime.api.requestCode(email).then(() => showToast({ message: t('signIn.resent') }));
  return (
    <>
      <AppText quiet>{t('signIn.codeSent', { email })}</AppText>
      <TextField
        form={form}
        name="code"
        kind="digits"
        label={t('signIn.code')}
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={run}
      />
      <Button main label={t('signIn.action')} disabled={running} onPress={run} />
      <Row>
        <Button grow look="plain" label={t('signIn.resend')} onPress={resend} />
        <Button grow look="plain" label={t('signIn.changeEmail')} onPress={onBack} />
      </Row>
    </>
  );
}

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const inspector = useSession((state) => state.inspector);
  const [step, setStep] = useState({ email: inspector?.email ?? '', sent: false });
  return (
    <Welcome>
      <Card title={t('signIn.title')} style={styles.card}>
        {inspector && <Notice tone="warning" text={t('signIn.expired')} />}
        {step.sent ? (
          <CodeStep email={step.email} onBack={() => setStep({ ...step, sent: false })} />
        ) : (
          <EmailStep initial={step.email} onSent={(email) => setStep({ email, sent: true })} />
        )}
        {inspector && (
          <Button
            look="soft"
            label={t('signIn.workOffline')}
            onPress={() => useSession.setState({ renewing: false })}
          />
        )}
      </Card>
    </Welcome>
  );
}
