import {
  idSchema,
  receiptAnswerSchema,
  receiptRequestSchema,
  submitAnswerSchema,
  submitRequestSchema,
  syncAnswerSchema,
  syncRequestSchema,
} from '@termite/domain';
import { z } from 'zod';
import { checkDrawings } from '../../inspections/drawings';
import { isReceiptDone, sendReceipt } from '../../inspections/receipts';
import { findReport, ownInspection } from '../../inspections/stored';
import { isSubmitDone, submitInspection } from '../../inspections/submit';
import { syncInspection } from '../../inspections/sync';
import { Refusal } from '../../refusal';
import { boundJsonParsing } from '../boundedJson';
import { bytesOf, REFUSALS } from '../openApi';
import { sendStored } from '../sendStored';
import type { Routes } from '../types';

/** Every text, drawing and list at its limit comes to about 27 MB. */
const INSPECTION_BYTES = 32 * 1024 * 1024;
const params = z.object({ id: idSchema });

export const inspectionRoutes: Routes = async (app, { context, jobs }) => {
  boundJsonParsing(app);

  app.put('/inspections/:id', {
    bodyLimit: INSPECTION_BYTES,
    preValidation: async ({ body }) => checkDrawings(body),
    schema: {
      summary: 'Store an inspection and add its payments',
      params,
      body: syncRequestSchema,
      response: { 200: syncAnswerSchema, ...REFUSALS },
    },
    handler: ({ account, params: { id }, body }) => syncInspection(context, account, id, body),
  });

  app.post('/inspections/:id/submit', {
    schema: {
      summary: 'Lock an inspection, make its PDF and e-mail it; 202 means "still working, ask again"',
      params,
      body: submitRequestSchema,
      response: { 200: submitAnswerSchema, 202: submitAnswerSchema, ...REFUSALS },
    },
    handler: async ({ account, params: { id }, body }, reply) => {
      const answer = await submitInspection(context, jobs, account, id, body);
      return reply.status(isSubmitDone(answer) ? 200 : 202).send(answer);
    },
  });

  app.get('/inspections/:id/report', {
    schema: { summary: 'Read the PDF', params, response: { 200: bytesOf('application/pdf'), ...REFUSALS } },
    handler: async ({ account, params: { id } }, reply) => {
      await ownInspection(context.db, account, id);
      if ((await findReport(context.db, id))?.state !== 'ready')
        throw new Refusal('not_found', 'This inspection has no report yet.');
      await sendStored(reply, context.files.reportPath(id), 'application/pdf');
    },
  });

  app.post('/receipts', {
    schema: {
      summary: 'E-mail a receipt; 202 means "still working, ask again"',
      body: receiptRequestSchema,
      response: { 200: receiptAnswerSchema, 202: receiptAnswerSchema, ...REFUSALS },
    },
    handler: async ({ account, body }, reply) => {
      const answer = await sendReceipt(context, jobs, account, body);
      return reply.status(isReceiptDone(answer) ? 200 : 202).send(answer);
    },
  });
};
