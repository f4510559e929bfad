import { describe, expect, it } from 'vitest';
import {
  chartNumberKey,
  closeUpDetailsInput,
  densityInput,
  emailSchema,
  factLine,
  freeText,
  isolated,
  matching,
  patientInput,
  practiceInput,
  readNumber,
  retryDelayMs,
  searchText,
} from '..';

describe('search', () => {
  const finds = (query, display_name, chart_no = '1', birth_date = '1980-05-17') =>
    matching([{ text: searchText({ display_name, chart_no }), birth_date }], query).length === 1;

  it.each([
    ['jose garcia', 'García, José'],
    ['NGUYEN lucja', 'Łucja Nguyễn'],
    ['obrien', 'Sam O’Brien'],
    ['  smith-jones ', 'Smith Jones'],
    ['明', '王小明'],
    ["d'angelo", 'D´Angelo'],
    ["o'hara", 'O‘Hara'],
    ['Kaʻiulani', "Ka'iulani"],
    ['vanderberg', 'van der Berg'],
    ['van der berg', 'Vanderberg'],
    ['山田太郎', '山田 太郎'],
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
  });

  it("finds a chart number in any script's digits", () => {
    for (const query of ['٥٠', '५०', '50']) {
      for (const chart_no of ['50', '۵۰']) expect(finds(query, 'Test', chart_no)).toBe(true);
    }
  });

  it.each([
    '1980-05-17',
    '17/05/1980',
    '5/17/80',
    '17.5.1980',
    '17 May 1980',
    'may 17th, 1980',
    '17051980',
    '19800517',
    '17MAY80',
    '١٧/٥/١٩٨٠',
    'garcia 17-5-1980',
  ])('%s finds whoever was born that day, and nobody else', (query) => {
    expect(finds(query, 'García')).toBe(true);
    expect(finds(query, 'García', '1', '1980-05-18')).toBe(false);
  });

  it('takes a date either way round, and as a chart number too', () => {
    for (const born of ['2005-03-04', '2005-04-03']) expect(finds('3/4/05', 'Test', 'X', born)).toBe(true);
    expect(finds('12-03-04', 'Test', '12-03-04')).toBe(true);
    expect(finds('lopez 17/5/1980', 'García')).toBe(false);
    expect(finds('80', 'García')).toBe(false);
  });
});

describe('chart numbers', () => {
  it.each([
    [' #a 1042', 'A-1042'],
    ['a1042', 'A-1042'],
    ['41 / 12', '41-12'],
    ['١٢٣-45', '123-45'],
  ])('%j and %j are one', (a, b) => expect(chartNumberKey(a)).toBe(chartNumberKey(b)));

  it.each([
    ['41-12', '411-2'],
    ['41-12', '4112'],
    ['AB-C1', 'A-BC1'],
  ])('%j and %j are two', (a, b) => expect(chartNumberKey(a)).not.toBe(chartNumberKey(b)));
});

describe('an e-mail address', () => {
  it.each([
    ['Anna@Müller.example', 'anna@müller.example'],
    ['anna@mu\u0308ller.example', 'anna@müller.example'],
    ['anna@xn--mller-kva.example', 'anna@müller.example'],
    ['r&d@demo.example', 'r&d@demo.example'],
    ['\u200b sam@demo.example\u200e', 'sam@demo.example'],
    ['o’hara@demo.example', "o'hara@demo.example"],
  ])('%j is %s', (typed, address) => expect(emailSchema.parse(typed)).toBe(address));

  it.each([
    '',
    'a@b',
    'a b@c.example',
    'a@b.example,c@d.example',
    'a..b@c.example',
    'a@xn--0.example',
    'a@1.2.3.44',
  ])('%j is refused', (typed) => expect(() => emailSchema.parse(typed)).toThrow('E-mail must look like'));
});

describe('pasted text', () => {
  const name = patientInput.shape.display_name;

  it('keeps a mark where it held a NUL or half a character', () => {
    expect(freeText('Notes', 50).parse('fi\0ne\n\ud83d 🙂')).toBe('fi\ufffdne\n\ufffd 🙂');
  });

  it.each([
    ['\u202eAnna\u0007 Lee\u202c', 'Anna Lee'],
    ['An\u00adna\0\u3164 \u200d Lee', 'Anna Lee'],
    ['علی\u200cرضا', 'علی\u200cرضا'],
    ['葛\u{e0100}城', '葛\u{e0100}城'],
  ])('as a name, %j becomes %j', (typed, tidy) => expect(name.parse(typed)).toBe(tidy));

  it.each(['\u3164', '\u200e\u200d', '\u2800\u2060', '\u0001', '\u0301'])('%j is no name', (typed) =>
    expect(() => name.parse(typed)).toThrow('Name is required.'),
  );

  it('moves nothing beside it, if it runs right to left', () => {
    expect(factLine(['כהן', '17 May', '#١٢٣-45'])).toBe(
      '\u200e\u2068כהן\u2069 · 17\u00a0May · \u200e\u2068#١٢٣-45\u2069',
    );
    expect(isolated('\u202eAnna')).toBe('Anna');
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
    ['٥٠', 50],
    ['५०', 50],
    ['\u200f۱۲٫۵٪', 12.5],
    ['𝟗𝟎', 90],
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
