import { Button } from '@shared/components/Button';
import { DIAGRAM_INK } from '@shared/components/drawing/Shapes';
import { TouchSurface } from '@shared/components/drawing/TouchSurface';
import { TextField } from '@shared/components/forms/TextField';
import { Column, Row } from '@shared/components/Layout';
import { Sheet } from '@shared/components/Sheet';
import { ToolButton } from '@shared/components/ToolButton';
import { useFields } from '@shared/hooks/useFields';
import { parseName, shapeFromDrag, type Point, type Size } from '@termite/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { styles } from './diagramStyles';
import type { Strokes } from './useStrokes';

const TOOL_ICONS = {
  line: 'vector-line',
  rectangle: 'rectangle-outline',
  freehand: 'draw',
  text: 'format-text',
  eraser: 'eraser',
} as const;
export type Tool = keyof typeof TOOL_ICONS;

const LABEL = { text: parseName };

/** Closing the sheet keeps what was typed, since Undo can take it back and nothing can bring it back. */
function LabelSheet({ onDone }: { onDone(text: string | null): void }): ReactNode {
  const { t } = useTranslation();
  const form = useFields(LABEL, { initial: { text: '' } });
  const add = (): Promise<void> => form.submit().then((values) => void (values && onDone(values.text)));
  const close = (): void => void (form.state.getValues('text').trim() === '' ? onDone(null) : add());
  return (
    <Sheet title={t('diagram.addLabel')} onClose={close}>
      <Column style={styles.labelForm}>
        <TextField form={form} name="text" label={t('diagram.label')} autoFocus onSubmitEditing={add} />
        <Button main label={t('diagram.addLabel')} onPress={add} />
      </Column>
    </Sheet>
  );
}

export function DrawingLayer({
  tool,
  strokes,
  canvas,
}: {
  tool: Tool;
  strokes: Strokes;
  canvas: Size;
}): ReactNode {
  const { t } = useTranslation();
  const [labelAt, setLabelAt] = useState<Point | null>(null);
  const surface = { label: t('diagram.canvas'), size: canvas };
  if (tool === 'eraser')
    return <TouchSurface {...surface} onMove={strokes.eraseAt} onTrail={strokes.liftEraser} />;
  if (tool !== 'text') {
    const draw = (trail: Point[]): void => {
      const shape = shapeFromDrag(tool, trail);
      if (shape) strokes.add(shape);
    };
    return <TouchSurface {...surface} preview={{ kind: tool, ink: DIAGRAM_INK }} onTrail={draw} />;
  }

  function addLabel(text: string | null): void {
    if (labelAt && text !== null) strokes.add({ kind: 'text', at: labelAt, text });
    setLabelAt(null);
  }
  return (
    <>
      <TouchSurface {...surface} onTrail={([at]) => setLabelAt(at)} />
      {labelAt && <LabelSheet onDone={addLabel} />}
    </>
  );
}

export function DrawingControls({
  tool,
  strokes,
  onTool,
}: {
  tool: Tool;
  strokes: Strokes;
  onTool(tool: Tool): void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Row role="radiogroup" aria-label={t('diagram.tools')} style={styles.packed}>
        {(Object.keys(TOOL_ICONS) as Tool[]).map((each) => (
          <ToolButton
            key={each}
            icon={TOOL_ICONS[each]}
            label={t(`diagram.tool.${each}`)}
            selected={each === tool}
            onPress={() => onTool(each)}
          />
        ))}
      </Row>
      <Row>
        <Button
          grow
          look="soft"
          icon="undo"
          label={t('undo')}
          disabled={!strokes.undo}
          onPress={() => strokes.undo?.()}
        />
        <Button
          grow
          look="soft"
          icon="redo"
          label={t('diagram.redo')}
          disabled={!strokes.redo}
          onPress={() => strokes.redo?.()}
        />
      </Row>
    </>
  );
}
