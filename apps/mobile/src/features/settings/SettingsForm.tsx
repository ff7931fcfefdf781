import { AppText } from '@shared/components/AppText';
import { Screen } from '@shared/components/Screen';
import { Scroll } from '@shared/components/Scroll';
import type { Form } from '@shared/hooks/useFields';
import { useServices } from '@shared/hooks/useServices';
import { useStoredForm } from '@shared/hooks/useStoredForm';
import type { Fields, StoredForm } from '@shared/services/storedForm';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface Props<F extends Fields> {
  title: string;
  spec: StoredForm<F>;
  children(form: Form<F>): ReactNode;
}

/** A screen of the inspector's own settings, saved as they are typed. */
export function SettingsForm<F extends Fields>({ title, spec, children }: Props<F>): ReactNode {
  const { t } = useTranslation();
  const form = useStoredForm(spec, useServices().inspectorId);
  return (
    <Screen title={title}>
      {form && (
        <Scroll>
          {children(form)}
          <AppText face="caption" quiet centered>
            {t('settings.autosaved')}
          </AppText>
        </Scroll>
      )}
    </Screen>
  );
}
