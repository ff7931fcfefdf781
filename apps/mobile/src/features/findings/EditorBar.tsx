import { useNavigation } from '@react-navigation/native';
import { AppText } from '@shared/components/AppText';
import { Button } from '@shared/components/Button';
import { Row } from '@shared/components/Layout';
import { ActionBar } from '@shared/components/Screen';
import type { usePermissionNotice } from '@shared/hooks/usePermissionNotice';
import { useServices } from '@shared/hooks/useServices';
import { requireCamera } from '@shared/platform/picker';
import { addFinding } from '@shared/services/findings';
import { showToast } from '@store/toast';
import { formatMoney, LIMITS } from '@termite/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { CostLabel } from '../pricing/CostLabel';
import { styles } from './findingStyles';
import type { Editor } from './useEditor';

export function EditorBar({
  editor,
  permissions,
}: {
  editor: Editor;
  permissions: ReturnType<typeof usePermissionNotice>;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ctx = useServices();
  const { workspace, finding, category } = editor;

  async function openCamera(): Promise<void> {
    Keyboard.dismiss();
    await requireCamera();
    navigation.navigate('Camera', { findingId: finding.id });
  }

  async function saveAndNext(): Promise<void> {
    if (!(await editor.save())) return;
    editor.switchTo(await addFinding(ctx, workspace.inspection.id, finding.categoryId));
    showToast({ message: t('finding.saved', { number: finding.number }) });
  }

  const button = { main: true, grow: true, style: styles.barButton };
  return (
    <ActionBar>
      {permissions.notice}
      <Row style={styles.figures}>
        <AppText face="chip" quiet>
          {t('pricing.runningTotal', { total: formatMoney(workspace.totals.totalCents) })}
        </AppText>
        <CostLabel named finding={finding} findings={workspace.findings} />
      </Row>
      <Row>
        <Button
          {...button}
          look="accent"
          icon="camera"
          label={t('photos.photo')}
          aria-label={t('photos.add')}
          disabled={finding.photos.length >= LIMITS.photosPerFinding}
          onPress={() => permissions.guard(openCamera)}
        />
        {!category?.archived && (
          <Button {...button} look="soft" label={t('finding.saveAndNext')} onPress={saveAndNext} />
        )}
        <Button
          {...button}
          label={t('save')}
          onPress={async () => (await editor.save()) && navigation.goBack()}
        />
      </Row>
    </ActionBar>
  );
}
