import { useRecords } from '@shared/hooks/useRecords';
import { useServices } from '@shared/hooks/useServices';
import { useStoredForm, type OpenForm } from '@shared/hooks/useStoredForm';
import { useWorkspace } from '@shared/hooks/useWorkspace';
import { feelSaved } from '@shared/platform/haptics';
import type { FindingRef, ScreenProps } from '@shared/routes';
import type { Category } from '@shared/services/categories';
import { costForm, type CostFields } from '@shared/services/costs';
import type { FindingSummary } from '@shared/services/findingRows';
import { closeFinding, findingForm, keepFinding, type FindingFields } from '@shared/services/findings';
import { remember } from '@shared/services/inspectors';
import { loadSuggestions, type Suggestions } from '@shared/services/suggestions';
import type { Workspace } from '@shared/services/workspace';
import { flushUnsaved } from '@store/unsaved';
import { useEffect } from 'react';

export interface Editor {
  workspace: Workspace;
  finding: FindingSummary;
  category: Category | undefined;
  suggestions: Suggestions;
  words: OpenForm<FindingFields>;
  cost: OpenForm<CostFields>;
  /** Everything is stored already, so this only checks it. False if a field has an error. */
  save(): Promise<boolean>;
  /** Turns this screen to another finding. */
  switchTo(findingId: string): void;
}

/** Null until everything that the editor shows has loaded. */
export function useEditor(
  { inspectionId, findingId }: FindingRef,
  navigation: ScreenProps<'FindingEditor'>['navigation'],
): Editor | null {
  const ctx = useServices();
  const workspace = useWorkspace(inspectionId);
  const suggestions = useRecords('suggestions', loadSuggestions, findingId);
  const words = useStoredForm(findingForm, findingId);
  const cost = useStoredForm(costForm, findingId);

  useEffect(() => {
    // If either fails, the disk is full: typing says so, and the next launch tidies up.
    remember(ctx, 'openFindingId', findingId).catch(() => undefined);
    return navigation.addListener(
      'beforeRemove',
      () => void closeFinding(ctx, findingId).catch(() => undefined),
    );
  }, [ctx, findingId, navigation]);

  const finding = workspace?.findings.find(({ id }) => id === findingId);
  if (!workspace || !finding || !suggestions || !words || !cost) return null;
  return {
    workspace,
    finding,
    category: workspace.categories.find(({ id }) => id === finding.categoryId),
    suggestions,
    words,
    cost,
    async save() {
      if (!(await words.submit()) || !(await cost.submit())) return false;
      await flushUnsaved();
      await keepFinding(ctx, findingId);
      feelSaved();
      return true;
    },
    switchTo: (next) => navigation.setParams({ findingId: next, fix: undefined }),
  };
}
