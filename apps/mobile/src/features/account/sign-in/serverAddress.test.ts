import { expect, test } from 'vitest';
import { serverAddressSchema } from './serverAddress';

test.each([
  [' Records.Example.org ', 'https://records.example.org'],
  ['https://records.example.org:8443/app/invite#abc', 'https://records.example.org:8443'],
  ['http://localhost:4300', 'http://localhost:4300'],
])('%s names the server %s', (typed, origin) => {
  expect(serverAddressSchema.parse(typed)).toBe(origin);
});

test.each(['', 'my clinic', 'http://records.example.org', 'https://clinic.example@other.example'])(
  '"%s" is refused',
  (typed) => {
    expect(serverAddressSchema.safeParse(typed).error?.issues[0].message).toContain('Server address');
  },
);
