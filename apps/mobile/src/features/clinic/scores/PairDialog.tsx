import { formatAnswer, formatDate, type EvidencePair, type Item, type TrendPoint } from '@dermomap/core';
import type { ReactElement } from 'react';
import { Modal, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { DocumentationNote, IconButton, Inline, Screen, Text, useReducedMotion } from '@/components/ui';
import { SideBySide, useZoom, ZoomButtons, type Pane } from '@/components/photo';

export interface ShownPair extends EvidencePair {
  /** Undefined for a photo that supports the whole score. */
  item: Item | undefined;
  name: string;
}

interface PairDialogProps {
  pairs: readonly ShownPair[];
  index: number;
  point: TrendPoint;
  baselinePoint: TrendPoint | undefined;
  /** Undefined closes it. */
  onShow: (index: number | undefined) => void;
}

/** The height of all but the photos. */
const CHROME = 250;

/** One item's photo beside the baseline's, zoomed together, with a way on to the next item. */
export function PairDialog({
  pairs,
  index,
  point,
  baselinePoint,
  onShow,
}: PairDialogProps): ReactElement | null {
  const zoom = useZoom();
  const { height } = useWindowDimensions();
  const reducedMotion = useReducedMotion();
  const pair = pairs[index];
  if (!pair) return null;
  const { item, name, earlier, later } = pair;

  const paneOf = ({ visit, score }: TrendPoint, photo: Pane['photo'], prefix = ''): Pane => ({
    key: score.id,
    photo,
    label: prefix + formatDate(visit.date),
    footer: item && (
      <Text variant="heading" align="center">
        {formatAnswer(item, score.inputs[item.id])}
      </Text>
    ),
  });
  const step = (by: number): void => {
    zoom.reset();
    onShow((index + by + pairs.length) % pairs.length);
  };
  const close = (): void => onShow(undefined);
  const title = item?.label ?? name;

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={reducedMotion ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={close}
    >
      <GestureHandlerRootView style={{ flex: 1 }}>
        <Screen
          title={title}
          subtitle={`${point.definition.name} · ${name} · ${index + 1} of ${pairs.length}`}
          back={close}
          width="full"
          centred
        >
          <SideBySide
            zoom={zoom}
            maxHeight={Math.max(CHROME, height - CHROME)}
            panes={[
              ...(baselinePoint ? [paneOf(baselinePoint, earlier, 'Baseline, ')] : []),
              paneOf(point, later),
            ]}
          />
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
      </GestureHandlerRootView>
    </Modal>
  );
}
