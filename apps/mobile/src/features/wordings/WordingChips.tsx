import { useNavigation } from '@react-navigation/native';
import { IconButton } from '@shared/components/Button';
import { Chip } from '@shared/components/Chip';
import { FieldFrame } from '@shared/components/forms/FieldFrame';
import { Column, Row, Strip } from '@shared/components/Layout';
import { useServices } from '@shared/hooks/useServices';
import type { OpenForm } from '@shared/hooks/useStoredForm';
import type { FindingSummary } from '@shared/services/findingRows';
import type { FindingFields } from '@shared/services/findings';
import type { Wording } from '@shared/services/wordings';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { applyWording } from './applyWording';

const MOST_CHIPS = 12;

interface Props {
  form: OpenForm<FindingFields>;
  finding: FindingSummary;
  wordings: Wording[];
}

/** The category's most used entries, each one tap from filling the finding. */
export function WordingChips({ form, finding: { id: findingId, categoryId }, wordings }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ctx = useServices();
  const offered = wordings.filter((wording) => wording.categoryId === categoryId).slice(0, MOST_CHIPS);
  const usedTitle = useWatch({
    control: form.state.control,
    name: 'title',
    compute: (title) => (wordings.some((wording) => wording.title === title) ? title : ''),
  });
  return (
    <FieldFrame label={t('wording.quickFill')}>
      <Row>
        <IconButton
          look="soft"
          icon="magnify"
          label={t('wording.search')}
          onPress={() => navigation.navigate('Wordings', { fill: { findingId, categoryId } })}
        />
        <Column grow>
          <Strip>
            {offered.map((wording) => (
              <Chip
                key={wording.id}
                label={wording.title}
                selected={wording.title === usedTitle}
                onPress={() => applyWording(ctx, findingId, wording, wordings).then(form.reload)}
                style={{ maxWidth: 132 }}
              />
            ))}
          </Strip>
        </Column>
      </Row>
    </FieldFrame>
  );
}
