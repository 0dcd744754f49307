import { extname, join } from 'node:path';

import express, { Router } from 'express';

import { SERVER_PATHS } from '@/model/api';

const FONTS = {
  regular: require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  strong: require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
};

/** The build puts a hash of their contents in the names of scripts and assets. */
const HASHED_NAME = /[.-][\da-f]{32}(@\dx)?\.\w+$/;

/** The style sheet, mark and fonts of the sign-in page. */
export function signInPageFiles(): Router {
  const router = Router().use(express.static(join(__dirname, 'public'), { redirect: false }));
  for (const [name, path] of Object.entries(FONTS)) {
    router.get(`/${name}.ttf`, (_request, response) =>
      response.sendFile(path, { maxAge: '30d', dotfiles: 'allow' }),
    );
  }
  return router;
}

/** The desktop companion. Each of its screens has an address, and all of them are one page. */
export const desktopFiles = (root: string): Router =>
  Router()
    .use((request, _response, next) => next(SERVER_PATHS.test(request.path) ? 'router' : undefined))
    .use(
      express.static(root, {
        redirect: false,
        setHeaders: (response, path) =>
          response.setHeader(
            'Cache-Control',
            HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
          ),
      }),
    )
    .get('/{*screen}', (request, response, next) =>
      extname(request.path) ? next() : response.sendFile('index.html', { root }),
    );
