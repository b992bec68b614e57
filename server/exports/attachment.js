import { create as contentDisposition } from 'content-disposition';

/** Replies with a file that a browser saves under `name`. */
export const sendAttachment = (reply, { name, type }, content) =>
  reply.type(type).header('content-disposition', contentDisposition(name)).send(content);
