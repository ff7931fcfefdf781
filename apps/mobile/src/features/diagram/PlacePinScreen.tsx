import { Button } from '@shared/components/Button';
import { Column } from '@shared/components/Layout';
import { ActionBar, Screen } from '@shared/components/Screen';
import { useWorkspace } from '@shared/hooks/useWorkspace';
import type { ScreenProps } from '@shared/routes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DiagramPane } from './DiagramPane';

/** The Diagram section in placement mode, opened over a finding and returning to it. */
export function PlacePinScreen({ route, navigation }: ScreenProps<'PlacePin'>): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace(route.params.inspectionId);
  return (
    <Screen title={t('diagram.title')}>
      <Column grow>
        {workspace && <DiagramPane workspace={workspace} placeFindingId={route.params.findingId} />}
      </Column>
      <ActionBar>
        <Button main label={t('diagram.backToFinding')} onPress={() => navigation.goBack()} />
      </ActionBar>
    </Screen>
  );
}
