import { FormScreen } from '@shared/components/forms/FormScreen';
import { TextField } from '@shared/components/forms/TextField';
import { Card } from '@shared/components/Layout';
import { useFields } from '@shared/hooks/useFields';
import { useServices } from '@shared/hooks/useServices';
import type { ScreenProps } from '@shared/routes';
import { resendReport } from '@shared/services/submission';
import { sendNow } from '@store/queue';
import { parseEmail } from '@termite/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

const FIELDS = { email: parseEmail };

export function ResendReportScreen({ route }: ScreenProps<'ResendReport'>): ReactNode {
  const { t } = useTranslation();
  const ctx = useServices();
  const { inspectionId, refused } = route.params;
  const form = useFields(FIELDS, { initial: { email: refused } });
  return (
    <FormScreen
      title={t('report.correct')}
      form={form}
      saveLabel={t('report.sendAgain')}
      onSave={({ email }) => resendReport(ctx, inspectionId, refused, email).then(sendNow)}
    >
      <Card>
        <TextField
          form={form}
          name="email"
          kind="email"
          label={t('signIn.email')}
          hint={t('report.sendAgainHint')}
          autoFocus
        />
      </Card>
    </FormScreen>
  );
}
