import { fitAlignment, type Chart, type Photo, type Point } from '@dermomap/core';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { patientLine } from '@/components/patient/patientLine';
import { useLinedUp, useZoom, Wipe, ZoomablePhoto } from '@/components/photo';
import { PhotoEditor } from '@/components/photo/PhotoEditor';
import { PinMarker } from '@/components/photo/PinMarker';
import { usePointing } from '@/components/photo/usePointing';
import { useUndo } from '@/components/photo/useUndo';
import { Button, IconButton, Inline, messageOf, Notice, Stack, Text, useToast } from '@/components/ui';
import { newId, useWrite } from '@/state';

export interface LabelledPhoto {
  photo: Photo;
  /** Such as its date. */
  label: string;
}

interface LineUpEditorProps {
  chart: Chart;
  /** The earlier. */
  from: LabelledPhoto;
  to: LabelledPhoto;
  onClose: () => void;
}

const MOST_POINTS = 3;

const aspectOf = ({ width, height }: Photo): number => (width ?? 1) / (height ?? 1);

function Side(props: LabelledPhoto & { points: Point[]; onChange: (points: Point[]) => void }): ReactElement {
  const { photo, label, points, onChange } = props;
  const zoom = useZoom();
  const pointing = usePointing(zoom, `Mark a point on ${label}`, (point) => {
    if (points.length < MOST_POINTS) onChange([...points, point]);
  });
  const move = (id: string, to: Point): void =>
    onChange(points.map((one, at) => (String(at) === id ? to : one)));
  return (
    <Stack grow gap={0} style={{ flexBasis: 0 }}>
      <ZoomablePhoto
        fill
        testID="line-up-side"
        {...{ photo, label, zoom }}
        tag={label}
        onTap={pointing.onTap}
      >
        {points.map((point, index) => (
          <PinMarker
            key={index}
            {...point}
            id={String(index)}
            look="hollow"
            mark={String(index + 1)}
            label={`Point ${index + 1} on ${label}`}
            onMove={move}
          />
        ))}
        {pointing.crosshair}
      </ZoomablePhoto>
      <IconButton
        icon="locate-outline"
        label={`Cross-hair on ${label}`}
        variant={pointing.aiming ? 'accent' : 'well'}
        aria-pressed={pointing.aiming}
        onPress={() => pointing.setAiming(!pointing.aiming)}
        style={{ position: 'absolute', left: 4, bottom: 4 }}
      />
    </Stack>
  );
}

/** Lines two photos up from two or three spots marked on both, and keeps that with the record. */
export function LineUpEditor({ chart, from, to, onClose }: LineUpEditorProps): ReactElement {
  const { submit } = useWrite();
  const toast = useToast();
  const window = useWindowDimensions();
  const history = useUndo<Record<'from' | 'to', Point[]>>(() => ({ from: [], to: [] }));
  const [checking, setChecking] = useState(false);
  const [failure, setFailure] = useState<string>();
  const points = history.value;
  const matches = points.from.flatMap((point, at) =>
    points.to[at] ? { from: point, to: points.to[at] } : [],
  );
  const { alignment, problem } = fitAlignment(matches, aspectOf(from.photo), aspectOf(to.photo));
  const pair = alignment && {
    from_photo_id: from.photo.id,
    to_photo_id: to.photo.id,
    alignment,
    by_hand: true,
  };
  const linedUp = useLinedUp(pair ? [pair] : [], [from.photo, to.photo]);
  const closeUps = chart.close_ups.some(({ id }) => id === to.photo.id);
  const stacked = window.height > window.width * (aspectOf(from.photo) > 1 ? 1 : 1.8);

  async function save(): Promise<void> {
    if (!pair) return;
    const photos = closeUps ? 'close_ups' : 'global_photos';
    try {
      await submit({ kind: 'alignment.create', id: newId(), body: { ...pair, photos } });
      toast('Lined up');
      onClose();
    } catch (error) {
      setFailure(messageOf(error));
    }
  }

  const side = (key: 'from' | 'to', shown: LabelledPhoto): ReactElement => (
    <Side
      {...shown}
      points={points[key]}
      onChange={(next) => history.change((all) => ({ ...all, [key]: next }))}
    />
  );
  const previewing = checking && pair;
  return (
    <PhotoEditor
      brief
      title="Line up by hand"
      subtitle={patientLine(chart.patient)}
      {...{ history, onClose }}
      photo={
        previewing ? (
          <Wipe fill before={from} after={to} linedUp={linedUp} />
        ) : (
          <Stack grow gap="sm" style={!stacked && { flexDirection: 'row' }}>
            {side('from', from)}
            {side('to', to)}
          </Stack>
        )
      }
      footer={
        <Inline gap="sm" wrap>
          <Button
            variant="secondary"
            label={previewing ? 'Show points' : 'Preview'}
            disabled={!pair}
            onPress={() => setChecking(!previewing)}
            style={{ flexGrow: 1 }}
          />
          <Button label="Save" disabled={!pair} onPress={() => void save()} style={{ flexGrow: 1 }} />
        </Inline>
      }
    >
      {failure && <Notice tone="error" message={failure} />}
      {matches.length > 1 && problem && <Notice tone="waiting" message={problem} />}
      <Text variant="caption" aria-live="polite">
        <Text variant="label">
          {matches.length} of {MOST_POINTS} matched.
        </Text>{' '}
        Tap the same two or three spots on both photos, in the same order. Choose spots far apart, such as{' '}
        {closeUps ? 'a mole, a vessel or a follicle' : 'an ear, the crown or a mole'}.
      </Text>
    </PhotoEditor>
  );
}
