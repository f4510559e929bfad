import {
  formatDate,
  OWN_PHOTO_LABEL,
  slotName,
  type AlignedPair,
  type Frame,
  type ReviewPair,
} from '@dermomap/core';
import { useState, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { LinedUpSwitch, SideBySide, useLinedUp, useZoom, ZoomButtons } from '@/components/photo';
import { Badge, Card, Choice, Inline, Text } from '@/components/ui';

const labelOf = ({ date, source }: Pick<Frame, 'date' | 'source'>): string =>
  `${formatDate(date)} · ${source === 'clinic' ? 'clinic' : 'home'}`;

interface PairCardProps {
  pair: ReviewPair;
  alignments: readonly AlignedPair[];
  style?: StyleProp<ViewStyle>;
}

/** One view of a home set, beside the same view last time. */
export function PairCard({ pair: { photo, date, earlier }, alignments, style }: PairCardProps): ReactElement {
  const [against, setAgainst] = useState<string>();
  const before = earlier.find(({ id }) => id === against) ?? earlier[0];
  const linedUp = useLinedUp(alignments, [before?.photo, photo]);
  const zoom = useZoom();
  const name = slotName(photo);
  const last = {
    key: 'last',
    photo: before?.photo,
    label: before ? labelOf(before) : 'Last time',
    missing: 'No earlier photo',
  };
  const now = { key: 'now', photo, label: `${formatDate(date)} · this set` };
  return (
    <Card role="group" aria-label={name} testID="pair" style={style}>
      <Inline justify="space-between" gap="sm" wrap>
        <Inline gap="sm" wrap>
          <Text variant="strong" level={2}>
            {name}
          </Text>
          {photo.replaced && <Badge label="Asked again or replaced" tone="secondary" />}
        </Inline>
        <ZoomButtons zoom={zoom} />
      </Inline>
      <SideBySide
        panes={photo.label === OWN_PHOTO_LABEL ? [now] : [last, now]}
        zoom={zoom}
        linedUp={linedUp}
        maxHeight={520}
      />
      {earlier.length > 1 && (
        <Choice
          label={`${name}: beside`}
          hideLabel
          options={earlier.map((frame) => ({
            value: frame.id,
            label: frame.source === 'clinic' ? 'Last clinic visit' : 'Last home set',
          }))}
          value={before?.id}
          onChange={setAgainst}
        />
      )}
      <LinedUpSwitch linedUp={linedUp} />
    </Card>
  );
}
