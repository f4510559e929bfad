import type { FastifyReply } from 'fastify';
import { z } from 'zod';

const TYPES = {
  pdf: 'application/pdf',
  csv: 'text/csv; charset=utf-8',
  zip: 'application/zip',
  jpg: 'image/jpeg',
};

/** The file's name holds no patient data: download folders and histories are not private. */
export function asFile(reply: FastifyReply, name: string, format: keyof typeof TYPES): FastifyReply {
  return reply.type(TYPES[format]).header('content-disposition', `attachment; filename="${name}.${format}"`);
}

export const commaList = z.string().transform((list) => list.split(','));
