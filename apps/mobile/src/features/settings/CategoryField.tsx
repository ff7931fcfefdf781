import { SelectField } from '@shared/components/forms/SelectField';
import type { Form } from '@shared/hooks/useFields';
import type { Parser } from '@termite/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCategories } from './useCategories';

/** A choice of category. An archived one is offered only to the record that has it, `current`. */
export function CategoryField<F extends { categoryId: Parser<string> }>({
  form,
  current,
}: {
  form: Form<F>;
  current?: string;
}): ReactNode {
  const { t } = useTranslation();
  const options = (useCategories() ?? [])
    .filter(({ id, archived }) => !archived || id === current)
    .map(({ id, name }) => ({ value: id, label: name }));
  return <SelectField chips form={form} name="categoryId" label={t('category.one')} options={options} />;
}
