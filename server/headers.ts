import cors from 'cors';
import type { RequestHandler } from 'express';
import helmet from 'helmet';

const OWN = ["'self'", 'blob:', 'data:'];
/** The user chooses where map tiles come from, and which server takes the backups. */
const ANY_SERVER = [...OWN, 'https:', 'http:'];

/** What browsers may do with our pages. `apps` are the origins that may sign in and call the API. */
export function browserRules(apps: string[]): RequestHandler[] {
  return [
    helmet({
      contentSecurityPolicy: {
        useDefaults: false,
        directives: {
          defaultSrc: OWN,
          // SQLite is WebAssembly.
          scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
          styleSrc: ["'self'", "'unsafe-inline'"],
          imgSrc: ANY_SERVER,
          connectSrc: ANY_SERVER,
          // Browsers also apply this to the redirect that follows the sign-in form.
          formAction: ["'self'", ...apps],
          frameAncestors: ["'self'"],
          objectSrc: ["'none'"],
          baseUri: ["'none'"],
        },
      },
      // It would cut the sign-in popup off from the window that opened it.
      crossOriginOpenerPolicy: false,
      // Tile servers ask which site is calling.
      referrerPolicy: { policy: 'strict-origin' },
      strictTransportSecurity: { includeSubDomains: false },
    }),
    cors({ origin: apps, maxAge: 7200 }),
  ];
}

export const neverCached: RequestHandler = (_request, response, next) => {
  response.set('Cache-Control', 'no-store');
  next();
};
