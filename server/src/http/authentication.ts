import {eq, sql} from 'drizzle-orm';
import type {RequestHandler, Response} from 'express';
import type {Database} from '../db/database.js';
import {sessions} from '../db/schema/accounts.js';
import {hashText} from '../modules/auth/hashText.js';
import {ApiError} from './apiError.js';
import {UNAUTHORIZED} from './commonErrors.js';

export interface Session {
  userId: string;
  tokenHash: string;
}

export function createAuthentication(database: Database): RequestHandler {
  const sessionQuery = database
    .select({userId: sessions.userId, tokenHash: sessions.tokenHash})
    .from(sessions)
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_session');

  return async (request, response, next) => {
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    const [session] = token
      ? await sessionQuery.execute({tokenHash: hashText(token)})
      : [];
    if (!session) {
      throw new ApiError(UNAUTHORIZED);
    }
    response.locals.session = session;
    next();
  };
}

export function getSession(response: Response): Session {
  return response.locals.session;
}
