import { AppText } from '@shared/components/AppText';
import { Button } from '@shared/components/Button';
import { Row } from '@shared/components/Layout';
import { usePermissionNotice } from '@shared/hooks/usePermissionNotice';
import { useServices } from '@shared/hooks/useServices';
import { setBackground } from '@shared/services/diagram';
import { pickArtwork } from '@shared/utils/pickArtwork';
import { confirm } from '@store/dialog';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface Props {
  inspectionId: string;
  hasBackground: boolean;
  onImported(): void;
}

export function ImportControls({ inspectionId, hasBackground, onImported }: Props): ReactNode {
  const { t } = useTranslation();
  const ctx = useServices();
  const { notice, guard } = usePermissionNotice();

  async function store(uri: string): Promise<void> {
    if (
      hasBackground &&
      !(await confirm(t('diagram.replaceQuestion'), t('diagram.strokesStay'), t('replace'), 'warning'))
    )
      return;
    await setBackground(ctx, inspectionId, uri);
    onImported();
  }

  async function remove(): Promise<void> {
    if (await confirm(t('diagram.removeQuestion'), t('diagram.strokesStay'), t('remove')))
      await setBackground(ctx, inspectionId, null);
  }

  return (
    <>
      {notice || (
        <AppText face="caption" quiet>
          {t('diagram.hint.import')}
        </AppText>
      )}
      <Row>
        <Button main grow label={t('diagram.chooseImage')} onPress={() => guard(() => pickArtwork(store))} />
        {hasBackground && <Button main look="softRed" label={t('remove')} onPress={remove} />}
      </Row>
    </>
  );
}
