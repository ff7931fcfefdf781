import { useNavigation } from '@react-navigation/native';
import { AppText } from '@shared/components/AppText';
import { Button } from '@shared/components/Button';
import { Card, Column, Heading, Row } from '@shared/components/Layout';
import { ActionBar } from '@shared/components/Screen';
import { Scroll } from '@shared/components/Scroll';
import { DeliveryLine, MailPill, SendProblem } from '@shared/components/Sending';
import { StatusPill } from '@shared/components/StatusPill';
import { useRecords } from '@shared/hooks/useRecords';
import { useServices } from '@shared/hooks/useServices';
import { sharePdf } from '@shared/platform/sharePdf';
import { loadSubmission, reopenInspection } from '@shared/services/submission';
import type { Workspace } from '@shared/services/workspace';
import { reportFileName, reportNumber } from '@termite/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export function ReportStatus({ workspace: { inspection } }: { workspace: Workspace }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ctx = useServices();
  const { id: inspectionId, status, street } = inspection;
  const submission = useRecords('submission', loadSubmission, inspectionId);
  if (!submission) return null;

  const { pdfPath, deliveries, sends } = submission;
  return (
    <>
      <Scroll>
        <Heading>{t('report.title', { number: reportNumber(inspectionId) })}</Heading>
        <Card gap="sm">
          <Row>
            <StatusPill status={status} />
          </Row>
          <AppText quiet>{t(pdfPath ? 'report.ready' : 'report.waiting')}</AppText>
          {sends.map((send) => (
            <SendProblem key={send.id} send={send} />
          ))}
          {submission.canReopen && (
            <Button
              look="soft"
              label={t('report.reopen')}
              onPress={() => reopenInspection(ctx, inspectionId)}
            />
          )}
        </Card>
        <Card>
          <Row testID="email-state">
            <AppText face="section" grow>
              {t('report.email')}
            </AppText>
            <MailPill state={submission.emailState} />
          </Row>
          {deliveries.map((delivery) => (
            <Column key={delivery.recipient} gap="sm">
              <DeliveryLine delivery={delivery} />
              {delivery.state === 'failed' && (
                <Button
                  look="soft"
                  label={t('report.correct')}
                  onPress={() =>
                    navigation.navigate('ResendReport', { inspectionId, refused: delivery.recipient })
                  }
                />
              )}
            </Column>
          ))}
        </Card>
      </Scroll>
      {pdfPath && (
        <ActionBar bare>
          <Button
            main
            icon="share-variant"
            label={t('report.share')}
            onPress={() => sharePdf(pdfPath, reportFileName(inspectionId, street))}
          />
        </ActionBar>
      )}
    </>
  );
}
