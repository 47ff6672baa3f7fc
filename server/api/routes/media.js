import multipart from '@fastify/multipart';
import files from '@fastify/static';
import { create as contentDisposition } from 'content-disposition';
import * as z from 'zod';
import { LARGEST_FILE, MB } from '../../../rules/channels.js';
import { idParameter as params } from '../../../rules/fields.js';
import { invalid } from '../../core/errors.js';
import { mediaRoot, placeOf } from '../../core/mediaFolder.js';
import {
  fileTooLarge,
  getUpload,
  linkedFile,
  uploadMedia,
  uploadVoiceNote,
} from '../../services/media/files.js';
import { open } from '../guard.js';
import { created, notJson, ok } from '../responses/fields.js';
import { attachmentSchema } from '../responses/media.js';

// Types that a browser shows without running anything. All else is a download of plain bytes.
const INERT = /^(image\/(jpeg|png|gif|webp)|(audio|video)\/[\w.-]+)$/;
const DOCUMENT = /^(application\/(pdf|zip|msword|vnd\.[\w.-]+)|text\/(plain|csv))$/;

const link = z.object({ expires: z.string().default(''), signature: z.string().default('') });

const uploadQuery = z.object({ as: z.literal('voice').optional() });

function headersFor({ mimeType, name }) {
  const isInert = INERT.test(mimeType);
  return {
    'content-type': isInert || DOCUMENT.test(mimeType) ? mimeType : 'application/octet-stream',
    'content-disposition': contentDisposition(name ?? undefined, {
      type: isInert ? 'inline' : 'attachment',
    }),
    'content-security-policy': "sandbox; default-src 'none'; media-src 'self'",

    'cache-control': 'private, max-age=600',
  };
}

/** A `name` field ahead of the file wins. A browser's form sends a quotation mark as %22. */
const nameOf = ({ fields, filename }) =>
  typeof fields.name?.value === 'string' ? fields.name.value : filename?.replaceAll('%22', '"');

/** A player that asks past the end of a file needs HTTP's own answer, not one of our refusals. */
function passRangeError(error, _request, reply) {
  if (error.statusCode !== 416) throw error;
  return reply.code(416).headers(error.headers).send();
}

export default async function mediaRoutes(app, context) {
  // One byte over, so that a file which is too large is refused and never cut short.
  await app.register(multipart, { limits: { files: 1, parts: 10, fileSize: LARGEST_FILE + 1 } });
  await app.register(files, {
    root: mediaRoot(context.settings),
    serve: false,
    contentType: false,
    cacheControl: false,
    suppressWarning: true,
  });

  // What is left of a failed upload would block the next request on its connection.
  const onError = async ({ raw }) => void raw.unpipe().resume();

  app.post(
    '/media',
    { onError, schema: { querystring: uploadQuery, response: created(attachmentSchema) } },
    async (request, reply) => {
      if (request.headers['content-length'] > LARGEST_FILE + MB) throw fileTooLarge();
      // A form that cannot be parsed holds no file either.
      const part = await request.file().catch(() => undefined);
      if (part?.fieldname !== 'file') throw invalid('file_required');
      const upload = { stream: part.file, name: nameOf(part), mimeType: part.mimetype };
      const store = request.query.as === 'voice' ? uploadVoiceNote : uploadMedia;
      return reply.code(201).send(await store(context, request.agent, upload));
    },
  );

  app.get(
    '/uploads/:mediaId',
    { schema: { params: z.object({ mediaId: z.string() }), response: ok(attachmentSchema) } },
    (request) => getUpload(context, request.agent, request.params.mediaId),
  );

  const signed = {
    ...open,
    schema: { params, querystring: link, response: notJson },
    errorHandler: passRangeError,
  };

  app.get('/media/:id', signed, async (request, reply) => {
    const file = await linkedFile(context, request.params.id, request.query);
    return reply.headers(headersFor(file)).sendFile(placeOf(file.id));
  });

  app.get('/media/:id/thumbnail', signed, async (request, reply) => {
    const { id } = await linkedFile(context, request.params.id, request.query);
    return reply
      .headers(headersFor({ mimeType: 'image/webp' }))
      .sendFile(placeOf(id, { isThumbnail: true }));
  });
}
