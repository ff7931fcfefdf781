import { useNavigation } from '@react-navigation/native';
import { IconButton } from '@shared/components/Button';
import { Chip } from '@shared/components/Chip';
import { FieldFrame } from '@shared/components/forms/FieldFrame';
import { Column, Row, Strip } from '@shared/components/Layout';
import { useServices } from '@shared/hooks/useServices';
import type { OpenForm } from '@shared/hooks/useStoredForm';

import type { FindingFields } from '@shared/services/findings';
import type { Wording } from '@shared/services/wordings';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PixelRatio, useWindowDimensions } from 'react-native';
import { applyWording } from './applyWording';

const MOST_CHIPS = 12;
/** On a shorter screen, a second row would push the location chips out of sight. */
const ROOM_FOR_TWO_ROWS = 720;

/** About as wide as the longer line of the title's best split, so that more chips fit and none is cut short. */
function widthForTwoLines(title: string): number {
  const splits = Array.from(title.matchAll(/ |$/g), ({ index }) => Math.max(index, title.length - index - 1));
  return Math.min(260, 40 + 7.4 * PixelRatio.getFontScale() * Math.min(...splits));
}

interface Props {
  form: OpenForm<FindingFields>;
  findingId: string;
  categoryId: string;
  wordings: Wording[];
}

/** The category's most used entries, each one tap from filling the finding. */
export function WordingChips({ form, findingId, categoryId, wordings }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ctx = useServices();
  const offered = wordings.filter((wording) => wording.categoryId === categoryId).slice(0, MOST_CHIPS);
  const usedTitle = useWatch({
    control: form.state.control,
    name: 'title',
    compute: (title) => (wordings.some((wording) => wording.title === title) ? title : ''),
  });
  const rows = useWindowDimensions().height >= ROOM_FOR_TWO_ROWS ? 2 : 1;
  const search = (): void => navigation.navigate('Wordings', { fill: { findingId, categoryId } });
  const chips = [
    <IconButton key="search" look="soft" icon="magnify" label={t('wording.search')} onPress={search} />,
    ...offered.map((wording) => (
      <Chip
        key={wording.id}
        label={wording.title}
        selected={wording.title === usedTitle}
        onPress={() => applyWording(ctx, findingId, wording, wordings).then(form.reload)}
        style={{ maxWidth: widthForTwoLines(wording.title) }}
      />
    )),
  ];
  return (
    <FieldFrame label={t('wording.quickFill')}>
      <Strip>
        <Column gap="sm">
          {Array.from({ length: rows }, (_, row) => (
            <Row key={row}>{chips.filter((__, index) => index % rows === row)}</Row>
          ))}
        </Column>
      </Strip>
    </FieldFrame>
  );
}
