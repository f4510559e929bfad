import { describe, expect, test } from 'vitest';
import type { AngleCode } from '../../values/angles';
import { clinicMessages, homeOutline, nextPhotosDue, openRetakes, plannedAngles } from './homePhotos';
import { defaultPair, photoSeriesOf } from './progress';
import type { Receipt } from './receipts';
import type { Visit, VisitPhoto } from '../visits/visits';

function photo(date: string, angle_code: AngleCode, upload_state: VisitPhoto['upload_state'] = 'stored') {
  const id = `${date} ${angle_code}`;
  return { id, angle_code, upload_state, media_key: id, width: 3, height: 4, captured_at: date };
}

function visit(date: string, more: Partial<Visit> = {}): Visit {
  const signed = { state: 'signed', released: true, release_message: '', signed_by_name: 'Test' } as const;
  const content = { photos: [photo(date, 'vertex')], extra_photos: [], close_ups: [], scores: [] };
  return { id: date, date, source: 'clinic', ...signed, ...content, ...more };
}

function receipt(date: string, more: Partial<Receipt> = {}): Receipt {
  const unreviewed = { reviewed_at: null, retake_angles: [], retake_reason: '', patient_note: '' };
  const sent = { created_at: `${date}T12:00:00.000Z`, photos: [photo(date, 'vertex')] };
  return { id: date, date, status: 'received', ...unreviewed, ...sent, ...more };
}

function record(visits: Visit[], receipts: Receipt[] = [], home_interval_days: number | null = 28) {
  return {
    patient: { id: 'p', display_name: 'Test', home_interval_days, home_angles: [] },
    visits,
    receipts,
  };
}

describe('next photos due', () => {
  const today = '2026-06-01';

  test('counts from the last photos, whether from the clinic or from home', () => {
    expect(nextPhotosDue(record([visit('2026-01-06')]), today)).toBe('2026-02-03');
    expect(nextPhotosDue(record([visit('2026-01-06')], [receipt('2026-03-10')]), today)).toBe('2026-04-07');
  });

  test('is today with no photos yet, and never without an interval', () => {
    expect(nextPhotosDue(record([]), today)).toBe(today);
    expect(nextPhotosDue(record([visit('2026-01-06')], [], null), today)).toBeUndefined();
  });

  test('a set whose files were all refused puts nothing off', () => {
    const failed = receipt('2026-03-10', { photos: [photo('2026-03-10', 'vertex', 'failed')] });
    expect(nextPhotosDue(record([visit('2026-01-06')], [failed]), today)).toBe('2026-02-03');
  });
});

describe('a retake request', () => {
  const asked = receipt('2026-03-01', {
    status: 'reviewed',
    reviewed_at: '2026-03-05T12:00:00.000Z',
    retake_angles: ['posterior', 'vertex'],
    retake_reason: 'Too dark',
  });
  const stillAsked = (receipts: Receipt[], visits: Visit[] = []) =>
    openRetakes({ visits, receipts: [asked, ...receipts] }).flatMap((request) => request.angles);

  test('stays open for the views not yet sent again', () => {
    expect(stillAsked([])).toEqual(['vertex', 'posterior']);
    expect(stillAsked([receipt('2026-03-06')])).toEqual(['posterior']);
  });

  test('is not answered by a set that arrived before it was made', () => {
    expect(stillAsked([receipt('2026-03-03')])).toEqual(['vertex', 'posterior']);
  });

  test('is answered by a waiting set even when the clock is a year behind', () => {
    expect(stillAsked([receipt('2025-03-06', { status: 'waiting' })])).toEqual(['posterior']);
  });

  test('is settled by a later clinic visit', () => {
    expect(stillAsked([], [visit('2026-04-01')])).toEqual(['posterior']);
  });
});

test('a set has all six views unless the clinician chose some', () => {
  expect(plannedAngles({ home_angles: [] })).toHaveLength(6);
  expect(plannedAngles({ home_angles: ['left', 'frontal'] })).toEqual(['frontal', 'left']);
});

test('the outline is from the latest released clinic visit that has the view', () => {
  const visits = [visit('2026-01-06'), visit('2026-02-06'), visit('2026-03-06', { source: 'patient' })];
  expect(homeOutline({ visits }, 'vertex')?.date).toBe('2026-02-06');
  expect(homeOutline({ visits }, 'left')).toBeUndefined();
});

test('messages come newest first', () => {
  const visits = ['One', '', 'Two'].map((release_message, at) =>
    visit(`2026-01-0${at + 1}`, { release_message }),
  );
  expect(clinicMessages({ visits }).map(({ text }) => text)).toEqual(['Two', 'One']);
});

describe('the default pair in Progress', () => {
  const pairOf = (visits: Visit[], receipts: Receipt[]) =>
    defaultPair(photoSeriesOf({ visits, receipts })[0]!.frames)?.map((frame) => frame.date);

  test('is first against latest from the clinic, even when a home photo is newer', () => {
    const visits = [visit('2026-01-06'), visit('2026-02-06'), visit('2026-03-06')];
    expect(pairOf(visits, [receipt('2026-04-01')])).toEqual(['2026-01-06', '2026-03-06']);
  });

  test('is from home when the clinic has only one photo', () => {
    const receipts = [receipt('2026-02-01'), receipt('2026-03-01')];
    expect(pairOf([visit('2026-01-06')], receipts)).toEqual(['2026-02-01', '2026-03-01']);
  });

  test('never mixes the two, and never pairs a released home set with its own receipt', () => {
    const visits = [visit('2026-01-06'), visit('2026-02-01', { source: 'patient' })];
    expect(pairOf(visits, [receipt('2026-02-01')])).toBeUndefined();
  });
});
