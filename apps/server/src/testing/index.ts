import { afterAll } from 'vitest';
import { startTestServer, type TestServer, type TestServerOptions } from './server';

export * from './accounts';
export * from './client';
export * from './record';
export * from './server';
export * from './storage';

/** A server for one test file: `const server = await serverForFile()` at its top, then a new practice for each test. */
export async function serverForFile(options?: TestServerOptions): Promise<TestServer> {
  const server = await startTestServer(options);
  afterAll(server.close);
  return server;
}
