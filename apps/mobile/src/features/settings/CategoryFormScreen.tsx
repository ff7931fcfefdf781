import { IconButton } from '@shared/components/Button';
import { FieldFrame, useField } from '@shared/components/forms/FieldFrame';
import { FormScreen } from '@shared/components/forms/FormScreen';
import { TextField } from '@shared/components/forms/TextField';
import { Card, Row } from '@shared/components/Layout';
import { useDraftedForm } from '@shared/hooks/useDraftedForm';
import type { Form } from '@shared/hooks/useFields';
import { useRecords } from '@shared/hooks/useRecords';
import { useRecordId, useServices } from '@shared/hooks/useServices';
import type { ScreenProps } from '@shared/routes';
import { categoryFields, isCategoryInUse, removeCategory, saveCategory } from '@shared/services/categories';
import { CATEGORY_ICONS } from '@shared/starter/categories';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionField } from '../findings/JudgementFields';

const BLANK = { name: '', iconKey: 'note-text', section: 'none' };

function IconField({ form }: { form: Form<typeof categoryFields> }): ReactNode {
  const { t } = useTranslation();
  const { value, onChange } = useField(form, 'iconKey');
  return (
    <FieldFrame label={t('category.icon')}>
      <Row wrap role="radiogroup" aria-label={t('category.icon')}>
        {CATEGORY_ICONS.map((icon) => (
          <IconButton
            key={icon}
            role="radio"
            aria-checked={icon === value}
            look={icon === value ? 'accent' : 'neutral'}
            icon={icon}
            label={t(`category.icons.${icon}`)}
            onPress={() => onChange(icon)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

export function CategoryFormScreen({ route }: ScreenProps<'CategoryForm'>): ReactNode {
  const { t } = useTranslation();
  const ctx = useServices();
  const { category } = route.params;
  const id = useRecordId(category?.id);
  const inUse = useRecords('categoryInUse', isCategoryInUse, id);
  const { name, iconKey, section } = category ?? BLANK;
  const form = useDraftedForm('category', categoryFields, { name, iconKey, section }, category?.id);
  if (!form) return null;

  const way = inUse ? 'archive' : 'delete';
  const removal = {
    label: t(`category.${way}.label`),
    question: t(`category.${way}.question`),
    consequence: t(`category.${way}.consequence`),
    run: () => removeCategory(ctx, id),
  };
  const removable = category && inUse !== undefined && !(inUse && category.archived);
  return (
    <FormScreen
      title={t(category ? 'category.edit' : 'category.add')}
      form={form}
      onSave={(values) => saveCategory(ctx, id, values)}
      refusedAt="name"
      removal={removable ? removal : undefined}
    >
      <Card>
        <TextField form={form} name="name" label={t('category.name')} />
        <IconField form={form} />
        <SectionField form={form} label={t('category.section')} />
      </Card>
    </FormScreen>
  );
}
