import { useIsFocused } from '@react-navigation/native';
import { Column, Heading, Row } from '@shared/components/Layout';
import { ToolButton } from '@shared/components/ToolButton';
import { useRecords } from '@shared/hooks/useRecords';
import { loadDiagram, type Diagram } from '@shared/services/diagram';
import type { Workspace } from '@shared/services/workspace';
import { useId, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Canvas } from './Canvas';
import { styles } from './diagramStyles';
import { DrawingControls, DrawingLayer, type Tool } from './Drawing';
import { ImportControls } from './ImportControls';
import { PinControls, PinLayer } from './Pins';
import { useStrokes } from './useStrokes';

const MODE_ICONS = { draw: 'pencil-outline', import: 'image-outline', pins: 'map-marker-outline' } as const;
type Mode = keyof typeof MODE_ICONS;

interface Props {
  workspace: Workspace;
  /** Opens in placement mode, with this finding's pin in hand. */
  placeFindingId?: string;
}

function Board({
  workspace: { inspection, findings },
  placeFindingId,
  diagram,
}: Props & { diagram: Diagram }): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const strokes = useStrokes(inspection.id, diagram.strokes);
  const [chosenMode, setMode] = useState<Mode>(placeFindingId ? 'pins' : 'draw');
  const [tool, setTool] = useState<Tool>('line');
  const [selectedId, onSelect] = useState(placeFindingId);
  const mode = inspection.locked ? null : chosenMode;
  const placing = { selected: findings.find(({ id }) => id === selectedId), onSelect };

  return (
    <Column gap="sm" style={[styles.pane, !placeFindingId && { paddingBottom: bottom }]}>
      {mode ? (
        <Row role="radiogroup" aria-label={t('diagram.modes')}>
          {(Object.keys(MODE_ICONS) as Mode[]).map((each) => (
            <ToolButton
              key={each}
              icon={MODE_ICONS[each]}
              label={t(`diagram.mode.${each}`)}
              selected={each === mode}
              onPress={() => setMode(each)}
            />
          ))}
        </Row>
      ) : (
        <Heading>{t('diagram.title')}</Heading>
      )}
      <Canvas background={diagram.background} strokes={strokes.strokes}>
        {(canvas) => (
          <>
            {mode === 'draw' && <DrawingLayer tool={tool} strokes={strokes} canvas={canvas} />}
            <PinLayer findings={findings} canvas={canvas} placing={mode === 'pins' ? placing : undefined} />
          </>
        )}
      </Canvas>
      <ScrollView style={styles.controls} contentContainerStyle={styles.controlsContent}>
        {mode === 'draw' && <DrawingControls tool={tool} strokes={strokes} onTool={setTool} />}
        {mode === 'import' && (
          <ImportControls
            inspectionId={inspection.id}
            hasBackground={diagram.background !== null}
            onImported={() => setMode('draw')}
          />
        )}
        {mode === 'pins' && (
          <PinControls
            findings={placeFindingId ? findings.filter(({ id }) => id === selectedId) : findings}
            {...placing}
          />
        )}
      </ScrollView>
    </Column>
  );
}

function LoadedBoard(props: Props): ReactNode {
  const diagram = useRecords(`diagram ${useId()}`, loadDiagram, props.workspace.inspection.id);
  return diagram && <Board {...props} diagram={diagram} />;
}

/**
 * A board takes the strokes once and then owns them. Another board can be opened over it, by way of
 * the review, so each reads its own copy and one that was covered starts afresh.
 */
export function DiagramPane(props: Props): ReactNode {
  return useIsFocused() && <LoadedBoard {...props} />;
}
