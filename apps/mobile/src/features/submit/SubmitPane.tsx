import type { Workspace } from '@shared/services/workspace';
import type { ReactNode } from 'react';
import { Checklist } from './Checklist';
import { ReportStatus } from './ReportStatus';

export function SubmitPane(props: { workspace: Workspace; onOpen(pane: string): void }): ReactNode {
  return props.workspace.inspection.locked ? (
    <ReportStatus workspace={props.workspace} />
  ) : (
    <Checklist {...props} />
  );
}
