import { create as contentDisposition } from 'content-disposition';

/** Answers with a file that was made for this request, as a download. */
export const sendFile = (reply, { name, mimeType, bytes }) =>
  reply
    .type(mimeType)
    .headers({ 'content-disposition': contentDisposition(name), 'cache-control': 'no-store' })
    .send(bytes);
