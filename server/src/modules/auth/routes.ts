import {eq} from 'drizzle-orm';
import {sessions} from '../../db/schema/accounts.js';
import {
  definePublicRoute,
  defineRoute,
  type Route,
} from '../../http/defineRoute.js';
import {
  codeRequestSchema,
  codeVerificationSchema,
  signInResultSchema,
} from './schemas.js';
import {sendSignInCode} from './sendSignInCode.js';
import {verifySignInCode} from './verifySignInCode.js';

export const authRoutes: Route[] = [
  definePublicRoute({
    method: 'post',
    path: '/auth/code',
    operationId: 'sendSignInCode',
    summary: 'Emails a six-digit sign-in code',
    body: codeRequestSchema,
    handleRequest: (context, {body}) => sendSignInCode(context, body.email),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/verify',
    operationId: 'verifySignInCode',
    summary:
      'Exchanges a code for a session token, creating the account if needed',
    body: codeVerificationSchema,
    response: signInResultSchema,
    handleRequest: (context, {body}) => verifySignInCode(context, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/auth/session',
    operationId: 'deleteSession',
    summary: 'Revokes the bearer token',
    handleRequest: async ({database, tokenHash}) => {
      await database.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
    },
  }),
];
