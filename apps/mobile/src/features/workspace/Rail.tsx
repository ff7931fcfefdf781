import { AppText } from '@shared/components/AppText';
import { Icon, type IconName } from '@shared/components/Icon';
import { Divider } from '@shared/components/Layout';
import { Tappable } from '@shared/components/Tappable';
import { useColumns } from '@shared/hooks/useColumns';
import type { Workspace } from '@shared/services/workspace';
import { colors, tones } from '@shared/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { RailFrame } from './RailFrame';
import { styles } from './workspaceStyles';

const WIDTH = { phone: 86, tablet: 124 };
/** Past this, larger labels would leave no room for the pane. */
const LARGEST_TEXT = 1.25;

const FIXED_ICONS = {
  building: 'home-outline',
  diagram: 'floor-plan',
  pricing: 'tag-outline',
  payment: 'cash',
  submit: 'send-outline',
} as const;

interface Props {
  workspace: Workspace;
  pane: string;
  onOpen(pane: string): void;
}

export function Rail({ workspace: { categories, findings }, pane, onOpen }: Props): ReactNode {
  const { t } = useTranslation();

  const { fontScale } = useWindowDimensions();
  const width =
    (useColumns() === 2 ? WIDTH.tablet : WIDTH.phone) * Math.min(Math.max(fontScale, 1), LARGEST_TEXT);

  function item(id: string, icon: IconName, label: string, count?: number): ReactNode {
    const selected = id === pane;
    const ink = selected ? colors.onColor : tones.neutral.ink;
    const name = count === undefined ? label : t('workspace.railItem', { label, count });
    return (
      <Tappable
        key={id}
        role="tab"
        aria-selected={selected}
        aria-label={name}
        onPress={() => onOpen(id)}
        style={[styles.item, selected && styles.selectedItem]}
      >
        <Icon name={icon} size={26} color={ink} />
        <AppText
          face="badge"
          color={ink}
          centered
          numberOfLines={2}
          maxFontSizeMultiplier={LARGEST_TEXT}
          style={styles.label}
        >
          {label}
        </AppText>
        {count !== undefined && (
          <View style={[styles.badge, count > 0 && styles.filledBadge]}>
            <AppText
              face="badge"
              color={count > 0 ? colors.onColor : tones.neutral.ink}
              maxFontSizeMultiplier={LARGEST_TEXT}
            >
              {count}
            </AppText>
          </View>
        )}
      </Tappable>
    );
  }
  const fixed = (id: keyof typeof FIXED_ICONS): ReactNode => item(id, FIXED_ICONS[id], t(`${id}.title`));

  return (
    <RailFrame width={width} showEnd={pane === 'submit'}>
      <View role="tablist" aria-label={t('workspace.sections')} style={styles.items}>
        {fixed('building')}
        <Divider />
        {categories.map(({ id, iconKey, name }) =>
          item(id, iconKey, name, findings.filter(({ categoryId }) => categoryId === id).length),
        )}
        <Divider />
        {(['diagram', 'pricing', 'payment', 'submit'] as const).map(fixed)}
      </View>
    </RailFrame>
  );
}
