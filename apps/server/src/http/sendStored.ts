import { open } from 'node:fs/promises';
import type { FastifyReply } from 'fastify';

export async function sendStored(reply: FastifyReply, path: string, mediaType: string): Promise<void> {
  const file = await open(path);
  const { size } = await file.stat();
  await reply.type(mediaType).header('content-length', size).send(file.createReadStream());
}
