// A server in a process of its own, for tests that kill it. It prints its address once it listens.
import { readConfig } from '../platform/settings/config';
import { startServer } from '../server';
import { openServices } from '../platform/store/services';

const services = await openServices(readConfig());
await startServer(services);
console.log(services.config.publicUrl);
