import { ANGLE_CODES, companionRecord } from '..';
import { clinic, CLINICIAN, INSTRUMENTS } from './clinic';

export const COLLEAGUE = { ...CLINICIAN, user_id: 'colleague', name: 'Test Colleague' };

/** A practice with two children whom one parent follows. Its clock stands on 6 January 2027. */
export function family() {
  const practice = clinic();
  const { ledger, write, newId, file, patient } = practice;
  const sibling = practice.addPatient();
  const parent = { ...CLINICIAN, user_id: 'parent', roles: [], companion_of: [patient.id, sibling.id] };

  /** Sends a set whose files all arrive. A view is an angle, a label, or a photo's fields. */
  function send(views: (string | object)[] = ['vertex'], more = {}, of = patient) {
    const id = newId();
    const named = (view) => (ANGLE_CODES.includes(view) ? { angle_code: view } : { label: view });
    const photos = views.map((view) => ({
      id: newId(),
      ...file(),
      ...(typeof view === 'string' ? named(view) : view),
    }));
    write('home_set.send', id, { patient_id: of.id, date: '2027-01-06', photos, ...more }, parent);
    for (const photo of photos)
      ledger.update('global_photos', ledger.get('global_photos', photo.id), {
        upload_state: 'stored',
        media_key: photo.id,
      });
    return { id, photos };
  }

  function release(encounter, message?: string) {
    if (ledger.get('encounters', encounter.id).state === 'draft') practice.sign(encounter);
    write('encounter.release', encounter.id, { message });
    return encounter;
  }

  return {
    ...practice,
    sibling,
    parent,
    send,
    release,
    /** A released visit with a photo of the top of the head. */
    visit(date: string) {
      const encounter = practice.encounter(date);
      practice.photo(encounter);
      return release(encounter);
    },
    review: (set, body = {}, actor = CLINICIAN) => write('home_set.review', set.id, body, actor),
    record: (of = patient, reader = { id: parent.user_id, openings: [] }) =>
      companionRecord(practice.chart(of), { id: 'practice', name: 'Test', phone: '' }, INSTRUMENTS, reader),
  };
}
