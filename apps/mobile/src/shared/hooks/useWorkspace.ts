import { loadWorkspace, type Workspace } from '../services/workspace';
import { useRecords } from './useRecords';

export function useWorkspace(inspectionId: string): Workspace | undefined {
  return useRecords('workspace', loadWorkspace, inspectionId);
}
