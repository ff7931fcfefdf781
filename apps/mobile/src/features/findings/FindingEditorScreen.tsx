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
import { EditorBar } from './EditorBar';
import { FindingActions } from './FindingActions';
import { styles } from './findingStyles';
import { useEditor } from './useEditor';
import { WordsCards } from './WordsCards';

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
              findingId={finding.id}
              photos={finding.photos}
              readOnly={readOnly}
              guard={permissions.guard}
            />
            <WordsCards
              {...field}
              findingId={finding.id}
              categoryId={finding.categoryId}
              suggestions={suggestions}
              fix={fix}
            />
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
