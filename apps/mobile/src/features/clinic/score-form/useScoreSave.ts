import {
  addendumTextInput,
  contradictionsIn,
  countOf,
  scoreWrite,
  type Scoring,
  type Write,
} from '@dermomap/core';
import { useState } from 'react';
import { messageOf, useConfirm } from '@/components/ui';
import { newId, useWrite } from '@/state';
import type { Answers } from './useAnswers';

export const REASON = 'reason';

interface Saving {
  scoring: Scoring;
  answers: Answers;
  /** Whether deleting the saved entry would bring back one that it replaced. */
  replacesAnother: boolean;
  /** Brings the item or field with this id into view. */
  show(id: string): void;
  onDone(): void;
}

/** The first thing that stops a save, with the id of the input to mend. */
function obstacleTo({
  answers,
  scoring: { role, draft, saved },
}: Saving): [id: string, message: string] | undefined {
  const [problem] = Object.entries(answers.problems);
  const [firstBlank] = answers.blank;
  if (problem) return problem;
  if (firstBlank && Object.keys(answers.inputs).length === 0 && !(role === 'staff' && saved))
    return [firstBlank.id, 'Answer at least one item first.'];
  if (role === 'corrector' && !addendumTextInput.safeParse(draft.reason).success)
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
export function useScoreSave(saving: Saving): ScoreSave {
  const { scoring, answers, replacesAnother, show, onDone } = saving;
  const { saved, draft } = scoring;
  const { definition, inputs, blank } = answers;
  const { submit } = useWrite();
  const confirm = useConfirm();
  const [busy, setBusy] = useState(false);
  // A failure is shown until the draft changes, which could mend it.
  const [failed, setFailed] = useState<{ message: string; about: Scoring['draft'] }>();

  async function send(write: Write): Promise<void> {
    setBusy(true);
    try {
      await submit(write);
      onDone();
    } catch (error) {
      setFailed({ message: messageOf(error), about: draft });
      setBusy(false);
    }
  }

  async function save(): Promise<void> {
    const obstacle = obstacleTo(saving);
    if (obstacle) {
      setFailed({ message: obstacle[1], about: draft });
      return show(obstacle[0]);
    }
    const cancelLabel = 'Keep scoring';
    const message = contradictionsIn(definition, inputs).join('\n');
    const disagreement = {
      title: 'These answers disagree',
      message,
      confirmLabel: 'Save as it is',
      cancelLabel,
    };
    if (message && !(await confirm(disagreement))) return;
    const incomplete = definition.has_total && blank.length > 0;
    const question = {
      title: `${countOf(blank.length, 'item')} not answered`,
      message: `${blank.map((item) => item.label).join('; ')}. A blank is never counted as zero, so this entry will have no total.`,
      confirmLabel: 'Save as incomplete',
      cancelLabel,
    };
    if (incomplete && !(await confirm(question))) return;
    await send(scoreWrite(scoring, newId));
  }

  async function remove(): Promise<void> {
    const question = {
      title: `Delete this ${definition.name} entry?`,
      message: `Its photos stay in the encounter.${replacesAnother ? ' The entry that it replaced comes back.' : ''}`,
      confirmLabel: 'Delete entry',
      danger: true,
    };
    if (saved && (await confirm(question))) await send({ kind: 'score.delete', id: saved.id, body: {} });
  }

  return {
    save: () => void (busy || save()),
    remove: () => void remove(),
    busy,
    failure: failed?.about === draft ? failed.message : undefined,
  };
}
