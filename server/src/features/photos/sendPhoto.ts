import type { Response } from 'express';

/** Keeps the router's `Cache-Control: no-store`, so access is checked on every request. */
export function sendPhoto(response: Response, content: Buffer): void {
  response.type('image/jpeg').send(content);
}
