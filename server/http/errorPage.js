import { Refusal } from '../../domain/errors.js';

const NO_PAGE = 'There is no page at this address.';
const STYLE =
  'max-width:28em;margin:20vh auto 0;padding:0 20px;background:#000;color:#fff;font:18px/1.5 system-ui,sans-serif';

export const asHtml = (text) => text.replace(/[&<>]/g, (mark) => `&#${mark.charCodeAt(0)};`);

/** Whether a person opened the address in a browser, which sends no token by itself. */
export const wantsPage = ({ method, headers }) =>
  method === 'GET' && !headers.authorization && Boolean(headers.accept?.startsWith('text/html'));

export function sendErrorPage(reply, { code, message }) {
  // An API route such as /tasks is as mistaken an address as /login.
  const mistyped = code === 'unauthenticated' || message === new Refusal('not_found').message;
  reply
    .type('text/html; charset=utf-8')
    .header(
      'content-security-policy',
      "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
    );
  reply.send(`<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Driver Dispatch</title>
<body style="${STYLE}">
<h1 style="font-size:1.4em">${mistyped ? NO_PAGE : asHtml(message)}</h1>
<a href="/app/" style="display:inline-block;padding:12px 0;color:#FFC107">Open Driver Dispatch</a>`);
}
