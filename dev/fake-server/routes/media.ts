import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { Hono } from 'hono';
import { HttpError } from '../errors';
import { requireProfile, type ServerEnv } from '../http';
import { saveMedia } from '../media';
import { serializeSpotting } from '../serializers';
import { getOwnSpotting } from '../spottings';

const MAX_IMAGE_BYTES = 8 * 1024 * 1024;
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

async function readJpegPart(parts: Record<string, string | File>, name: string): Promise<Buffer> {
  const part = parts[name];
  if (typeof part !== 'object') {
    throw new HttpError('validation_error', `multipart file ${name} is missing`);
  }
  if (part.size > MAX_IMAGE_BYTES) {
    throw new HttpError('payload_too_large', `${name} exceeds MAX_IMAGE_BYTES=${MAX_IMAGE_BYTES}`);
  }
  const bytes = Buffer.from(await part.arrayBuffer());
  if (!bytes.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new HttpError('unsupported_image_format', `${name} is not a JPEG`);
  }
  return bytes;
}

export const mediaRoutes = new Hono<ServerEnv>()
  .post('/spottings/:id/media', async context => {
    const { store } = context.var;
    const parts = await context.req.parseBody();
    const spotting = getOwnSpotting(store, context.req.param('id'), requireProfile(context).id);
    const imageBytes = await readJpegPart(parts, 'image');
    const thumbBytes = await readJpegPart(parts, 'thumb');
    if (spotting.state === 'uploading') {
      spotting.imageKey = saveMedia(store, imageBytes);
      spotting.thumbKey = saveMedia(store, thumbBytes);
      spotting.state = 'awaiting_votes';
      spotting.updatedAt = store.createTimestamp();
    }
    return context.json(serializeSpotting(store, spotting));
  })
  .get('/media/:key{[\\w-]+\\.jpg}', async context => {
    const key = context.req.param('key');
    const bytes = await readFile(path.join(context.var.store.mediaDirectory, key)).catch(() => {
      throw new HttpError('not_found', `media key ${key} does not exist`);
    });
    return context.body(new Uint8Array(bytes), 200, { 'Content-Type': 'image/jpeg' });
  });
