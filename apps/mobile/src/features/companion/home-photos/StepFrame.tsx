import { formatDate, homeOutline, i18n, viewName, type CompanionRecord } from '@dermomap/core';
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
import { looseLine } from '@/components/visit/words';
import { useWhose } from '../record/useWhose';
import { openSettings } from '@/services/camera';
import { LibraryDenied } from '@/services/import';
import type { CheckedPhoto } from './draft';
import { PoseDrawing } from './PoseDrawing';
import { poseOf, stepOf, type Mode } from './steps';
import { viewOf, type ViewKey } from './views';

/** What both ways of taking photos are given. */
export interface CaptureProps {
  record: CompanionRecord;
  views: ViewKey[];
  onShots: (view: ViewKey, shots: CheckedPhoto[]) => Promise<void>;
  /** After the last view, or on stopping early. */
  onDone: () => void;
}

interface StepFrameProps extends Omit<CaptureProps, 'onShots'> {
  view: ViewKey;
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
  views,
  view: key,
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
  const at = views.indexOf(key);
  const view = viewOf(key);
  const pose = poseOf(view);
  const earlier = homeOutline(record, view);
  return (
    <DarkRoom
      title={viewName(view)}
      subtitle={looseLine([i18n.t('View {place} of {count}', { place: at + 1, count: views.length }), whose])}
      back={onDone}
      action={<Button compact variant="secondary" label={i18n.t('Skip')} onPress={onSkip} />}
    >
      <View style={[styles.room, beside && styles.row]}>
        <CameraStage
          {...stage}
          subject={view.angle_code ? 'head' : 'close-up'}
          outline={
            earlier && {
              photo: earlier.photo,
              label: i18n.t('Outline · {date}', { date: formatDate(earlier.date) }),
            }
          }
        />
        <Stack
          style={[styles.panel, beside ? styles.side : styles.beneath, { paddingBottom: bottom + space.md }]}
        >
          {/* In large text the words scroll, and the shutter stays in reach. */}
          <ScrollView tabIndex={0} style={styles.words} contentContainerStyle={styles.wordsContent}>
            {problem !== undefined && (
              <Notice tone="error" message={messageOf(problem)}>
                {problem instanceof LibraryDenied && openSettings && (
                  <Button
                    compact
                    variant="secondary"
                    label={i18n.t('Open settings')}
                    onPress={openSettings}
                  />
                )}
              </Notice>
            )}
            <Inline wrap style={cramped && styles.sentenceFirst}>
              {pose && <PoseDrawing angle={pose} mode={mode} width={104} />}
              <Text aria-live="polite" style={[styles.sentence, cramped && styles.ownLine]}>
                {stepOf(view, mode)}
              </Text>
            </Inline>
            {settings}
            {cramped && <DocumentationNote />}
          </ScrollView>
          {children}
          <Inline aria-hidden gap={6} justify="center">
            {views.map((each, index) => (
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
  dash: {
    width: 34,
    flexShrink: 1,
    height: 4,
    borderRadius: radius.round,
    backgroundColor: palettes.dark.hairline,
  },
  reached: { backgroundColor: palettes.dark.accent },
});
