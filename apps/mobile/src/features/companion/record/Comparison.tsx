import {
  comparableTotals,
  defaultPair,
  formatDate,
  formatResult,
  i18n,
  localNumber,
  type CompanionRecord,
  type Frame,
} from '@dermomap/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { LinedUpSwitch, SideBySide, useLinedUp, Wipe, ZoomablePhoto } from '@/components/photo';
import { Button, Choice, Inline, Notice, SelectField, useFontScale } from '@/components/ui';
import { useFrameHeight } from '@/components/visit/useFrameHeight';
import { Player } from './Player';

type Way = 'wipe' | 'sides' | 'play';

function dateOf({ date, source }: Frame): string {
  return source === 'patient' ? `${formatDate(date)} · ${i18n.t('At home')}` : formatDate(date);
}

/** Two photos of one view or site against each other, or all of them in turn. */
export function Comparison({
  record,
  frames,
}: {
  record: CompanionRecord;
  frames: Frame[];
}): ReactElement | null {
  const [way, setWay] = useState<Way>('wipe');
  const [chosen, setChosen] = useState<string[]>([]);
  const fontScale = useFontScale();
  const height = useFrameHeight(frames.at(-1)?.photo);

  const picked = frames.filter(({ id }) => chosen.includes(id));
  const pair = picked.length === 2 ? picked : (defaultPair(frames) ?? frames.slice(-1));
  const [before, after] = pair;
  const mixed = before?.source !== after?.source;
  const shown =
    way === 'play' && after ? frames.filter(({ source }) => mixed || source === after.source) : pair;
  const totals = comparableTotals(
    record,
    shown.map(({ id }) => id),
  );
  const linedUp = useLinedUp(
    record.alignments,
    shown.map(({ photo }) => photo),
  );

  /** The date above the score, since half a phone's width does not hold both on one line. */
  function labelOf(frame: Frame): string {
    const total = totals.get(frame.id);
    if (total?.score.result == null) return dateOf(frame);
    return `${dateOf(frame)}\n${total.definition.name} ${localNumber(formatResult(total.definition, total.score.result))}`;
  }

  if (!before) return null;
  if (!after) {
    return (
      <>
        <ZoomablePhoto
          photo={before.photo}
          label={labelOf(before)}
          tag={labelOf(before)}
          style={{ height }}
        />
        <Notice
          message={i18n.t(
            'A comparison appears once there are two photos of this from the clinic, or two from home.',
          )}
        >
          {frames.length > 1 && (
            <Button
              compact
              variant="secondary"
              label={i18n.t('Compare home with clinic')}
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
      {way === 'wipe' && (
        <Wipe before={side(before)} after={side(after)} linedUp={linedUp} style={{ height }} />
      )}
      {way === 'sides' && <SideBySide panes={pair.map(side)} linedUp={linedUp} maxHeight={height} />}
      {way === 'play' && (
        <Player
          key={`${mixed}${before.photo.id}`}
          frames={shown}
          labelOf={labelOf}
          linedUp={linedUp}
          height={height}
        />
      )}
      <Choice<Way>
        label={i18n.t('How to compare')}
        hideLabel
        options={[
          { value: 'wipe', label: i18n.t('Wipe') },
          { value: 'sides', label: i18n.t('Side by side') },
          { value: 'play', label: i18n.t('Play') },
        ]}
        value={way}
        onChange={setWay}
      />
      <LinedUpSwitch linedUp={linedUp} />
      {mixed && (
        <Notice
          title={i18n.t('One photo is from home, and one from the clinic')}
          message={i18n.t('A different light or camera can look like a change in your hair.')}
        />
      )}
      {frames.length > 2 && way !== 'play' && (
        <Inline gap="sm" wrap>
          {picker(i18n.t('Earlier'), before, after)}
          {picker(i18n.t('Later'), after, before)}
        </Inline>
      )}
    </>
  );
}
