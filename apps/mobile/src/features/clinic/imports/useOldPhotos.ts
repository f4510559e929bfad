import { calendarDateOf, LIMITS, type Chart, type Write } from '@dermomap/core';
import { useEffect, useRef, useState } from 'react';
import { messageOf } from '@/components/ui';
import type { ChosenFile } from '@/services/files';
import { preparePhoto, refuseIfTooLarge } from '@/services/import';
import { newId, today, useWrite } from '@/state';
import { draftsByDay, hashesIn, inFilingOrder, writeFor, type OldPhoto } from './oldPhotos';

export interface OldPhotos {
  photos: OldPhoto[];
  /** A sentence for each file that was left out. */
  skipped: string[];
  /** What is under way, in words. */
  progress: string | undefined;
  add(files: ChosenFile[]): Promise<void>;
  change(ids: string[], fields: Pick<OldPhoto, 'date' | 'place'>): void;
  leaveOut(photo: OldPhoto): void;
  /** Files each photo that has a day and a place. Gives how many were filed. */
  save(): Promise<number>;
}

export function useOldPhotos(chart: Chart): OldPhotos {
  const { submit } = useWrite();
  const [photos, setPhotos] = useState<OldPhoto[]>([]);
  const [skipped, setSkipped] = useState<string[]>([]);
  const [progress, setProgress] = useState<string>();
  const held = useRef<ChosenFile[]>([]);
  useEffect(() => () => held.current.splice(0).forEach((file) => file.release()), []);

  const change = (ids: string[], fields: Partial<OldPhoto>): void =>
    setPhotos((all) =>
      inFilingOrder(
        all.map((photo) => (ids.includes(photo.id) ? { ...photo, problem: undefined, ...fields } : photo)),
      ),
    );

  function leaveOut({ id, file }: OldPhoto): void {
    file.release();
    setPhotos((all) => all.filter((photo) => photo.id !== id));
  }

  async function check(file: ChosenFile): Promise<OldPhoto> {
    refuseIfTooLarge(file.name, file.size);
    const { bytes: _bytes, ...photo } = await preparePhoto({ name: file.name, bytes: await file.read() });
    const day = photo.captured_at && calendarDateOf(new Date(photo.captured_at));
    // A camera whose clock was never set gives a day that cannot be right.
    const possible = day && day >= chart.patient.birth_date && day <= today();
    return { ...photo, id: newId(), file, ...(possible ? { date: day } : { captured_at: undefined }) };
  }

  async function add(files: ChosenFile[]): Promise<void> {
    held.current.push(...files);
    const room = LIMITS.importPhotos - photos.length;
    const inRecord = new Set(hashesIn(chart));
    const waiting = new Set(photos.map(({ sha256 }) => sha256));
    const skip = (why: string): void => setSkipped((all) => [...all, why]);
    setSkipped([]);
    for (const [index, file] of files.slice(0, room).entries()) {
      setProgress(`Reading ${index + 1} of ${Math.min(room, files.length)}`);
      try {
        const photo = await check(file);
        if (inRecord.has(photo.sha256)) skip(`${file.name} is already in this record.`);
        else if (waiting.has(photo.sha256)) skip(`${file.name} was chosen twice.`);
        else setPhotos((all) => inFilingOrder([...all, photo]));
        waiting.add(photo.sha256);
      } catch (error) {
        skip(messageOf(error));
      }
    }
    if (files.length > room)
      skip(
        `Only ${LIMITS.importPhotos} photos are taken at once. Add the rest afterwards, from ${files[room]?.name} on.`,
      );
    setProgress(undefined);
  }

  async function save(): Promise<number> {
    const drafts = draftsByDay(chart);
    let filed = 0;
    for (const [index, photo] of photos.entries()) {
      const { id, date, place, thumb, preview } = photo;
      if (!date || !place) continue;
      setProgress(`Saving ${index + 1} of ${photos.length}`);
      const draftId = drafts.get(date) ?? newId();
      const start: Write = {
        kind: 'encounter.create',
        id: draftId,
        body: { patient_id: chart.patient.id, date },
      };
      try {
        const writes = [...(drafts.has(date) ? [] : [start]), writeFor(photo, place, draftId, chart)];
        await submit(writes, [{ id, bytes: await photo.file.read(), thumb, preview }]);
        drafts.set(date, draftId);
        leaveOut(photo);
        filed += 1;
      } catch (error) {
        change([id], { problem: messageOf(error) });
      }
    }
    setProgress(undefined);
    return filed;
  }

  return { photos, skipped, progress, add, change, leaveOut, save };
}
