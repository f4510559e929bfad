import { countedDensity, countLine, densityLine, isInFrame } from '@dermomap/core';
import { MOST_HAIRS_IN_UNIT, MOST_UNITS, sortedBy, toCorner, toPoint } from '@dermomap/core';
import type { Chart, CloseUp, FollicularUnit, HairCount, Point } from '@dermomap/core';
import { useState, type ReactElement } from 'react';
import { patientLine } from '@/components/patient/patientLine';
import { useZoom, ZoomablePhoto } from '@/components/photo';
import { PhotoEditor } from '@/components/photo/PhotoEditor';
import { PinMarker } from '@/components/photo/PinMarker';
import { usePointing } from '@/components/photo/usePointing';
import { useUndo } from '@/components/photo/useUndo';
import { Button, Choice, IconButton, Inline, messageOf, Notice, Stack, Text } from '@/components/ui';
import { CountMarks } from './CountMarks';
import { useField } from './useField';

interface CountEditorProps {
  chart: Chart;
  closeUp: CloseUp;
  title: string;
  /** One to carry on with. */
  count: HairCount | null | undefined;
  /** What it throws is shown, and the marks stay. */
  onSave: (count: HairCount) => Promise<unknown>;
  onClose: () => void;
}

const FIRST_FRAME: HairCount['frame'] = [
  [1500, 1500],
  [8500, 8500],
];
/** A tap this near a mark, on the screen, picks it. Zooming in makes room for a unit close by. */
const PICK_WITHIN = 12;

const numbers = (from: number, to: number): { value: number; label: string }[] =>
  Array.from({ length: to - from + 1 }, (_, index) => ({ value: from + index, label: String(from + index) }));

/** A counting frame, and a mark on each follicular unit in it. The values follow each change. */
export function CountEditor({
  chart,
  closeUp,
  title,
  count,
  onSave,
  onClose,
}: CountEditorProps): ReactElement {
  const zoom = useZoom();
  const history = useUndo(() => ({ frame: count?.frame ?? FIRST_FRAME, units: count?.units ?? [] }));
  const { frame, units } = history.value;
  const [framing, setFraming] = useState(!count);
  const [chosen, setChosen] = useState(Infinity);
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string>();
  const selected = Math.min(chosen, units.length - 1);
  const unit = units[selected];
  const counted = { frame, units, field_mm: useField(closeUp, count) };

  const setUnits = (next: (all: FollicularUnit[]) => FollicularUnit[]): void =>
    history.change((work) => ({ ...work, units: next(work.units) }));
  const amend = (change: Partial<FollicularUnit>): void =>
    setUnits((all) => all.map((one, at) => (at === selected ? { ...one, ...change } : one)));

  const pointing = usePointing(zoom, 'Mark a follicular unit here', (point) => {
    const away = ({ x, y }: FollicularUnit): number => zoom.apart(point, toPoint([x, y]));
    const [nearest] = sortedBy(units, away);
    setProblem(undefined);
    if (nearest && away(nearest) <= PICK_WITHIN) return setChosen(units.indexOf(nearest));
    const [x, y] = toCorner(point);
    const added = { x, y, hairs: 1, thin: 0 };
    if (!isInFrame(frame, added)) return setProblem('That is outside the frame, so it does not count.');
    if (units.length >= MOST_UNITS)
      return setProblem(`A count can have ${MOST_UNITS} units. Use a smaller frame.`);
    setUnits((all) => [...all, added]);
    setChosen(Infinity);
  });

  function moveCorner(id: string, to: Point): void {
    const corner = toCorner(to);
    history.change((work) => ({
      ...work,
      frame: id === '0' ? [corner, work.frame[1]] : [work.frame[0], corner],
    }));
  }
  function save(): void {
    setBusy(true);
    onSave(counted)
      .then(onClose, (error: unknown) => setProblem(messageOf(error)))
      .finally(() => setBusy(false));
  }

  return (
    <PhotoEditor
      {...{ title, zoom, history, onClose }}
      subtitle={patientLine(chart.patient)}
      tools={
        !framing && (
          <>
            <IconButton
              variant="plain"
              icon="crop-outline"
              label="Adjust the frame"
              onPress={() => setFraming(true)}
            />
            <IconButton
              icon="locate-outline"
              label="Cross-hair"
              variant={pointing.aiming ? 'accent' : 'plain'}
              aria-pressed={pointing.aiming}
              onPress={() => pointing.setAiming(!pointing.aiming)}
            />
            <IconButton
              variant="plain"
              icon="trash-outline"
              label="Remove this unit"
              disabled={!unit}
              onPress={() => setUnits((all) => all.filter((one) => one !== unit))}
            />
          </>
        )
      }
      photo={
        <ZoomablePhoto
          fill
          testID="count-frame"
          {...{ photo: closeUp, label: title, zoom }}
          onTap={framing ? undefined : pointing.onTap}
        >
          <CountMarks {...{ frame, units, selected }} />
          {framing
            ? frame.map((corner, index) => (
                <PinMarker
                  key={index}
                  {...toPoint(corner)}
                  id={String(index)}
                  look="handle"
                  label={`Frame corner ${index + 1}`}
                  onMove={moveCorner}
                />
              ))
            : pointing.crosshair}
        </ZoomablePhoto>
      }
      footer={
        framing ? (
          <Button label="Next: mark the units" onPress={() => setFraming(false)} />
        ) : (
          <Inline gap="sm">
            <Stack grow gap={0} aria-live="polite">
              <Text variant="label" tabular testID="counted">
                {densityLine({ ...countedDensity(counted), count: counted })}
              </Text>
              {counted.field_mm && <Text variant="caption">{countLine(counted)}</Text>}
            </Stack>
            <Button label="Save count" busy={busy} onPress={save} />
          </Inline>
        )
      }
    >
      {problem && <Notice tone="error" message={problem} />}
      {framing && (
        <Text color="secondary">Drag the frame's two corners over a part that is sharp and flat.</Text>
      )}
      {!framing && !unit && (
        <Text color="secondary">Tap each follicular unit in the frame, where its hairs leave the skin.</Text>
      )}
      {!framing && unit && (
        <>
          <Choice
            label={`Hairs in unit ${selected + 1}`}
            options={numbers(1, MOST_HAIRS_IN_UNIT)}
            value={unit.hairs}
            onChange={(hairs) => amend({ hairs, thin: Math.min(unit.thin, hairs) })}
          />
          <Choice
            label="Thin hairs"
            options={numbers(0, unit.hairs)}
            value={unit.thin}
            onChange={(thin) => amend({ thin })}
          />
        </>
      )}
      {!counted.field_mm && !unit && (
        <Notice message="No calibration matches this close-up, so its count will give no density." />
      )}
    </PhotoEditor>
  );
}
