import { IconButton } from '@shared/components/Button';
import { QueueBanner } from '@shared/components/QueueBanner';
import { Screen } from '@shared/components/Screen';
import { showError } from '@shared/hooks/useAction';
import { useServices } from '@shared/hooks/useServices';
import { useWorkspace } from '@shared/hooks/useWorkspace';
import type { ScreenProps } from '@shared/routes';
import { startInspection } from '@shared/services/inspections';
import type { Workspace } from '@shared/services/workspace';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BuildingPane } from '../building/BuildingPane';
import { DiagramPane } from '../diagram/DiagramPane';
import { CategoryPane } from '../findings/CategoryPane';
import { PaymentPane } from '../payment/PaymentPane';
import { PricingPane } from '../pricing/PricingPane';
import { SubmitPane } from '../submit/SubmitPane';
import { Rail } from './Rail';
import { styles } from './workspaceStyles';

const FIXED_PANES: Record<
  string,
  (props: { workspace: Workspace; onOpen(pane: string): void }) => ReactNode
> = {
  building: BuildingPane,
  diagram: DiagramPane,
  pricing: PricingPane,
  payment: PaymentPane,
  submit: SubmitPane,
};

/** The pane that was asked for if it is still there, or else where the work is. */
function shownPane({ inspection, categories }: Workspace, wanted = ''): string {
  if (wanted in FIXED_PANES || categories.some(({ id }) => id === wanted)) return wanted;
  return inspection.locked ? 'submit' : (categories[0]?.id ?? 'building');
}

export function WorkspaceScreen({ route, navigation }: ScreenProps<'Workspace'>): ReactNode {
  const { t } = useTranslation();
  const ctx = useServices();
  const { inspectionId } = route.params;
  const workspace = useWorkspace(inspectionId);
  const scheduled = workspace?.inspection.status === 'scheduled';
  useEffect(
    () => void (scheduled && startInspection(ctx, inspectionId).catch(showError)),
    [scheduled, ctx, inspectionId],
  );
  if (!workspace) return null;

  const { inspection, categories } = workspace;
  const pane = shownPane(workspace, route.params.pane);
  const open = (next: string): void => navigation.setParams({ pane: next });
  const FixedPane = FIXED_PANES[pane];
  const category = categories.find(({ id }) => id === pane);
  const status = t(`status.${inspection.status}`);
  return (
    <Screen
      title={inspection.street}
      subtitle={inspection.locked ? t('workspace.locked', { status }) : status}
      action={
        <IconButton
          look="onColor"
          icon="format-list-checks"
          label={t('review.title')}
          onPress={() => navigation.navigate('Review', { inspectionId })}
        />
      }
    >
      <QueueBanner />
      <View style={styles.split}>
        <Rail workspace={workspace} pane={pane} onOpen={open} />
        <View key={pane} style={styles.pane}>
          {FixedPane && <FixedPane workspace={workspace} onOpen={open} />}
          {category && <CategoryPane workspace={workspace} category={category} />}
        </View>
      </View>
    </Screen>
  );
}
