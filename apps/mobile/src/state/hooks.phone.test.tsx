import { emptyChart, EMPTY_SUMMARY, HEADERS, PROTOCOL, type Patient } from '@dermomap/core';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { device } from '@/services/device';
import { setConnected } from '@/testing/netinfo';
import { AppProviders, newId, useChart, useLocalDraft, useOnline, usePhotoUri, useRoster, useWrite } from '.';
import { queryClient } from './queryClient';

const practice_id = newId();
const options = { wrapper: AppProviders };
const jpeg = new Uint8Array([0xff, 0xd8, 0xff]);

/** What the stand-in server answers, by path. Any other request finds it out of reach. */
let answers: Record<string, () => Promise<Response>>;
const json =
  (body: unknown, status = 200) =>
  async () =>
    new Response(JSON.stringify(body), { status });

function patientNamed(display_name: string): Patient {
  const unset = { companion_user_id: null, home_interval_days: null, home_angles: [], deleted_at: null };
  return {
    ...unset,
    id: newId(),
    practice_id,
    display_name,
    chart_no: display_name,
    birth_date: '1980-05-17',
    sex: 'other',
    created_at: '',
  };
}

beforeEach(async () => {
  answers = {};
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (url) => {
    const answer = answers[new URL(String(url)).pathname];
    if (!answer) throw new TypeError('Network request failed');
    const response = await answer();
    response.headers.set(HEADERS.protocol, String(PROTOCOL));
    return response;
  });
  await device.start();
  await device.setServer('https://clinic.test');
  await device.startSession({
    token: 'token',
    refresh_token: 'refresh',
    user: { id: newId(), name: 'Test staff', email: 'staff@test.example', email_verified: true },
    memberships: [
      {
        id: newId(),
        practice_id,
        practice_name: 'Test',
        role: 'staff',
        status: 'active',
        clinical_lead: false,
      },
    ],
    companions: [],
  });
});

afterAll(() => {
  device.stop();
  queryClient.clear();
});

test("with A's reply delayed and B opened, only B shows", async () => {
  const [a, b] = [patientNamed('A'), patientNamed('B')];
  let release!: () => void;
  const late = new Promise<void>((resolve) => (release = resolve));
  answers[`/patients/${a.id}/chart`] = () => late.then(json(emptyChart(a)));
  answers[`/patients/${b.id}/chart`] = json(emptyChart(b));
  const shown = new Set<string | undefined>();
  const { result, rerender } = renderHook(
    (id: string) => shown.add(useChart(id).chart?.patient.display_name),
    { ...options, initialProps: a.id },
  );

  rerender(b.id);
  await waitFor(() => expect(result.current).toContain('B'));
  await act(async () => release());
  await waitFor(() => expect(device.state.getState().chosen?.store.held.copies.has(a.id)).toBe(true));
  expect([...shown]).toEqual([undefined, 'B']);
});

test('a patient of another practice is not found', async () => {
  const id = newId();
  answers[`/patients/${id}/chart`] = json(
    { type: '', title: '', status: 404, code: 'not_found', detail: '' },
    404,
  );
  const { result } = renderHook(() => useChart(id), options);
  expect(result.current.loading).toBe(true);
  await waitFor(() => expect(result.current).toMatchObject({ notFound: true, loading: false, error: null }));
});

test('on dead Wi-Fi a listed patient soon shows, marked as missing their earlier visits', async () => {
  const patient = patientNamed('Listed');
  answers['/roster'] = json({
    reset: true,
    items: [{ ...patient, ...EMPTY_SUMMARY }],
    removed: [],
    next: null,
    sync_token: '1',
  });
  let giveUp!: () => void;
  answers[`/patients/${patient.id}/chart`] = () => new Promise((_, reject) => (giveUp = reject));
  const { result } = renderHook(() => [useChart(patient.id), useRoster()][0], options);
  await waitFor(() => expect(result.current).toMatchObject({ partial: true, loading: false }), {
    timeout: 15_000,
  });
  await act(async () => giveUp());
});

test('offline, a listed patient takes a new photo, which shows at once as pending', async () => {
  const patient = patientNamed('Listed');
  answers['/roster'] = json({
    reset: true,
    items: [{ ...patient, ...EMPTY_SUMMARY }],
    removed: [],
    next: null,
    sync_token: '1',
  });
  const { result } = renderHook(() => {
    const state = useChart(patient.id);
    return {
      ...state,
      roster: useRoster(),
      writer: useWrite(),
      image: usePhotoUri(state.chart?.global_photos[0], 'thumb'),
    };
  }, options);
  await waitFor(() => expect(result.current.partial).toBe(true));

  const [encounter_id, id] = [newId(), newId()];
  await act(() =>
    result.current.writer.submit(
      [
        { kind: 'encounter.create', id: encounter_id, body: { patient_id: patient.id, date: '2026-03-02' } },
        {
          kind: 'global_photo.create',
          id,
          body: { encounter_id, angle_code: 'vertex', sha256: 'a'.repeat(64) },
        },
      ],
      [{ id, bytes: jpeg }],
    ),
  );
  expect(result.current.pendingIds).toContain(id);
  expect(result.current.roster.pendingIds).toContain(patient.id);
  await waitFor(() => expect(result.current.image.uri).toBe('data:image/jpeg;base64,/9j/'));
});

test('a photo that could not be fetched offline loads on reconnecting', async () => {
  const photo = {
    id: newId(),
    media_key: 'key',
    width: 1,
    height: 1,
    captured_at: '',
    upload_state: 'stored',
  } as const;
  const { result } = renderHook(() => ({ online: useOnline(), ...usePhotoUri(photo, 'preview') }), options);
  act(() => setConnected(false));
  await waitFor(() => expect(result.current).toMatchObject({ online: false, status: 'offline' }));

  answers = { '/health': json({}), '/media/key': async () => new Response(jpeg) };
  act(() => setConnected(true));
  await waitFor(() => expect(result.current.status).toBe('ready'));
});

test('a draft saved before it has loaded is kept, and is there the next time', async () => {
  const first = renderHook(() => useLocalDraft<string>('notes'), options);
  await act(() => first.result.current.save('Typed at once'));
  await waitFor(() => expect(first.result.current).toMatchObject({ loaded: true, draft: 'Typed at once' }));
  first.unmount();
  queryClient.clear();

  const second = renderHook(() => useLocalDraft<string>('notes'), options);
  await waitFor(() => expect(second.result.current.draft).toBe('Typed at once'));
});
