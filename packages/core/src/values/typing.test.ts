import { describe, expect, it } from 'vitest';
import {
  chartNumberKey,
  closeUpDetailsInput,
  densityInput,
  matchesSearch,
  matching,
  patientInput,
  practiceInput,
  readNumber,
  retryDelayMs,
  searchTerms,
  searchText,
} from '..';

describe('search', () => {
  const finds = (query, display_name, chart_no = '1') =>
    matchesSearch(searchText({ display_name, chart_no }), searchTerms(query));

  it.each([
    ['jose garcia', 'García, José'],
    ['NGUYEN lucja', 'Łucja Nguyễn'],
    ['obrien', 'Sam O’Brien'],
    ['  smith-jones ', 'Smith Jones'],
    ['明', '王小明'],
  ])('%s finds %s', (query, name) => expect(finds(query, name)).toBe(true));

  it('puts the holder of exactly that chart number first', () => {
    const entries = ['142', '420', '7', '42'].map((chart_no) => ({
      chart_no,
      text: searchText({ display_name: 'Test', chart_no }),
    }));
    expect(matching(entries, '#42').map(({ chart_no }) => chart_no)).toEqual(['42', '142', '420']);
  });

  it('needs every word', () => expect(finds('jose lopez', 'García, José')).toBe(false));

  it('finds a chart number however it is punctuated', () => {
    for (const query of ['a1042', 'A-1042', '#1042']) expect(finds(query, 'Test', 'A-1042')).toBe(true);
    expect(chartNumberKey(' #a 1042')).toBe(chartNumberKey('A-1042'));
  });
});

describe('a typed number', () => {
  const read = (typed) => readNumber(typed, { label: 'Vertex', min: 0, max: 100, unit: '%' });

  it.each([
    ['12,5', 12.5],
    [' 50 % ', 50],
    ['1.', 1],
    [',5', 0.5],
    ['５０', 50],
    ['0', 0],
    [' ', null],
  ])('%j is %j', (typed, value) => expect(read(typed)).toEqual({ value }));

  it.each(['abc', '1e2', '0x10', '1,234', '5 0', '101', '-1', '%', true, [5], NaN])(
    '%j is refused by name',
    (typed) => expect(read(typed).problem).toMatch(/^Vertex/),
  );
});

describe('a number typed with its unit', () => {
  it.each(['20x', '20X', '20×', 'x20', ' × 20 '])('magnification %j is 20', (magnification) =>
    expect(closeUpDetailsInput.parse({ magnification })).toEqual({ magnification: 20 }),
  );

  it.each(['92,5/cm²', '92.5 hairs/cm2', '92.5 Hairs per cm²'])('density %j is 92.5', (hairs_per_cm2) =>
    expect(densityInput.parse({ hairs_per_cm2 })).toEqual({ hairs_per_cm2: 92.5 }),
  );

  it.each(['92/mm²', '92%', '90-95', '/cm2'])('density %j is refused by name', (hairs_per_cm2) =>
    expect(() => densityInput.parse({ hairs_per_cm2 })).toThrow('Hairs per cm² must be a number'),
  );
});

describe('a retention period', () => {
  const { retention_days } = practiceInput.shape;

  it.each(['3650', '3,650', '3.650', ' 3650 Days'])('%j is ten years, never three days', (typed) =>
    expect(retention_days.parse(typed)).toBe(3650),
  );

  it.each(['7 years', '1.5', '0'])('%j is refused, naming the unit', (typed) =>
    expect(() => retention_days.parse(typed)).toThrow('Retention in days must be'),
  );
});

describe('the patient form', () => {
  it('names each bad field', () => {
    const { error } = patientInput.safeParse({
      display_name: ' ',
      chart_no: '##',
      birth_date: '1990-02-30',
      sex: '',
    });
    expect(error.issues.map(({ message }) => message)).toEqual([
      'Name is required.',
      'Chart number needs a letter or a digit.',
      'Date of birth must be a real date, as YYYY-MM-DD.',
      'Sex must be female, male, other or unknown.',
    ]);
  });

  it('tidies a pasted name', () => {
    expect(patientInput.shape.display_name.parse('\ufeff Jose\u0301\u00a0 García\n')).toBe('José García');
  });
});

it('retries after 5 s, 30 s, 2 min, then every 10 min', () => {
  expect([1, 2, 3, 4, 9].map(retryDelayMs)).toEqual([5_000, 30_000, 120_000, 600_000, 600_000]);
});
