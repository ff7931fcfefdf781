import { TextField } from '@shared/components/forms/TextField';
import { Card } from '@shared/components/Layout';
import { inspectorForm } from '@shared/services/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsForm } from './SettingsForm';

export function InspectorScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <SettingsForm title={t('inspector.title')} spec={inspectorForm}>
      {(form) => (
        <Card>
          <TextField form={form} name="displayName" kind="name" label={t('inspector.name')} />
          <TextField form={form} name="licenceNo" kind="name" label={t('inspector.licence')} />
        </Card>
      )}
    </SettingsForm>
  );
}
