import { useNavigation } from '@react-navigation/native';
import { AppText } from '@shared/components/AppText';
import { Button, IconButton } from '@shared/components/Button';
import { Pill } from '@shared/components/Chip';
import { Row, surfaces } from '@shared/components/Layout';
import { StatusPill } from '@shared/components/StatusPill';
import { Tappable } from '@shared/components/Tappable';
import { useServices } from '@shared/hooks/useServices';
import { loadSends, retrySends } from '@shared/outbox/queue';
import type { DashboardRow } from '@shared/services/dashboard';
import { deleteInspection } from '@shared/services/inspections';
import { isLocked } from '@shared/services/lock';
import { confirm } from '@store/dialog';
import { sendNow } from '@store/queue';
import { formatDayAndTime } from '@termite/domain';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { styles } from './dashboardStyles';

/** Edit and Delete are on the row, because opening an inspection starts it. */
export const InspectionCard = memo(function InspectionCard({ row }: { row: DashboardRow }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ctx = useServices();
  const { id: inspectionId, street, status } = row;

  async function remove(): Promise<void> {
    const count = (await loadSends(ctx)).filter((send) => send.inspectionId === inspectionId).length;
    const cancels = count > 0 ? ` ${t('inspection.deleteCancels', { count })}` : '';
    const consequence = t('inspection.deleteConsequence', { street }) + cancels;
    if (await confirm(t('inspection.deleteQuestion'), consequence, t('delete')))
      await deleteInspection(ctx, inspectionId);
  }

  return (
    <View style={[surfaces.row, styles.card]}>
      <Tappable onPress={() => navigation.navigate('Workspace', { inspectionId })} style={styles.summary}>
        <AppText face="section" numberOfLines={2}>
          {street}
        </AppText>
        <AppText quiet numberOfLines={2}>{`${row.city} ${row.zip} · ${row.customerName}`}</AppText>
        <AppText face="chip">{formatDayAndTime(row.scheduledAt)}</AppText>
      </Tappable>
      <Row gap="xs" style={styles.footer}>
        <Row grow wrap gap="xs">
          <StatusPill status={status} />
          {Boolean(row.overdue) && <Pill tone="bad" label={t('dashboard.overdue')} />}
          {row.emailState === 'failed' && <Pill tone="bad" label={t('dashboard.mailRefused')} />}
        </Row>
        {status === 'failed' && (
          <Button
            look="soft"
            label={t('retry')}
            onPress={() => retrySends(ctx, 'inspectionId', inspectionId).then(sendNow)}
          />
        )}
        {!isLocked(status) && (
          <>
            <IconButton
              look="plain"
              icon="pencil-outline"
              label={t('editNamed', { name: street })}
              onPress={() => navigation.navigate('InspectionForm', { inspectionId })}
            />
            <IconButton
              look="plain"
              icon="trash-can-outline"
              label={t('deleteNamed', { name: street })}
              onPress={remove}
            />
          </>
        )}
      </Row>
    </View>
  );
});
