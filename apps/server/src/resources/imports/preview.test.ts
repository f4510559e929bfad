import { utils, write, type WorkSheet } from '@e965/xlsx';
import { zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { preview } from './preview';

const read = (file, choices = {}, format = 'csv') =>
  preview({ bytes: Buffer.from(file), format, choices, taken: ['t1'], today: '2027-01-10' });
const values = ({ items }) =>
  items.map(
    (item) => item.problem ?? [item.display_name, item.chart_no, item.birth_date, item.sex].join('|'),
  );
const born = (dates, choices?) =>
  read(['Name,Chart,DOB', ...dates.map((date, index) => `A,${index},"${date}"`)].join('\n'), choices);
const daysOf = ({ items }) => items.map((item) => item.birth_date);

describe('a CSV', () => {
  it.each([
    ['commas', 'Name,Chart No.,DOB,Sex\n"García, José",007,1980-05-17,M\n'],
    ['semicolons', 'name;mrn;date of birth;gender\r\nGarcía, José;007;17.05.1980;male'],
    ['tabs and a byte-order mark', '\ufeffNAME\tCHART #\tBIRTH_DATE\tSEX\rGarcía, José\t007\t5/17/1980\tm'],
    [
      'a title and empty rows',
      'Patients, all, by name, 2027\n\n;;;\nPatient Name;Patient ID;DOB (d/m/y);Sex\n\nGarcía, José;007;17 May 1980;M\n;;;',
    ],
    [
      'guarded numbers and a time',
      'Sex,DOB,Record number,Full name\n M ,1980-05-17 00:00:00,"=""007""", "García, José"',
    ],
  ])('is read with %s', async (_, file) => {
    expect(values(await read(file))).toEqual(['García, José|007|1980-05-17|male']);
  });

  it('joins two name columns, takes no sex as unknown, and numbers rows as a spreadsheet does', async () => {
    const { items } = await read(
      'List\n\nSurname,First name,MRN,DOB\nNull,Ann,1,1980-05-17\n\nLee,Bo,2,19811231',
    );
    expect(items).toEqual([
      {
        row: 4,
        display_name: 'Ann Null',
        chart_no: '1',
        birth_date: '1980-05-17',
        sex: 'unknown',
        problem: null,
      },
      {
        row: 6,
        display_name: 'Bo Lee',
        chart_no: '2',
        birth_date: '1981-12-31',
        sex: 'unknown',
        problem: null,
      },
    ]);
  });

  it('asks which column is which, and loses no row of a file without titles', async () => {
    const file = '1,Ann,1980-05-17\n2,Bo,1981-06-18';
    expect(values(await read(file))).toEqual(
      Array(2).fill('Say which column holds the name, chart number, and date of birth.'),
    );
    expect(values(await read(file, { chart_no: 0, name: 1, birth_date: 2 }))).toEqual([
      'Ann|1|1980-05-17|unknown',
      'Bo|2|1981-06-18|unknown',
    ]);
  });

  it('says what is wrong with each row, and reads the others', async () => {
    const rows = [
      'A,T1,1980-05-17,F',
      'B,2,1980-05-17,F',
      'C,2,1980-05-17,F',
      'D,3,1980-02-30,F',
      'E,4,2030-01-01,F',
    ];
    const more = [
      'F,5,1980-05-17,2',
      ',6,1980-05-17,F',
      'H,1.23E+11,1980-05-17,F',
      'Lee, Bo,8,1980-05-17,F',
      'J,9,1980,F',
    ];
    expect(values(await read(['Name,Chart,DOB,Sex', ...rows, ...more].join('\n')))).toEqual([
      'Chart number T1 is already in this practice.',
      'B|2|1980-05-17|female',
      'Chart number 2 is also in row 3.',
      ...[
        'not a real day',
        'in the future',
        'Sex "2"',
        'Name is required',
        'shortened',
        'more cells',
        'not a date',
      ].map((words) => expect.stringContaining(words)),
    ]);
  });

  it('is refused with its cause', async () => {
    await expect(read(Buffer.from('Name\nJosé', 'latin1'))).rejects.toThrow('"CSV UTF-8"');
    await expect(read('Name,Chart,DOB\nA,1,1980-05-17\n"B,2,1980-05-17')).rejects.toThrow(
      'Row 3 has a quotation mark',
    );
    await expect(read('Name,Chart,DOB\n')).rejects.toThrow('no rows of patients');
    await expect(read(`Name,Chart,DOB${'\nA,1,x'.repeat(50_001)}`)).rejects.toThrow('at most 50,000');
  });
});

describe('dates of birth', () => {
  it('follow the one row that settles day and month', async () => {
    expect(daysOf(await born(['03/04/1980', '25/12/1981']))).toEqual(['1980-04-03', '1981-12-25']);
    expect(daysOf(await born(['03/04/1980', '12/25/1981']))).toEqual(['1980-03-04', '1981-12-25']);
  });

  it('are asked about when no row settles them, or rows disagree', async () => {
    const open = ['03/04/1980', '05/05/1981', 'May 17, 1982'];
    expect(await born(open)).toMatchObject({ questions: ['date_order'] });
    expect(daysOf(await born(open))).toEqual([null, '1981-05-05', '1982-05-17']);
    expect(daysOf(await born(open, { date_order: 'day_first' }))).toEqual([
      '1980-04-03',
      '1981-05-05',
      '1982-05-17',
    ]);
    expect(daysOf(await born(['25/12/1981', '12/25/1981', '03/04/1980']))).toEqual([null, null, null]);
  });

  it("are read from Excel's day numbers, unless those could be dates without separators", async () => {
    expect(daysOf(await born(['29358', '10580']))).toEqual(['1980-05-17', '1928-12-18']);
    expect(daysOf(await born(['10580', '170580']))).toEqual([null, null]);
  });

  it('are asked about when the year has two digits', async () => {
    const short = ['17-May-85', '17/5/12', '17/5/27'];
    expect(await born(short)).toMatchObject({
      questions: ['century'],
      items: [{ birth_date: null }, {}, {}],
    });
    expect(daysOf(await born(short, { century: 'latest' }))).toEqual([
      '1985-05-17',
      '2012-05-17',
      '1927-05-17',
    ]);
    expect(daysOf(await born(short, { century: '1900s' }))).toEqual([
      '1985-05-17',
      '1912-05-17',
      '1927-05-17',
    ]);
  });
});

describe('a workbook', () => {
  function workbook(sheets: Record<string, WorkSheet>, date1904 = false) {
    const book = { SheetNames: Object.keys(sheets), Sheets: sheets, Workbook: { WBProps: { date1904 } } };
    return write(book, { type: 'buffer', bookType: 'xlsx' });
  }
  const list = (serial) =>
    utils.aoa_to_sheet([
      ['Our patients'],
      [],
      ['Name', 'Chart', 'DOB'],
      ['=A1', { t: 'n', v: 42, z: '000000' }, { t: 'n', v: serial, z: 'm/d/yy' }],
      ['Bo', 123456789012, '25/12/1981'],
    ]);
  const patients = ['=A1|000042|1980-04-03|unknown', 'Bo|123456789012|1981-12-25|unknown'];

  it("keeps Excel's own dates in both its calendars, and zeros that a format adds", async () => {
    expect(values(await read(workbook({ List: list(29314) }), {}, 'xlsx'))).toEqual(patients);
    expect(values(await read(workbook({ List: list(29314 - 1462) }, true), {}, 'xlsx'))).toEqual(patients);
  });

  it('finds the list among its sheets', async () => {
    const found = await read(
      workbook({ Notes: utils.aoa_to_sheet([['Read me']]), List: list(29314) }),
      {},
      'xlsx',
    );
    expect(found).toMatchObject({ sheets: ['Notes', 'List'], sheet: 1, items: { length: 2 } });
  });

  it('is refused when it is no workbook', async () => {
    for (const file of ['Name,Chart', zipSync({ 'a.txt': new Uint8Array(3) })])
      await expect(read(file, {}, 'xlsx')).rejects.toThrow('not an .xlsx workbook');
  });
});
