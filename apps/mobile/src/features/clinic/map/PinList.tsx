import {
  formatDate,
  isCaptured,
  isolated,
  labelOf,
  takenLine,
  type Chart,
  type CloseUp,
  type Pin,
} from '@dermomap/core';
import type { ReactElement } from 'react';
import { Badge, Row, RowGroup } from '@/components/ui';
import { Photo } from '@/components/photo';

interface PinListProps {
  chart: Chart;
  pins: readonly (Pin & { mark: string })[];
  setAside: readonly CloseUp[];
  onPin: (pin: Pin) => void;
  onCloseUp: (id: string) => void;
}

const THUMB = 48;
const BADGES = {
  hollow: { tone: 'waiting', label: 'Due' },
  unplaced: { tone: 'waiting', label: 'Not placed' },
  later: { tone: 'secondary', label: 'Not due' },
} as const;

/** The pins as rows, which also reach the close-ups that have no place on the photo. */
export function PinList({ chart, pins, setAside, onPin, onCloseUp }: PinListProps): ReactElement | null {
  if (pins.length + setAside.length === 0) return null;
  function subtitleOf({ id, state, date }: Pin): string | undefined {
    if (!isCaptured({ state })) return `${state === 'hollow' ? 'Last' : 'Captured'} ${formatDate(date)}`;
    const closeUp = chart.close_ups.find((row) => row.id === id);
    return closeUp && takenLine(closeUp);
  }
  return (
    <RowGroup>
      {pins.map((pin) => (
        <Row
          key={pin.id}
          title={`${pin.mark} · ${isolated(pin.label)}`}
          subtitle={subtitleOf(pin)}
          leading={<Photo photo={pin.close_up} side={THUMB} fit="cover" />}
          trailing={pin.state !== 'filled' && <Badge {...BADGES[pin.state]} />}
          onPress={() => onPin(pin)}
        />
      ))}
      {setAside.map((closeUp) => (
        <Row
          key={closeUp.id}
          title={labelOf(chart, closeUp)}
          subtitle={closeUp.upload_state === 'failed' ? 'The server refused its file' : 'Entered in error'}
          leading={<Photo photo={closeUp} side={THUMB} fit="cover" />}
          onPress={() => onCloseUp(closeUp.id)}
        />
      ))}
    </RowGroup>
  );
}
