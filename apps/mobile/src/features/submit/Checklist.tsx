import { useNavigation } from '@react-navigation/native';
import { AppText } from '@shared/components/AppText';
import { Button } from '@shared/components/Button';
import { Card, Heading } from '@shared/components/Layout';
import { CheckRow, ListRow } from '@shared/components/ListRow';
import { Notice } from '@shared/components/Notice';
import { ActionBar } from '@shared/components/Screen';
import { Scroll } from '@shared/components/Scroll';
import { useRecords } from '@shared/hooks/useRecords';
import { useServices } from '@shared/hooks/useServices';
import { feelSaved } from '@shared/platform/haptics';
import { confirmNoFindings } from '@shared/services/inspections';
import { finishStagedPhotos } from '@shared/services/pictures';
import { loadReadiness, submitInspection, type Unfinished } from '@shared/services/submission';
import type { Workspace } from '@shared/services/workspace';
import { confirm, tell } from '@store/dialog';
import { sendNow } from '@store/queue';
import { flushUnsaved } from '@store/unsaved';
import { CHECKLIST, gapsIn, reportRecipients, type ChecklistItem } from '@termite/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function Checklist({
  workspace,
  onOpen,
}: {
  workspace: Workspace;
  onOpen(pane: string): void;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ctx = useServices();
  const { inspection, findings, categories } = workspace;
  const inspectionId = inspection.id;
  const readiness = useRecords('readiness', loadReadiness, inspectionId);
  if (!readiness) return null;

  const recipients = reportRecipients(inspection).join('\n');
  const incomplete = findings.filter((finding) => gapsIn(finding, findings).length > 0).length;
  const fixes: Record<ChecklistItem | 'inspector', () => void> = {
    building: () => onOpen('building'),
    findings: () => onOpen(categories[0]?.id ?? ''),
    diagram: () => onOpen('diagram'),
    letterhead: () => navigation.navigate('Letterhead'),
    inspector: () => navigation.navigate('Inspector'),
  };
  const describe = (item: Unfinished): string =>
    'number' in item
      ? t(`submit.unfinished.${item.what}`, { number: item.number })
      : t(`submit.unfinished.${item.what}`);
  const fix = (item: Unfinished): void =>
    'findingId' in item
      ? navigation.navigate('FindingEditor', { inspectionId, findingId: item.findingId })
      : fixes[item.what]();

  async function submit(): Promise<void> {
    await Promise.all([flushUnsaved(), finishStagedPhotos(ctx)]);
    const { unmet, unfinished } = await loadReadiness(ctx, inspectionId);
    const blockers = [...unmet.map((item) => t(`submit.todo.${item}`)), ...unfinished.map(describe)];
    if (blockers.length > 0) return tell(t('submit.blocked'), blockers.join('\n'));
    if (
      !(await confirm(
        t('submit.question'),
        t('submit.consequence', { recipients }),
        t('submit.title'),
        'info',
      ))
    )
      return;
    await submitInspection(ctx, inspectionId);
    feelSaved();
    sendNow();
  }

  return (
    <>
      <Scroll>
        <Heading>{t('submit.title')}</Heading>
        <Card gap="sm">
          {CHECKLIST.map((item) => {
            const done = !readiness.unmet.includes(item);
            const title = t(`submit.item.${item}`);
            return (
              <ListRow
                key={item}
                flat
                icon={done ? 'check-bold' : 'close'}
                tone={done ? 'good' : 'bad'}
                title={title}
                aria-label={t(done ? 'submit.done' : 'submit.notDone', { title })}
                onPress={fixes[item]}
              />
            );
          })}
          {findings.length === 0 && (
            <CheckRow
              label={t('submit.noFindings')}
              checked={inspection.noFindingsConfirmed}
              onChange={(checked) => confirmNoFindings(ctx, inspectionId, checked)}
            />
          )}
        </Card>
        {readiness.unfinished.map((item) => (
          <Notice
            key={describe(item)}
            tone="bad"
            text={describe(item)}
            action={t('submit.fix')}
            onPress={() => fix(item)}
          />
        ))}
        {incomplete > 0 && (
          <Notice
            tone="warning"
            text={t('submit.incomplete', { count: incomplete })}
            action={t('review.short')}
            onPress={() => navigation.navigate('Review', { inspectionId })}
          />
        )}
        <Card title={t('sendTo')} gap="sm">
          <AppText>{recipients}</AppText>
          <Button
            look="soft"
            label={t('inspection.edit')}
            onPress={() => navigation.navigate('InspectionForm', { inspectionId })}
          />
        </Card>
      </Scroll>
      <ActionBar bare>
        <Button main icon="send" label={t('submit.action')} onPress={submit} />
      </ActionBar>
    </>
  );
}
