import { BUILT_IN_DEFINITIONS } from '@dermomap/core';
import { expect, it } from 'vitest';
import { entryOf, evidenceOf, readTyped, supportOf } from './entry';

const [SALT, LPPAI] = BUILT_IN_DEFINITIONS;
const photo = (id, angle_code, rest = {}) => ({
  id,
  angle_code,
  site_label: null,
  superseded: false,
  created_at: '1',
  ...rest,
});
const PHOTOS = [
  photo('l', 'left'),
  photo('r', 'right'),
  photo('f', 'frontal'),
  photo('c', 'left', { site_label: 'Left 1' }),
];
const evidence = (definition, decided, photos = PHOTOS) =>
  evidenceOf(definition, supportOf(definition, decided, photos));

it("attaches each side's whole-scalp photo to its own item, and no other photo", () => {
  expect(evidence(SALT, {})).toEqual({
    evidence_ids: ['l', 'r'],
    evidence_by_item: { left: ['l'], right: ['r'] },
  });
  expect(evidence(LPPAI, {}).evidence_ids).toEqual([]);
});

it("follows a clinician's choices, and drops a photo that has left the encounter", () => {
  expect(evidence(SALT, { l: null, c: ['left'], f: [], gone: ['vertex'] })).toEqual({
    evidence_ids: ['r', 'f', 'c'],
    evidence_by_item: { left: ['c'], right: ['r'] },
  });
});

it('reopens a saved entry with its own photos, plus matching ones taken since', () => {
  const saved = {
    instrument_version: '1',
    inputs: { left: 0 },
    entered_at: '2',
    evidence_ids: ['l'],
    evidence_by_item: { left: ['l'] },
  };
  const photos = [...PHOTOS, photo('v', 'vertex', { created_at: '3' })];
  const entry = entryOf('2', saved, photos);
  expect(entry).toMatchObject({ version: '1', typed: { left: '0' } });
  expect(evidence(SALT, entry.support, photos).evidence_by_item).toEqual({ left: ['l'], vertex: ['v'] });
});

it('reads what it can of the answers, and names the item of each that it cannot', () => {
  expect(readTyped(SALT, { vertex: '1.', right: '', left: '120' })).toEqual({
    inputs: { vertex: 1 },
    problems: { left: 'Left must be from 0 to 100.' },
  });
});
