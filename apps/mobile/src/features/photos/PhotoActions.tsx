import { useNavigation } from '@react-navigation/native';
import { Row } from '@shared/components/Layout';
import { PickSheet } from '@shared/components/PickSheet';
import { ToolButton } from '@shared/components/ToolButton';
import { useServices } from '@shared/hooks/useServices';
import type { Photo } from '@shared/services/findingRows';
import { movePhoto, removePhoto, restorePhoto, shiftPhoto } from '@shared/services/photos';
import type { Workspace } from '@shared/services/workspace';
import { offerUndo } from '@shared/utils/offerUndo';
import { showToast } from '@store/toast';
import { LIMITS } from '@termite/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { asOption } from '../findings/findingName';

interface Props {
  workspace: Workspace;
  photos: Photo[];
  photo: Photo;
  onShow(photoId: string): void;
}

export function PhotoActions({ workspace, photos, photo, onShow }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ctx = useServices();
  const [moving, setMoving] = useState(false);
  const { id, findingId } = photo;
  const index = photos.indexOf(photo);
  const others = workspace.findings.filter(
    (finding) => finding.id !== findingId && finding.photos.length < LIMITS.photosPerFinding,
  );

  function showNeighbour(): void {
    const neighbour = photos[index + 1] ?? photos[index - 1];
    if (neighbour) onShow(neighbour.id);
    else navigation.goBack();
  }

  async function move(toFindingId: string): Promise<void> {
    await movePhoto(ctx, id, toFindingId);
    showNeighbour();
    showToast({
      message: t('photos.moved'),
    });
  }

  async function remove(): Promise<void> {
    await removePhoto(ctx, id);
    showNeighbour();
    offerUndo(ctx, id, t('photos.removed'), restorePhoto);
  }

  return (
    <Row gap="xs">
      <ToolButton
        icon="arrow-top-right"
        label={t('marks.open')}
        disabled={!photo.size}
        onPress={() => navigation.navigate('Marks', { findingId, photoId: id })}
      />
      <ToolButton
        icon="page-first"
        label={t('photos.earlier')}
        disabled={index === 0}
        onPress={() => shiftPhoto(ctx, id, -1)}
      />
      <ToolButton
        icon="page-last"
        label={t('photos.later')}
        disabled={index === photos.length - 1}
        onPress={() => shiftPhoto(ctx, id, 1)}
      />
      <ToolButton icon="file-move-outline" label={t('photos.move')} onPress={() => setMoving(true)} />
      <ToolButton icon="trash-can-outline" label={t('remove')} onPress={remove} />
      {moving && (
        <PickSheet
          title={t('photos.moveTo')}
          options={others.map(asOption)}
          empty={t('photos.nowhereToMove')}
          onPick={move}
          onClose={() => setMoving(false)}
        />
      )}
    </Row>
  );
}
