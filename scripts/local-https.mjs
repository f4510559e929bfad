import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:https';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';

/** Writes a new self-signed certificate for 127.0.0.1, and returns the settings that name it. */
export function selfSigned(folder) {
  const [cert, key] = [join(folder, 'cert.pem'), join(folder, 'key.pem')];
  const kind = ['-x509', '-nodes', '-days', '2', '-newkey', 'ec', '-pkeyopt', 'ec_paramgen_curve:P-256'];
  const name = ['-subj', '/CN=127.0.0.1', '-addext', 'subjectAltName=IP:127.0.0.1'];
  execFileSync('openssl', ['req', ...kind, ...name, '-out', cert, '-keyout', key], { stdio: 'pipe' });
  return { TLS_CERT_FILE: cert, TLS_KEY_FILE: key };
}

/** A `fetch` that trusts only this certificate, which Node's own cannot be told to. */
export function fetchTrusting(ca) {
  return async (url, options) => {
    const sent = new Request(url, options);
    const call = request(url, {
      ca,
      agent: false,
      method: sent.method,
      headers: Object.fromEntries(sent.headers),
    });
    const [answer] = await once(call.end(Buffer.from(await sent.arrayBuffer())), 'response');
    const body = await buffer(answer);
    return new Response(body.length > 0 ? body : null, {
      status: answer.statusCode,
      headers: answer.headers,
    });
  };
}
