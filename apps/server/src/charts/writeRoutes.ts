import {
  idSchema,
  receiptSchema,
  ROW_SCHEMAS,
  ruleOf,
  WRITES,
  type Write,
  type WriteKind,
} from '@dermomap/core';
import { z } from 'zod';
import type { Routes } from '../http/types';
import { idempotencyHeaders } from '../store/idempotency';
import { submitWrite } from './submit';

/** A route for each write in core's catalogue. */
export const writeRoutes: Routes = (app) => {
  for (const kind of Object.keys(WRITES) as WriteKind[]) {
    const { method, path, permission, table, body } = ruleOf(kind);
    const inPath = path.includes(':patient_id');
    const sent = inPath ? (body as z.ZodObject).omit({ patient_id: true }) : body;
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
        response: { 200: permission === 'companion' ? receiptSchema : ROW_SCHEMAS[table] },
      },
      handler(request) {
        const { id, ...fromPath } = request.params;
        const write = { kind, id, body: { ...(request.body as object), ...fromPath } } as Write;
        return submitWrite(request.store, write, request.headers['idempotency-key']);
      },
    });
  }
};
