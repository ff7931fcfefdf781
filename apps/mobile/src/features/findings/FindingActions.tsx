import { useNavigation } from '@react-navigation/native';
import { Button } from '@shared/components/Button';
import { Card } from '@shared/components/Layout';
import { ListRow } from '@shared/components/ListRow';
import { PickSheet } from '@shared/components/PickSheet';
import { useServices } from '@shared/hooks/useServices';
import { duplicateFinding, moveFinding, removeFinding, restoreFinding } from '@shared/services/findings';
import { saveFindingAsWording } from '@shared/services/wordings';
import { offerUndo } from '@shared/utils/offerUndo';
import { showToast } from '@store/toast';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Editor } from './useEditor';

export function FindingActions({ editor }: { editor: Editor }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ctx = useServices();
  const [moving, setMoving] = useState(false);
  const { workspace, finding } = editor;
  const { id, number } = finding;

  async function duplicate(): Promise<void> {
    if (!(await editor.save())) return;
    editor.switchTo(await duplicateFinding(ctx, id));
    showToast({ message: t('finding.duplicated', { number }) });
  }

  async function move(categoryId: string): Promise<void> {
    await moveFinding(ctx, id, categoryId);
    await Promise.all([editor.words.reload(), editor.cost.reload()]);
  }

  async function saveAsWording(): Promise<void> {
    if (!(await editor.words.submit())) return;
    await saveFindingAsWording(ctx, id);
    showToast({ message: t('wording.added') });
  }

  async function remove(): Promise<void> {
    await removeFinding(ctx, id);
    navigation.goBack();
    offerUndo(ctx, id, t('finding.deleted', { number }), restoreFinding);
  }

  const otherCategories = workspace.categories.filter(
    (category) => !category.archived && category.id !== finding.categoryId,
  );
  return (
    <>
      <Card gap="xs">
        <ListRow
          flat
          icon="map-marker-outline"
          title={t('finding.place')}
          detail={finding.pin ? t('finding.placed') : undefined}
          onPress={() =>
            navigation.navigate('PlacePin', { inspectionId: workspace.inspection.id, findingId: id })
          }
        />
        <ListRow flat icon="content-copy" title={t('finding.duplicate')} onPress={duplicate} />
        <ListRow flat icon="folder-move-outline" title={t('finding.move')} onPress={() => setMoving(true)} />
        <ListRow flat icon="bookmark-plus-outline" title={t('wording.saveFinding')} onPress={saveAsWording} />
      </Card>
      <Button look="softRed" icon="trash-can-outline" label={t('finding.delete')} onPress={remove} />
      {moving && (
        <PickSheet
          title={t('finding.move')}
          options={otherCategories.map((category) => ({
            id: category.id,
            title: category.name,
            icon: category.iconKey,
          }))}
          empty={t('finding.noOtherCategory')}
          onPick={move}
          onClose={() => setMoving(false)}
        />
      )}
    </>
  );
}
