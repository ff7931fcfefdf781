import { AppText } from '@shared/components/AppText';
import { Pill } from '@shared/components/Chip';
import { EmptyState } from '@shared/components/EmptyState';
import { Icon } from '@shared/components/Icon';
import { Column, Heading, Row, surfaces } from '@shared/components/Layout';
import { List, TypingScroll } from '@shared/components/Scroll';
import { Tappable } from '@shared/components/Tappable';
import { useStoredForm } from '@shared/hooks/useStoredForm';
import { costForm } from '@shared/services/costs';
import type { FindingSummary } from '@shared/services/findingRows';
import type { Workspace } from '@shared/services/workspace';
import { colors, space } from '@shared/theme';
import { isBlank } from '@termite/domain';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type FlatList } from 'react-native';
import { numberedTitle } from '../findings/findingName';
import { CostEditor } from './CostEditor';
import { CostLabel } from './CostLabel';
import { styles } from './pricingStyles';
import { TotalsCard } from './TotalsCard';

interface OpenCostProps {
  workspace: Workspace;
  finding: FindingSummary;
  onShown(): void;
}

function OpenCost({ onShown, ...cost }: OpenCostProps): ReactNode {
  const form = useStoredForm(costForm, cost.finding.id);
  const shown = useRef(false);
  function laidOut(): void {
    if (!shown.current) onShown();
    shown.current = true;
  }
  return (
    form && (
      <View onLayout={laidOut}>
        <CostEditor {...cost} form={form} />
      </View>
    )
  );
}

export function PricingPane({ workspace }: { workspace: Workspace }): ReactNode {
  const { t } = useTranslation();
  const [openId, setOpenId] = useState<string | null>(null);
  const list = useRef<FlatList<FindingSummary>>(null);
  const { findings, inspection } = workspace;
  // A row at the bottom of the screen would otherwise open out of sight.
  const reveal = (item: FindingSummary): void => list.current?.scrollToItem({ item, viewOffset: space.sm });

  function render(finding: FindingSummary): ReactNode {
    const open = finding.id === openId;
    return (
      <View style={surfaces.row}>
        <Tappable
          aria-expanded={open}
          onPress={() => setOpenId(open ? null : finding.id)}
          style={styles.summary}
        >
          <AppText face="row">{numberedTitle(finding)}</AppText>
          <AppText quiet numberOfLines={open ? undefined : 4}>
            {isBlank(finding.recommendation) ? t('pricing.noRecommendation') : finding.recommendation}
          </AppText>
          <Row wrap gap="xs">
            <Pill label={t(`terms.section.${finding.section}`)} />
            {finding.hasDraft && <Pill label={t('finding.hasError')} tone="bad" />}
            <CostLabel finding={finding} findings={findings} />
            {!inspection.locked && (
              <Icon name={open ? 'chevron-up' : 'pencil-outline'} size={18} color={colors.blue} />
            )}
          </Row>
        </Tappable>
        {open && <OpenCost workspace={workspace} finding={finding} onShown={() => reveal(finding)} />}
      </View>
    );
  }

  return (
    <List
      ref={list}
      testID="pricing"
      data={findings}
      render={render}
      renderScrollComponent={(props) => <TypingScroll {...props} />}
      ListHeaderComponent={
        <Column>
          <Heading>{t('pricing.title')}</Heading>
          <TotalsCard workspace={workspace} />
        </Column>
      }
      ListEmptyComponent={
        <EmptyState icon="tag-outline" title={t('pricing.empty')} hint={t('pricing.emptyHint')} />
      }
    />
  );
}
