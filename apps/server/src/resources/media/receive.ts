import { createHash } from 'node:crypto';
import { finished } from 'node:stream/promises';
import type { MultipartFile } from '@fastify/multipart';
import { idSchema, invalid, LIMITS, parseOrRefuse } from '@dermomap/core';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { HttpProblem } from '../../platform/problems/problems';
import { budgetOf } from '../../platform/images/budget';
import { tooManyBytes, type ImageRefused } from '../../platform/images/refused';

export interface PhotoFile {
  bytes: Buffer;
  sha256: string;
}

export interface Upload {
  photoId: string;
  file: PhotoFile | ImageRefused;
}

/** Room for the form around the file. */
const FORM_BYTES = 64 * 1024;
/** A connection that has gone quiet gives its place to the next upload. The app then sends it again. */
const STALLED_MS = 60_000;

/** Files are held in memory, never on disk in plain form, so only this many bytes are taken in at once. */
const inMemory = budgetOf(2 * (LIMITS.photoBytes + FORM_BYTES));

const isOversized = (declared: number, limit: number) => declared > limit + FORM_BYTES;

const fieldsSchema = z.object({
  photo_id: z.string('photo_id is required, before the file.').pipe(idSchema),
});

async function readFile({ file }: MultipartFile, limit: number, declared: number): Promise<Upload['file']> {
  const bytes = Buffer.allocUnsafeSlow(declared);
  const hash = createHash('sha256');
  let size = 0;
  for await (const chunk of file as AsyncIterable<Buffer>) {
    if (size + chunk.length > limit) return tooManyBytes(limit);
    hash.update(chunk);
    size += chunk.copy(bytes, size);
  }
  return { bytes: bytes.subarray(0, size), sha256: hash.digest('hex') };
}

async function readForm(request: FastifyRequest, limit: number, declared: number) {
  let photo_id: unknown;
  let file: Upload['file'] | undefined;
  const limits = { fileSize: limit + 1, files: 1, fields: 20, fieldSize: 1024 };
  for await (const part of request.parts({ limits })) {
    if (part.type === 'field' && part.fieldname === 'photo_id') photo_id = part.value;
    if (part.type === 'file' && part.fieldname !== 'file') break;
    if (part.type === 'file')
      file = isOversized(declared, limit) ? tooManyBytes(limit) : await readFile(part, limit, declared);
    if (file instanceof Error || (file && photo_id)) break;
  }
  return { photo_id, file };
}

async function receive(request: FastifyRequest, limit: number, declared: number): Promise<Upload> {
  const { raw } = request;
  const stalled = setTimeout(() => raw.destroy(), STALLED_MS);
  const form = readForm(request, limit, declared);
  const progress = () => stalled.refresh();
  raw.on('data', progress);
  // The parser never hears of a connection that closed while it waited for its turn.
  const { photo_id, file } = await Promise.race([form, finished(raw).then(() => form)])
    .catch(() => {
      throw new HttpProblem(400, 'bad_request', 'The upload is not a whole multipart form with one file.');
    })
    .finally(() => {
      clearTimeout(stalled);
      // What is left is read and dropped, or the sender would block and never see the answer.
      raw.off('data', progress).unpipe().resume();
    });
  if (file instanceof Error && !photo_id) throw file;
  const photoId = parseOrRefuse(fieldsSchema, { photo_id }).photo_id;
  if (!file) throw invalid({ field: 'file', message: 'file is required, as a part with a file name.' });
  return { photoId, file };
}

/** Reads a form with `photo_id` and `file`, and hands it to `use`. A file over `limit` bytes is not read. */
export function withUpload<Result>(
  request: FastifyRequest,
  limit: number,
  use: (upload: Upload) => Promise<Result>,
): Promise<Result> {
  if (!request.isMultipart()) {
    throw new HttpProblem(415, 'unsupported_media_type', 'Send the photo as multipart/form-data.');
  }
  const declared = Number(request.headers['content-length'] ?? limit);
  const run = async () => use(await receive(request, limit, declared));
  return isOversized(declared, limit) ? run() : inMemory(declared, run);
}
