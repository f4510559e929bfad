import { ANGLES, i18n, OTHER_SIDE, type AngleCode } from '@dermomap/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Chip, Inline, messageOf, Notice, Stack, Text, useWide } from '@/components/ui';
import { size, space } from '@/constants';
import { reencodePhoto, type PreparedPhoto } from '@/services/import';
import type { Turn } from '@/services/import/types';
import { LocalPhoto } from './LocalPhoto';

export interface PhotoReviewProps {
  photo: PreparedPhoto;
  /** With `left` or `right`, the photo can be swapped to the other side. */
  angle?: AngleCode;
  onSwapSides?: (angle: AngleCode) => void;
  /** Gets the photo, turned and flipped if that was chosen. What it throws is shown, and the photo stays for another try. */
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

const SWAP_TO = { left: /* i18n */ 'Swap to your left side', right: /* i18n */ 'Swap to your right side' };

/** A photo just taken or imported, to accept or retake. It fills a `DarkRoom`. */
export function PhotoReview(props: PhotoReviewProps): ReactElement {
  const {
    photo,
    angle,
    onSwapSides,
    onAccept,
    onRetake,
    acceptLabel = i18n.t('Use photo'),
    next,
    everyday,
    children,
  } = props;
  const wide = useWide();
  const { bottom } = useSafeAreaInsets();
  // Turning and flipping wait for acceptance, so that changing back costs the file nothing.
  const [chosen, setChosen] = useState<{ sha256: string; flip: boolean; turn: Turn }>();
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string>();
  const edit =
    chosen?.sha256 === photo.sha256 ? chosen : { sha256: photo.sha256, flip: false, turn: 0 as const };
  const { flip, turn } = edit;
  const otherSide = onSwapSides && angle && OTHER_SIDE[angle];

  const accept = async (keep: PhotoReviewProps['onAccept']): Promise<void> => {
    setBusy(true);
    setProblem(undefined);
    try {
      await keep(flip || turn !== 0 ? await reencodePhoto(photo, { flip, turn }) : photo);
    } catch (error) {
      setProblem(messageOf(error));
    } finally {
      setBusy(false);
    }
  };

  return (
    <View style={[styles.review, wide && styles.row, { paddingBottom: bottom + space.lg }]}>
      <Stack grow style={styles.photo}>
        <LocalPhoto
          fill
          photo={photo}
          turn={turn}
          flipped={flip}
          label={i18n.t('Photo to review')}
          testID="review"
        />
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
              <Button
                compact
                variant="secondary"
                icon="refresh"
                label={i18n.t('Rotate')}
                onPress={() => setChosen({ ...edit, turn: ((turn + (flip ? 270 : 90)) % 360) as Turn })}
              />
            )}
            {photo.preview && (
              <Chip
                icon="swap-horizontal"
                label={i18n.t('Flip')}
                selected={flip}
                onPress={() => setChosen({ ...edit, flip: !flip })}
              />
            )}
            {otherSide && (
              <Button
                compact
                variant="secondary"
                icon="repeat"
                label={
                  everyday
                    ? i18n.t(otherSide === 'left' ? SWAP_TO.left : SWAP_TO.right)
                    : `Swap to ${ANGLES[otherSide].label.toLowerCase()}`
                }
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
        {problem && <Notice tone="error" title={i18n.t('The photo was not saved')} message={problem} />}
        <Inline gap="sm" wrap>
          <Button
            variant="secondary"
            label={i18n.t('Retake')}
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
