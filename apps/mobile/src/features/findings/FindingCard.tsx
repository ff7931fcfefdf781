import { useNavigation } from '@react-navigation/native';
import { AppText } from '@shared/components/AppText';
import { Pill } from '@shared/components/Chip';
import { MarkedPhoto } from '@shared/components/drawing/MarkedPhoto';
import { Column, Row, surfaces } from '@shared/components/Layout';
import { Tappable } from '@shared/components/Tappable';
import type { FindingSummary } from '@shared/services/findingRows';
import type { Workspace } from '@shared/services/workspace';
import { colors, type Tone } from '@shared/theme';
import { isBlank, type Severity } from '@termite/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CostLabel } from '../pricing/CostLabel';
import { titleOf } from './findingName';
import { styles } from './findingStyles';

const SEVERITY_TONES: Record<Severity, Tone> = { info: 'info', minor: 'warning', major: 'bad' };
const THUMBNAILS_IN_PANE = 3;

interface Props {
  workspace: Workspace;
  finding: FindingSummary;
  /** Adds the category, the recommendation and every photo. */
  full?: boolean;
  children?: ReactNode;
}

export function FindingCard({ workspace, finding, full, children }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { inspection, categories, findings } = workspace;
  const open = (): void =>
    navigation.navigate('FindingEditor', { inspectionId: inspection.id, findingId: finding.id });
  const category = full && categories.find(({ id }) => id === finding.categoryId)?.name;
  const place = [category, finding.location].filter(Boolean).join(' · ');
  const shown = full ? finding.photos : finding.photos.slice(0, THUMBNAILS_IN_PANE);
  const hidden = finding.photos.length - shown.length;
  return (
    <View style={surfaces.row}>
      <Tappable onPress={open} style={styles.summary}>
        <Row style={styles.top}>
          <View style={styles.number}>
            <AppText face="chip" color={colors.onColor}>
              {finding.number}
            </AppText>
          </View>
          <Column grow style={styles.words}>
            <AppText face="row" numberOfLines={3}>
              {titleOf(finding)}
            </AppText>
            {place !== '' && (
              <AppText face="caption" quiet numberOfLines={2}>
                {place}
              </AppText>
            )}
          </Column>
        </Row>
        {shown.length > 0 && (
          <Row wrap gap="xs">
            {shown.map((photo) => (
              <MarkedPhoto key={photo.id} photo={photo} thumbnail style={styles.thumbnail} />
            ))}
            {hidden > 0 && <Pill label={`+${hidden}`} />}
          </Row>
        )}
        {full && !isBlank(finding.recommendation) && (
          <AppText numberOfLines={3}>{finding.recommendation}</AppText>
        )}
        <Row wrap gap="xs">
          <Pill label={t(`terms.severity.${finding.severity}`)} tone={SEVERITY_TONES[finding.severity]} />
          {full && <Pill label={t(`terms.section.${finding.section}`)} />}
          {finding.hasDraft && <Pill label={t('finding.hasError')} tone="bad" />}
          <CostLabel finding={finding} findings={findings} />
        </Row>
      </Tappable>
      {children}
    </View>
  );
}
