import { ANGLES, type AngleCode } from '@dermomap/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Chip, Inline, messageOf, Notice, Stack, Text, useWide } from '@/components/ui';
import { size, space } from '@/constants';
import { reencodePhoto, type PreparedPhoto } from '@/services/import';
import { LocalPhoto } from './LocalPhoto';

export interface PhotoReviewProps {
  photo: PreparedPhoto;
  /** With `left` or `right`, the photo can be swapped to the other side. */
  angle?: AngleCode;
  onSwapSides?: (angle: AngleCode) => void;
  /** Gets the photo, flipped if that was chosen. What it throws is shown, and the photo stays for another try. */
  onAccept: (photo: PreparedPhoto) => unknown;
  onRetake: () => void;
  acceptLabel?: string;
  /** A second way to accept, which goes on to another photo. */
  next?: { label: string; onAccept: (photo: PreparedPhoto) => unknown };
  /** Uses the words that patients see. */
  everyday?: boolean;
  /** Above the buttons, such as a notice or a form. */
  children?: ReactNode;
}

const OTHER_SIDE: Partial<Record<AngleCode, AngleCode>> = { left: 'right', right: 'left' };

/** A photo just taken or imported, to accept or retake. It fills a `DarkRoom`. */
export function PhotoReview(props: PhotoReviewProps): ReactElement {
  const {
    photo,
    angle,
    onSwapSides,
    onAccept,
    onRetake,
    acceptLabel = 'Use photo',
    next,
    everyday,
    children,
  } = props;
  const wide = useWide();
  const { bottom } = useSafeAreaInsets();
  // Flipping waits for acceptance, so that flipping back costs the file nothing.
  const [flippedHash, setFlippedHash] = useState<string>();
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string>();
  const flipped = flippedHash === photo.sha256;
  const otherSide = onSwapSides && angle && OTHER_SIDE[angle];

  const accept = async (keep: PhotoReviewProps['onAccept']): Promise<void> => {
    setBusy(true);
    setProblem(undefined);
    try {
      await keep(flipped ? await reencodePhoto(photo, { flip: true }) : photo);
    } catch (error) {
      setProblem(messageOf(error));
    } finally {
      setBusy(false);
    }
  };

  return (
    <View style={[styles.review, wide && styles.row, { paddingBottom: bottom + space.lg }]}>
      <Stack grow style={styles.photo}>
        <LocalPhoto fill photo={photo} flipped={flipped} label="Photo to review" testID="review" />
      </Stack>
      <Stack style={[styles.panel, wide && styles.side]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.scroller}
          contentContainerStyle={styles.details}
        >
          {children}
          <Inline gap="sm" justify="center" wrap>
            {photo.preview && (
              <Chip
                icon="swap-horizontal"
                label="Flip"
                selected={flipped}
                onPress={() => setFlippedHash(flipped ? undefined : photo.sha256)}
              />
            )}
            {otherSide && (
              <Button
                compact
                variant="secondary"
                icon="repeat"
                label={`Swap to ${ANGLES[otherSide][everyday ? 'everyday' : 'label'].toLowerCase()}`}
                onPress={() => onSwapSides(otherSide)}
              />
            )}
          </Inline>
          {otherSide && !everyday && (
            <Text variant="caption" align="center">
              Left and right are the patient's own.
            </Text>
          )}
        </ScrollView>
        {problem && <Notice tone="error" title="The photo was not saved" message={problem} />}
        <Inline gap="sm" wrap>
          <Button
            variant="secondary"
            label="Retake"
            disabled={busy}
            onPress={onRetake}
            style={styles.action}
          />
          <Button label={acceptLabel} busy={busy} onPress={() => accept(onAccept)} style={styles.action} />
        </Inline>
        {next && (
          <Button
            variant="secondary"
            iconAfter="arrow-forward"
            label={next.label}
            disabled={busy}
            onPress={() => accept(next.onAccept)}
          />
        )}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  review: { flex: 1, gap: space.md, paddingHorizontal: space.edge },
  row: { flexDirection: 'row', gap: space.xl },
  photo: { minHeight: 120 },
  panel: { width: '100%', maxWidth: size.formWidth, alignSelf: 'center', flexShrink: 1, maxHeight: '100%' },
  side: { width: 360 },
  scroller: { flexGrow: 0 },
  details: { gap: space.md },
  action: { flexGrow: 1, flexBasis: 120 },
});
