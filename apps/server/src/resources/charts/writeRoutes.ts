import { idSchema, receiptSchema, KINDS, ruleOf, WRITES, type Write, type WriteKind } from '@dermomap/core';
import { z } from 'zod';
import type { Routes } from '../../platform/http/types';
import { idempotencyHeaders } from '../../platform/http/idempotency';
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
        response: { 200: permission === 'companion' ? receiptSchema : KINDS[table].schema },
      },
      handler(request) {
        const { id, ...fromPath } = request.params;
        const write = { kind, id, body: { ...(request.body as object), ...fromPath } } as Write;
        return submitWrite(request.store, write, request.headers['idempotency-key']);
      },
    });
  }
};
