import { ANGLES, formatDate, homeOutline, type AngleCode, type CompanionRecord } from '@dermomap/core';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, DocumentationNote, Inline, messageOf, Notice, Text } from '@/components/ui';
import { palettes, radius, size, space } from '@/constants';
import { CameraStage, DarkRoom, type CameraStageProps } from '@/features/capture';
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
  children,
}: StepFrameProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const at = angles.indexOf(angle);
  const earlier = homeOutline(record, angle);
  return (
    <DarkRoom
      title={ANGLES[angle].everyday}
      subtitle={`View ${at + 1} of ${angles.length}`}
      back={onDone}
      action={<Button compact variant="secondary" label="Skip" onPress={onSkip} />}
    >
      <CameraStage
        {...stage}
        outline={earlier && { photo: earlier.photo, label: `Outline · ${formatDate(earlier.date)}` }}
      />
      <ScrollView
        style={styles.panel}
        contentContainerStyle={[styles.controls, { paddingBottom: bottom + space.md }]}
      >
        {problem !== undefined && (
          <Notice tone="error" message={messageOf(problem)}>
            {problem instanceof LibraryDenied && openSettings && (
              <Button compact variant="secondary" label="Open settings" onPress={openSettings} />
            )}
          </Notice>
        )}
        <Inline>
          <PoseDrawing angle={angle} mode={mode} width={104} />
          <Text aria-live="polite" style={styles.sentence}>
            {STEPS[angle][mode]}
          </Text>
        </Inline>
        {children}
        <Inline aria-hidden gap={6} justify="center">
          {angles.map((each, index) => (
            <View key={each} style={[styles.dash, index <= at && styles.reached]} />
          ))}
        </Inline>
        <DocumentationNote />
      </ScrollView>
    </DarkRoom>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, width: '100%', maxWidth: size.formWidth, maxHeight: '60%', alignSelf: 'center' },
  controls: { gap: space.md, paddingHorizontal: space.edge },
  sentence: { flex: 1 },
  dash: { width: 34, height: 4, borderRadius: radius.round, backgroundColor: palettes.dark.hairline },
  reached: { backgroundColor: palettes.dark.accent },
});
