import { idSchema, uploadAnswerSchema } from '@termite/domain';
import { z } from 'zod';
import { findPicture, storePicture } from '../../pictures/pictures';
import { checkUploadSize } from '../../pictures/receive';
import { BYTES, bytesOf, REFUSALS } from '../openApi';
import { sendStored } from '../sendStored';
import type { Routes } from '../types';

const RAW = 'application/octet-stream';
const byId = z.object({ id: idSchema });

export const pictureRoutes: Routes = async (app, { context, jobs }) => {
  // The handler streams the body itself.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(RAW, async () => undefined);

  app.post('/photos', {
    schema: {
      summary: 'Upload a photo, diagram background, logo or signature',
      querystring: byId,
      consumes: [RAW],
      body: BYTES,
      response: { 200: uploadAnswerSchema, ...REFUSALS },
    },
    handler: async ({ account, query: { id }, headers, raw }) => {
      checkUploadSize(Number(headers['content-length'] ?? 0));
      await storePicture(context, account, id, raw);
      jobs.renderer.warmUp();
      return { id, remoteUrl: `/files/${id}` };
    },
  });

  app.get('/files/:id', {
    schema: {
      summary: 'Read a picture that you uploaded',
      params: byId,
      response: { 200: bytesOf('image/jpeg', 'image/png', 'image/webp'), ...REFUSALS },
    },
    handler: async ({ account, params }, reply) => {
      const { path, mediaType } = await findPicture(context, account, params.id);
      await sendStored(reply, path, mediaType);
    },
  });
};
