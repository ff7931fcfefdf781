import type { InspectionStatus } from '@termite/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../theme';
import { Pill } from './Chip';

const TONES: Record<InspectionStatus, Tone> = {
  scheduled: 'neutral',
  in_progress: 'info',
  submitted: 'warning',
  report_ready: 'good',
  failed: 'bad',
};

export function StatusPill({ status }: { status: InspectionStatus }): ReactNode {
  const { t } = useTranslation();
  return <Pill label={t(`status.${status}`)} tone={TONES[status]} />;
}
