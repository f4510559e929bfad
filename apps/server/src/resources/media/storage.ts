import { codeOf, isStorageFull } from '../../platform/db/errors';
import { HttpProblem } from '../../platform/problems/problems';

/** Answers a failure of the disk or of S3 as the server's own, so that the app keeps the photo and tries again. */
export function explainStorageFailure(error: Error): never {
  if (error instanceof HttpProblem || isStorageFull(error)) throw error;
  const reason = codeOf(error) ?? error.name;
  const message = `The photo store cannot be used right now (${reason}). Try again, or tell whoever runs the server.`;
  throw new HttpProblem(503, 'storage_unavailable', message);
}
