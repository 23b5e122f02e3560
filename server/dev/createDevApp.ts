import cors from 'cors';
import express, {type Express} from 'express';
import {createApp} from '../src/app.js';
import type {AppContext} from '../src/context.js';
import {createErrorHandler} from '../src/http/errorHandler.js';
import {createArtworkRouter} from './artwork/createArtworkRouter.js';
import {createDemoLoginRouter} from './demo/demoLogin.js';
import {loadSampleCatalog} from './sample-catalog/loadSampleCatalog.js';

const ARTWORK_PATH = '/artwork';
const PREVIEW_ORIGINS = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

// One router per process, so that every app shares its cache of rendered images.
const artworkRouter = createArtworkRouter((await loadSampleCatalog()).titles);

export function createDevContext<
  Dependencies extends Pick<
    AppContext,
    'database' | 'clock' | 'logger' | 'mailer'
  >,
>(dependencies: Dependencies): Dependencies & AppContext {
  return {...dependencies, imageBaseUrl: ARTWORK_PATH, trustedProxyCount: 0};
}

/** The production app behind the sample artwork, the demo login and CORS for the browser preview. */
export function createDevApp(context: AppContext): Express {
  return express()
    .use(cors({origin: PREVIEW_ORIGINS, maxAge: 3600}))
    .use(ARTWORK_PATH, artworkRouter)
    .use(createDemoLoginRouter(context))
    .use(createApp(context))
    .use(createErrorHandler(context.logger));
}
