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
import { colors } from '@shared/theme';
import { isBlank } from '@termite/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { numberedTitle } from '../findings/findingName';
import { CostEditor } from './CostEditor';
import { CostLabel } from './CostLabel';
import { styles } from './pricingStyles';
import { TotalsCard } from './TotalsCard';

function OpenCost(props: { workspace: Workspace; finding: FindingSummary }): ReactNode {
  const form = useStoredForm(costForm, props.finding.id);
  return form && <CostEditor {...props} form={form} />;
}

export function PricingPane({ workspace }: { workspace: Workspace }): ReactNode {
  const { t } = useTranslation();
  const [openId, setOpenId] = useState<string | null>(null);
  const { findings, inspection } = workspace;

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
        {open && <OpenCost workspace={workspace} finding={finding} />}
      </View>
    );
  }

  return (
    <List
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
