import { AppText } from '@shared/components/AppText';
import { Button } from '@shared/components/Button';
import { Chip } from '@shared/components/Chip';
import { TouchSurface } from '@shared/components/drawing/TouchSurface';
import { Column, Row } from '@shared/components/Layout';
import { showError } from '@shared/hooks/useAction';
import { useServices } from '@shared/hooks/useServices';
import { setPin } from '@shared/services/diagram';
import type { FindingSummary } from '@shared/services/findingRows';
import { space } from '@shared/theme';
import type { Point, Size } from '@termite/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { numberedTitle } from '../findings/findingName';
import { PinMarker } from './PinMarker';

export interface Placing {
  /** The finding whose pin a tap drops or moves. */
  selected: FindingSummary | undefined;
  onSelect(findingId: string): void;
}

/** The pins over the canvas. They can be touched only while `placing`. */
export function PinLayer({
  findings,
  canvas,
  placing,
}: {
  findings: FindingSummary[];
  canvas: Size;
  placing?: Placing;
}): ReactNode {
  const { t } = useTranslation();
  const ctx = useServices();
  const selected = placing?.selected;
  // While a new pin is being dropped, its neighbours must not catch the tap.
  const touchable = placing && (!selected || selected.pin !== null);
  const place = (findingId: string, at: Point | null): void =>
    void setPin(ctx, findingId, at).catch(showError);
  return (
    <>
      {selected && (
        <TouchSurface
          label={t('diagram.canvas')}
          size={canvas}
          onTrail={(trail) => place(selected.id, trail.at(-1) ?? trail[0])}
        />
      )}
      {findings.map(({ id, number, pin }) => {
        const handlers = touchable
          ? {
              onSelect: () => placing.onSelect(id),
              onMove: (to: Point) => place(id, to),
              onRemove: () => place(id, null),
            }
          : undefined;
        return (
          pin && (
            <PinMarker
              key={id}
              number={number}
              pin={pin}
              canvas={canvas}
              selected={id === selected?.id}
              handlers={handlers}
            />
          )
        );
      })}
    </>
  );
}

export function PinControls({
  findings,
  selected,
  onSelect,
}: Placing & { findings: FindingSummary[] }): ReactNode {
  const { t } = useTranslation();
  const ctx = useServices();
  const idle = findings.length > 0 ? 'chooseFinding' : 'noFindings';
  const hint = selected?.pin ? 'movePin' : 'dropPin';
  return (
    <Column gap="sm">
      <FlatList
        horizontal
        data={findings}
        initialNumToRender={4}
        windowSize={5}
        contentContainerStyle={{ gap: space.sm }}
        renderItem={({ item }) => (
          <Chip
            label={numberedTitle(item)}
            icon={item.pin ? 'map-marker-check' : 'map-marker-plus-outline'}
            selected={item === selected}
            onPress={() => onSelect(item.id)}
            style={{ maxWidth: 170 }}
          />
        )}
      />
      <Row>
        <AppText face="caption" quiet grow>
          {selected ? t(`diagram.hint.${hint}`, { number: selected.number }) : t(`diagram.hint.${idle}`)}
        </AppText>
        {selected?.pin && (
          <Button
            look="softRed"
            label={t('diagram.removePin')}
            onPress={() => setPin(ctx, selected.id, null)}
          />
        )}
      </Row>
    </Column>
  );
}
