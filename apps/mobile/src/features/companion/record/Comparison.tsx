import {
  defaultPair,
  findVersion,
  formatDate,
  formatResult,
  type CompanionRecord,
  type Frame,
} from '@dermomap/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Choice, Inline, Notice, SelectField, useFontScale } from '@/components/ui';
import { SideBySide, Wipe, ZoomablePhoto } from '@/components/photo';
import { Player } from './Player';
import { useFrameHeight } from '@/components/visit/useFrameHeight';
import { SOURCE_NAMES } from '@/components/visit/words';

const WAYS = [
  { value: 'wipe', label: 'Wipe' },
  { value: 'sides', label: 'Side by side' },
  { value: 'play', label: 'Play' },
] as const;

function dateOf({ date, source }: Frame): string {
  return source === 'patient' ? `${formatDate(date)} · Home` : formatDate(date);
}

/** Two photos of one view or site against each other, or all of them in turn. */
export function Comparison({
  record,
  frames,
}: {
  record: CompanionRecord;
  frames: Frame[];
}): ReactElement | null {
  const [way, setWay] = useState<(typeof WAYS)[number]['value']>('wipe');
  const [chosen, setChosen] = useState<string[]>([]);
  const fontScale = useFontScale();
  const height = useFrameHeight(frames.at(-1)?.photo);

  /** The date above the score, since half a phone's width does not hold both on one line. */
  function labelOf(frame: Frame): string {
    const { id, date, source } = frame;
    if (source === 'patient') return dateOf(frame);
    const score = record.visits
      .find((visit) => visit.id === id)
      ?.scores.find(({ result }) => result !== null);
    const definition =
      score && findVersion(record.definitions, score.instrument_code, score.instrument_version);
    if (!definition || score.result === null) return formatDate(date);
    return `${formatDate(date)}\n${definition.name} ${formatResult(definition, score.result)}`;
  }

  const picked = frames.filter(({ id }) => chosen.includes(id));
  const [before, after] = picked.length === 2 ? picked : (defaultPair(frames) ?? []);
  if (!before || !after) {
    const only = frames.at(-1);
    if (!only) return null;
    return (
      <>
        <ZoomablePhoto photo={only.photo} label={labelOf(only)} tag={labelOf(only)} style={{ height }} />
        <Notice message="A comparison appears once there are two photos of this from the clinic, or two from home.">
          {frames.length > 1 && (
            <Button
              compact
              variant="secondary"
              label="Compare home with clinic"
              onPress={() => setChosen(frames.map(({ id }) => id))}
            />
          )}
        </Notice>
      </>
    );
  }

  const side = (frame: Frame): { key: string; photo: Frame['photo']; label: string } => ({
    key: frame.id,
    photo: frame.photo,
    label: labelOf(frame),
  });
  const mixed = before.source !== after.source;
  const picker = (label: string, own: Frame, other: Frame): ReactElement => (
    <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: 150 * fontScale }}>
      <SelectField
        label={label}
        options={frames
          .filter((frame) => frame !== other)
          .map((frame) => ({ value: frame.id, label: dateOf(frame) }))}
        value={own.id}
        onChange={(id) => setChosen([id, other.id])}
      />
    </View>
  );
  return (
    <>
      {way === 'wipe' && <Wipe before={side(before)} after={side(after)} style={{ height }} />}
      {way === 'sides' && <SideBySide panes={[before, after].map(side)} maxHeight={height} />}
      {way === 'play' && (
        <Player
          key={`${mixed}${before.photo.id}`}
          frames={frames.filter(({ source }) => mixed || source === before.source)}
          labelOf={labelOf}
          height={height}
        />
      )}
      <Choice label="How to compare" hideLabel options={WAYS} value={way} onChange={setWay} />
      {mixed && (
        <Notice
          title={`${SOURCE_NAMES[before.source]} against ${SOURCE_NAMES[after.source].toLowerCase()}`}
          message="A different light or camera can look like a change in your hair."
        />
      )}
      {frames.length > 2 && way !== 'play' && (
        <Inline gap="sm" wrap>
          {picker('Earlier', before, after)}
          {picker('Later', after, before)}
        </Inline>
      )}
    </>
  );
}
