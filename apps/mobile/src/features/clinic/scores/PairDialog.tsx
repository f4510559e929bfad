import {
  formatAnswer,
  formatDate,
  methodOf,
  tracingsOn,
  type Chart,
  type Counterpart,
  type Evidence,
  type EvidencePair,
  type Item,
  type TrendPoint,
} from '@dermomap/core';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { LinedUpSwitch, SideBySide, useLinedUp, useZoom, ZoomButtons, type Pane } from '@/components/photo';
import { TracingsSwitch, type TracingsShown } from '@/components/score/TracingsSwitch';
import { DocumentationNote, IconButton, Inline, Overlay, Screen, Text } from '@/components/ui';

export interface ShownPair extends EvidencePair {
  /** Undefined for a photo that supports the whole score. */
  item: Item | undefined;
  name: string;
}

interface PairDialogProps {
  chart: Chart;
  pairs: readonly ShownPair[];
  pair: ShownPair;
  point: TrendPoint;
  counterpart: Counterpart | undefined;
  tracings: TracingsShown;
  /** Undefined closes it. */
  onShow: (index: number | undefined) => void;
}

/** The height of all but the photos. */
const CHROME = 300;

/** One item's photo beside the baseline's, lined up and zoomed together, with a way on to the next item. */
export function PairDialog({
  chart,
  pairs,
  pair,
  point,
  counterpart,
  tracings,
  onShow,
}: PairDialogProps): ReactElement {
  const zoom = useZoom();
  const { height } = useWindowDimensions();
  const { item, name, earlier, later } = pair;
  const linedUp = useLinedUp(chart.alignments, [earlier, later]);
  const index = pairs.indexOf(pair);

  const paneOf = ({ visit, score }: TrendPoint, photo: Evidence | undefined, prefix = ''): Pane => ({
    key: score.id,
    photo,
    tracings: tracingsOn(photo, tracings.shown),
    label: prefix + formatDate(visit.date),
    footer: item && (
      <>
        <Text variant="heading" align="center">
          {formatAnswer(item, score.inputs[item.id])}
        </Text>
        <Text variant="caption" align="center">
          {methodOf(score, item)}
        </Text>
      </>
    ),
  });
  const step = (by: number): void => {
    zoom.reset();
    onShow((index + by + pairs.length) % pairs.length);
  };
  const close = (): void => onShow(undefined);
  const title = item?.label ?? name;

  return (
    <Overlay label={title} onClose={close}>
      <Screen
        title={title}
        subtitle={`${point.definition.name} · ${name} · ${index + 1} of ${pairs.length}`}
        back={close}
        width="full"
        centred
      >
        <SideBySide
          {...{ zoom, linedUp }}
          maxHeight={Math.max(CHROME, height - CHROME)}
          panes={[
            ...(counterpart ? [paneOf(counterpart, earlier, `${counterpart.name}, `)] : []),
            paneOf(point, later),
          ]}
        />
        <Inline justify="center" wrap>
          {earlier && later && <LinedUpSwitch linedUp={linedUp} />}
          {(earlier?.traced ?? later?.traced) && <TracingsSwitch {...tracings} />}
        </Inline>
        <Inline justify="center">
          <IconButton
            icon="chevron-back"
            label="Previous item"
            disabled={pairs.length < 2}
            onPress={() => step(-1)}
          />
          <ZoomButtons zoom={zoom} />
          <IconButton
            icon="chevron-forward"
            label="Next item"
            disabled={pairs.length < 2}
            onPress={() => step(1)}
          />
        </Inline>
        <DocumentationNote />
      </Screen>
    </Overlay>
  );
}
