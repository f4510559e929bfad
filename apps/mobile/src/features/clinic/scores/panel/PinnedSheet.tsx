import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon, Text, themedStyles, Touchable } from '@/components/ui';
import { radius, shadow, size, space } from '@/constants';

interface PinnedSheetProps {
  title: string;
  aside: string;
  /** Always in view. */
  summary: ReactNode;
  /** Shown once the sheet is drawn up, or its heading pressed. */
  children: ReactNode;
}

/** Until the summary has been measured. */
const USUAL_HEIGHT = 180;

/** A sheet that never closes. As the last child of a full-height column, it reserves the room that it rests in. */
export function PinnedSheet({ title, aside, summary, children }: PinnedSheetProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const sheet = useRef<BottomSheet>(null);
  const [measured, setMeasured] = useState(USUAL_HEIGHT);
  const [open, setOpen] = useState(false);
  const position = useSharedValue(0);
  const resting = measured + bottom;
  const snapPoints = useMemo(
    () => [resting, Math.max(resting + size.control, height * 0.7)],
    [resting, height],
  );
  useAnimatedReaction(
    () => position.get() > 0.05,
    (now, before) => {
      if (now !== before) scheduleOnRN(setOpen, now);
    },
  );

  return (
    <>
      <View style={{ height: resting - radius.sheet / 2 }} />
      <BottomSheet
        ref={sheet}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        snapPoints={snapPoints}
        animatedIndex={position}
        animateOnMount={false}
        enableDynamicSizing={false}
        handleComponent={null}
        backgroundComponent={null}
        style={[styles.sheet, { marginHorizontal: Math.max(0, (width - size.readingWidth) / 2) }]}
      >
        <View
          role="region"
          aria-label={title}
          // A browser measures a screen beneath the top one as empty.
          onLayout={({ nativeEvent }) => setMeasured(Math.ceil(nativeEvent.layout.height) || measured)}
        >
          <Touchable
            aria-expanded={open}
            onPress={() => sheet.current?.snapToIndex(open ? 0 : 1)}
            style={styles.heading}
          >
            <View style={styles.handle} />
            <Text variant="overline" maxFontSizeMultiplier={1.3} style={styles.title}>
              {title}
            </Text>
            <Text variant="caption" maxFontSizeMultiplier={1.3} numberOfLines={1} style={styles.aside}>
              {aside}
            </Text>
            <Icon name={open ? 'chevron-down' : 'chevron-up'} size={16} color="secondary" />
          </Touchable>
          {summary}
        </View>
        <BottomSheetScrollView contentContainerStyle={{ paddingBottom: bottom }}>
          {open && children}
        </BottomSheetScrollView>
      </BottomSheet>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.sheet,
    ...shadow.sheet,
  },
  heading: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingTop: space.lg,
    paddingHorizontal: space.edge,
    borderRadius: radius.sheet,
    outlineOffset: -2,
  },
  handle: {
    position: 'absolute',
    top: space.sm,
    left: '50%',
    width: 36,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.outline,
    transform: [{ translateX: -18 }],
  },
  title: { flexGrow: 1 },
  aside: { flexShrink: 1 },
}));
