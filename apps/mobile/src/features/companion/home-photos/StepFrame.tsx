import { ANGLES, formatDate, homeOutline, type AngleCode, type CompanionRecord } from '@dermomap/core';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Button,
  DocumentationNote,
  Inline,
  messageOf,
  Notice,
  Stack,
  Text,
  useCramped,
} from '@/components/ui';
import { palettes, radius, size, space } from '@/constants';
import { CameraStage, type CameraStageProps } from '@/components/camera/CameraStage';
import { DarkRoom } from '@/components/camera/DarkRoom';
import { useWhose } from '../record/useWhose';
import { openSettings } from '@/services/camera';
import { LibraryDenied } from '@/services/import';
import type { CheckedPhoto } from './draft';
import { PoseDrawing } from './PoseDrawing';
import { STEPS, type Mode } from './steps';

/** What both ways of taking photos are given. */
export interface CaptureProps {
  record: CompanionRecord;
  angles: AngleCode[];
  onShots: (angle: AngleCode, shots: CheckedPhoto[]) => Promise<void>;
  /** After the last view, or on stopping early. */
  onDone: () => void;
}

interface StepFrameProps extends Omit<CaptureProps, 'onShots'> {
  angle: AngleCode;
  mode: Mode;
  stage: Omit<CameraStageProps, 'outline'>;
  problem: unknown;
  onSkip: () => void;
  /** Beneath the sentence, and scrolling with it. */
  settings?: ReactNode;
  /** The controls beneath the step. */
  children: ReactNode;
}

/** The camera for one view, with its outline, its pose and its sentence. */
export function StepFrame({
  record,
  angles,
  angle,
  mode,
  stage,
  problem,
  onSkip,
  onDone,
  settings,
  children,
}: StepFrameProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const cramped = useCramped();
  const whose = useWhose();
  const beside = width > height;
  const at = angles.indexOf(angle);
  const earlier = homeOutline(record, angle);
  return (
    <DarkRoom
      title={ANGLES[angle].everyday}
      subtitle={`View ${at + 1} of ${angles.length}${whose ? ` · ${whose}` : ''}`}
      back={onDone}
      action={<Button compact variant="secondary" label="Skip" onPress={onSkip} />}
    >
      <View style={[styles.room, beside && styles.row]}>
        <CameraStage
          {...stage}
          outline={earlier && { photo: earlier.photo, label: `Outline · ${formatDate(earlier.date)}` }}
        />
        <Stack
          style={[styles.panel, beside ? styles.side : styles.beneath, { paddingBottom: bottom + space.md }]}
        >
          {/* In large text the words scroll, and the shutter stays in reach. */}
          <ScrollView tabIndex={0} style={styles.words} contentContainerStyle={styles.wordsContent}>
            {problem !== undefined && (
              <Notice tone="error" message={messageOf(problem)}>
                {problem instanceof LibraryDenied && openSettings && (
                  <Button compact variant="secondary" label="Open settings" onPress={openSettings} />
                )}
              </Notice>
            )}
            <Inline wrap style={cramped && styles.sentenceFirst}>
              <PoseDrawing angle={angle} mode={mode} width={104} />
              <Text aria-live="polite" style={[styles.sentence, cramped && styles.ownLine]}>
                {STEPS[angle][mode]}
              </Text>
            </Inline>
            {settings}
            {cramped && <DocumentationNote />}
          </ScrollView>
          {children}
          <Inline aria-hidden gap={6} justify="center">
            {angles.map((each, index) => (
              <View key={each} style={[styles.dash, index <= at && styles.reached]} />
            ))}
          </Inline>
          {!cramped && <DocumentationNote />}
        </Stack>
      </View>
    </DarkRoom>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1 },
  row: { flexDirection: 'row' },
  panel: { paddingTop: space.md, paddingHorizontal: space.edge },
  beneath: { width: '100%', maxWidth: size.formWidth, maxHeight: '60%', alignSelf: 'center' },
  side: { width: 380, maxWidth: '55%', justifyContent: 'center' },
  words: { flexGrow: 0 },
  wordsContent: { gap: space.md },
  sentenceFirst: { flexWrap: 'wrap-reverse' },
  ownLine: { minWidth: '100%' },
  sentence: { flex: 1 },
  dash: { width: 34, height: 4, borderRadius: radius.round, backgroundColor: palettes.dark.hairline },
  reached: { backgroundColor: palettes.dark.accent },
});
