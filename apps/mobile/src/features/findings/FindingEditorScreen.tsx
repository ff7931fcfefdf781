import { TextField } from '@shared/components/forms/TextField';
import { Card, Column } from '@shared/components/Layout';
import { Notice } from '@shared/components/Notice';
import { Screen } from '@shared/components/Screen';
import { Scroll, type ScrollRef } from '@shared/components/Scroll';
import { useColumns } from '@shared/hooks/useColumns';
import { usePermissionNotice } from '@shared/hooks/usePermissionNotice';
import type { ScreenProps } from '@shared/routes';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LayoutChangeEvent } from 'react-native';
import { PhotosCard } from '../photos/PhotosCard';
import { CostEditor } from '../pricing/CostEditor';
import { WordingChips } from '../wordings/WordingChips';
import { EditorBar } from './EditorBar';
import { FindingActions } from './FindingActions';
import { styles } from './findingStyles';
import { JudgementFields } from './JudgementFields';
import { LocationChips } from './LocationChips';
import { useEditor } from './useEditor';

function Editor({ route: { params }, navigation }: ScreenProps<'FindingEditor'>): ReactNode {
  const { t } = useTranslation();
  const editor = useEditor(params, navigation);
  const permissions = usePermissionNotice();
  const wide = useColumns() === 2;
  const scroll = useRef<ScrollRef>(null);
  const scrolledToFix = useRef(false);
  if (!editor) return <Screen title={t('finding.title')} />;

  const { workspace, finding, category, words, cost, suggestions } = editor;
  const readOnly = workspace.inspection.locked;
  const { fix } = params;
  const field = { form: words, readOnly };

  function showFix({ nativeEvent }: LayoutChangeEvent): void {
    if (scrolledToFix.current || wide || (fix !== 'price' && fix !== 'recommendation')) return;
    scrolledToFix.current = true;
    scroll.current?.scrollTo({ y: nativeEvent.layout.y, animated: false });
  }

  return (
    <Screen title={t('finding.titled', { number: finding.number })} subtitle={category?.name}>
      <Scroll ref={scroll} wide={wide}>
        <Column style={wide && styles.sideBySide}>
          <Column grow={wide}>
            {readOnly && <Notice tone="neutral" icon="lock-outline" text={t('refusal.locked')} />}
            <PhotosCard
              inspectionId={params.inspectionId}
              finding={finding}
              readOnly={readOnly}
              guard={permissions.guard}
            />
            <Card>
              {!readOnly && <WordingChips form={words} finding={finding} wordings={suggestions.wordings} />}
              <TextField
                {...field}
                name="title"
                label={t('finding.field.title')}
                autoFocus={fix === 'title'}
              />
              <TextField
                {...field}
                name="location"
                label={t('finding.field.location')}
                autoFocus={fix === 'location'}
              />
              {!readOnly && <LocationChips form={words} recent={suggestions.recentLocations} />}
            </Card>
            <Card>
              <TextField {...field} name="details" kind="paragraphs" label={t('finding.field.details')} />
              <JudgementFields {...field} />
            </Card>
          </Column>
          <Column grow={wide} onLayout={showFix}>
            <Card>
              <TextField
                {...field}
                name="recommendation"
                kind="paragraphs"
                label={t('finding.field.recommendation')}
                autoFocus={fix === 'recommendation'}
              />
              <CostEditor workspace={workspace} finding={finding} form={cost} autoFocus={fix === 'price'} />
            </Card>
            {!readOnly && <FindingActions editor={editor} />}
          </Column>
        </Column>
      </Scroll>
      {!readOnly && <EditorBar editor={editor} permissions={permissions} />}
    </Screen>
  );
}

/** "Save & next" and Duplicate change the finding in place, so each finding gets a fresh editor. */
export function FindingEditorScreen(props: ScreenProps<'FindingEditor'>): ReactNode {
  return <Editor key={props.route.params.findingId} {...props} />;
}
