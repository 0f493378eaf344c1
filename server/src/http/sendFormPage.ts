import type { Response } from 'express';

const FORM_PAGE_HEADERS = {
  'Content-Security-Policy':
    "default-src 'none';base-uri 'none';frame-ancestors 'none';form-action 'self';style-src 'unsafe-inline'",
  // The page's URL holds a signature.
  'Referrer-Policy': 'no-referrer',
};

/** Sends a page that runs no script and may submit a form to this server. */
export function sendFormPage(response: Response, html: string): void {
  response.set(FORM_PAGE_HEADERS).type('html').send(html);
}
