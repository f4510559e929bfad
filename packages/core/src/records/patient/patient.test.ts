import { expect, it } from 'vitest';
import { namesakeOf } from '../..';
import { clinic, refusalOf } from '../../testing/clinic';

it('refuses a date of birth that moves past a visit or a label, unless the visit was entered in error', () => {
  const { patient, write, create, encounter, sign, chart, addPatient } = clinic();
  const bornOn = (birth_date) => () => write('patient.update', patient.id, { birth_date });
  encounter('1990-01-01', addPatient());
  const visit = encounter('2010-06-15');
  expect(refusalOf(bornOn('2010-06-17')).errors).toMatchObject([{ field: 'birth_date' }]);

  sign(visit);
  create('addendum.create', { encounter_id: visit.id, text: 'Wrong patient', in_error_id: visit.id });
  create('trend_label.create', { patient_id: patient.id, date: '2015-01-01', text: 'Began' });
  expect(refusalOf(bornOn('2016-01-01')).errors).toMatchObject([{ field: 'birth_date' }]);
  bornOn('2015-01-02')();
  expect(chart().patient.birth_date).toBe('2015-01-02');
});

it('finds a namesake however the name is written, but only with the same date of birth', () => {
  const held = [{ ...clinic().patient, display_name: 'van der Berg, José' }];
  const find = (display_name, birth_date = '1988-03-14') => namesakeOf(held, { display_name, birth_date });
  expect([find('Jose van der berg'), find('Vanderberg Jose')]).toEqual([held[0], held[0]]);
  expect([find('Josie van der Berg'), find('van der Berg, José', '1988-03-15')]).toEqual([
    undefined,
    undefined,
  ]);
});
