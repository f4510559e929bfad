import { isolated, slotName } from '@dermomap/core';
import { facts, gap, heading, leading, stack, text } from '../pdf/layout';
import type { Paper } from '../pdf/pages';
import type { Gallery, Tile } from '../pdf/photos';
import { scoreColumns } from './report';
import { letterhead, patientFacts, preparedBy, whose, type Setting } from './setting';
import { visitNoteOf, type VisitRequest } from './visitNote';

/** A whole visit: its notes and addenda, its photos with numbered pins, its close-ups, and its scores if asked. */
export function visit(
  request: VisitRequest,
  setting: Setting,
  gallery: Gallery,
): Paper & { encounter_ids: string[] } {
  const { patient } = request.chart;
  const note = visitNoteOf(request, setting);
  const photos = [...note.visit.photos, ...note.visit.extra_photos].map((photo): Tile[] => {
    const pinned = note.closeUps.filter(({ closeUp }) => closeUp.global_photo_id === photo.id);
    const pins = pinned.map(({ closeUp: { x, y }, number }) => ({ x, y, number }));
    return [{ photo, title: isolated(slotName(photo)), pins }];
  });
  const closeUps = note.closeUps.map(({ closeUp, number, name, detail }): Tile[] => [
    { photo: closeUp, title: `${number}. ${name}`, caption: detail },
  ]);
  const flow = stack(
    letterhead(note.title, setting, preparedBy(setting)),
    facts([...patientFacts(patient), ['Record', note.signed]]),
    ...note.passages.map((passage) =>
      stack(leading(gap(8), text(passage.heading, 'strong')), text(passage.text.trim())),
    ),
    note.scores.length > 0 && stack(heading('Scores'), scoreColumns(note.scores)),
    photos.length > 0 && stack(heading('Photos'), gallery.grid(photos, 3)(190)),
    closeUps.length > 0 && stack(heading('Close-ups'), gallery.grid(closeUps, 3)(190)),
  );
  return { title: 'Visit', about: whose(patient), body: { flow }, encounter_ids: [request.encounterId] };
}
