import {
  HEADERS,
  idSchema,
  receiptSchema,
  KINDS,
  ruleOf,
  WRITES,
  type Write,
  type WriteKind,
} from '@dermomap/core';
import { z } from 'zod';
import type { Routes } from '../../platform/http/types';
import { idempotencyHeaders } from '../../platform/http/idempotency';
import { HttpProblem } from '../../platform/problems/problems';
import { findRow } from './load';
import { submitWrite } from './submit';

/** A route for each write in core's catalogue. */
export const writeRoutes: Routes = (app) => {
  for (const kind of Object.keys(WRITES) as WriteKind[]) {
    const { method, path, permission, table, body } = ruleOf(kind);
    const inPath = path.includes(':patient_id');
    const sent = inPath ? (body as z.ZodObject).omit({ patient_id: true }) : body;
    const replySchema: z.ZodType = permission === 'companion' ? receiptSchema : KINDS[table].schema;
    app.route({
      method,
      url: path,
      config: { access: permission },
      schema: {
        operationId: kind,
        tags: [path.split('/')[1] as string],
        params: z.object({ ...(inPath && { patient_id: idSchema }), id: idSchema }),
        headers: idempotencyHeaders,
        ...(method !== 'DELETE' && { body: sent }),
        response: { 200: replySchema },
      },
      async handler({ store, params, body: fields, headers }) {
        const { id, ...fromPath } = params;
        const write = { kind, id, body: { ...(fields as object), ...fromPath } } as Write;
        const reply = await submitWrite(store, write, headers['idempotency-key'], {
          resent: HEADERS.resent in headers,
        });
        if (replySchema.safeParse(reply).success) return reply;

        // A repeat gets the first answer, unless that was stored before an upgrade changed its shape.
        const row = permission !== 'companion' && (await findRow(store, table, id));
        if (row) return row;
        throw new HttpProblem(422, 'idempotency_key_reused', 'That request was already carried out.');
      },
    });
  }
};
