import { TextField } from '@shared/components/forms/TextField';
import { Card } from '@shared/components/Layout';
import type { OpenForm } from '@shared/hooks/useStoredForm';
import type { FindingFields } from '@shared/services/findings';
import type { Suggestions } from '@shared/services/suggestions';
import type { Gap } from '@termite/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { WordingChips } from '../wordings/WordingChips';
import { JudgementFields } from './JudgementFields';
import { LocationChips } from './LocationChips';

interface Props {
  findingId: string;
  categoryId: string;
  form: OpenForm<FindingFields>;
  suggestions: Suggestions;
  readOnly: boolean;
  fix?: Gap;
}

/** What was found and where. */
export function WordsCards({ findingId, categoryId, suggestions, fix, ...field }: Props): ReactNode {
  const { t } = useTranslation();
  const { form, readOnly } = field;
  return (
    <>
      <Card>
        {!readOnly && (
          <WordingChips
            form={form}
            findingId={findingId}
            categoryId={categoryId}
            wordings={suggestions.wordings}
          />
        )}
        <TextField {...field} name="title" label={t('finding.field.title')} autoFocus={fix === 'title'} />
        <TextField
          {...field}
          name="location"
          label={t('finding.field.location')}
          autoFocus={fix === 'location'}
        />
        {!readOnly && <LocationChips form={form} recent={suggestions.recentLocations} />}
      </Card>
      <Card>
        <TextField {...field} name="details" kind="paragraphs" label={t('finding.field.details')} />
        <JudgementFields {...field} />
      </Card>
    </>
  );
}
