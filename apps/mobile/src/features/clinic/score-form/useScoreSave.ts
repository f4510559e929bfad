import { addendumTextInput, contradictionsIn, countOf, type ScoreEntry, type Write } from '@dermomap/core';
import { useState } from 'react';
import { messageOf, useConfirm } from '@/components/ui';
import { newId, useWrite } from '@/state';
import { evidenceOf, type Support } from './entry';
import type { Answers } from './useAnswers';

export const REASON = 'reason';

interface Scoring {
  encounterId: string;
  answers: Answers;
  support: Support;
  saved: ScoreEntry | undefined;
  /** Set when `saved` is signed, and is to be replaced through an addendum. */
  reason: string | undefined;
  /** Brings the item or field with this id into view. */
  show(id: string): void;
  onDone(): void;
}

function writeFor({ encounterId, answers, support, saved, reason }: Scoring): Write {
  const { definition, inputs } = answers;
  if (saved && reason !== undefined) {
    const body = {
      encounter_id: encounterId,
      text: reason,
      in_error_id: saved.id,
      correction: { id: newId(), inputs },
    };
    return { kind: 'addendum.create', id: newId(), body };
  }
  const content = { inputs, ...evidenceOf(definition, support) };
  if (saved?.instrument_version === definition.version)
    return { kind: 'score.update', id: saved.id, body: content };
  const instrument = { instrument_code: definition.code, instrument_version: definition.version };
  return {
    kind: 'score.create',
    id: newId(),
    body: { encounter_id: encounterId, ...instrument, ...content },
  };
}

/** The first thing that stops a save, with the id of the input to mend. */
function obstacleTo({ answers, reason }: Scoring): [id: string, message: string] | undefined {
  const [problem] = Object.entries(answers.problems);
  const [firstBlank] = answers.blank;
  if (problem) return problem;
  if (firstBlank && Object.keys(answers.inputs).length === 0)
    return [firstBlank.id, 'Answer at least one item first.'];
  if (reason !== undefined && !addendumTextInput.safeParse(reason).success)
    return [REASON, 'Give the reason for the correction.'];
  return undefined;
}

export interface ScoreSave {
  save(): void;
  remove(): void;
  busy: boolean;
  failure: string | undefined;
}

/** Saves an entry, after querying answers that contradict each other or are missing. */
export function useScoreSave(scoring: Scoring): ScoreSave {
  const { answers, saved, show, onDone } = scoring;
  const { definition, inputs, blank } = answers;
  const { submit } = useWrite();
  const confirm = useConfirm();
  const [busy, setBusy] = useState(false);
  const [failed, setFailed] = useState<{ message: string; about: string }>();
  // A failure is shown until something that could mend it is changed.
  const about = JSON.stringify([answers.typed, scoring.support, scoring.reason]);

  async function send(write: Write): Promise<void> {
    setBusy(true);
    try {
      await submit(write);
      onDone();
    } catch (error) {
      setFailed({ message: messageOf(error), about });
      setBusy(false);
    }
  }

  async function save(): Promise<void> {
    const obstacle = obstacleTo(scoring);
    if (obstacle) {
      setFailed({ message: obstacle[1], about });
      return show(obstacle[0]);
    }
    const cancelLabel = 'Keep scoring';
    const message = contradictionsIn(definition, inputs).join('\n');
    if (
      message &&
      !(await confirm({
        title: 'These answers disagree',
        message,
        confirmLabel: 'Save as it is',
        cancelLabel,
      }))
    )
      return;
    const incomplete = definition.has_total && blank.length > 0;
    const question = {
      title: `${countOf(blank.length, 'item')} not answered`,
      message: `${blank.map((item) => item.label).join('; ')}. A blank is never counted as zero, so this entry will have no total.`,
      confirmLabel: 'Save as incomplete',
      cancelLabel,
    };
    if (incomplete && !(await confirm(question))) return;
    await send(writeFor(scoring));
  }

  async function remove(): Promise<void> {
    const question = {
      title: `Delete this ${definition.name} entry?`,
      message: 'Its photos stay in the encounter.',
      confirmLabel: 'Delete entry',
      danger: true,
    };
    if (saved && (await confirm(question))) await send({ kind: 'score.delete', id: saved.id, body: {} });
  }

  return {
    save: () => void (busy || save()),
    remove: () => void remove(),
    busy,
    failure: failed?.about === about ? failed.message : undefined,
  };
}
