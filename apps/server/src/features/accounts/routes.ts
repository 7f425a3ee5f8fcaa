import { routes, type Route } from '@flight-logger/contract';

import type { ServerContext, ServerFeature } from '../../context';
import { getClientAddress } from '../../http/clientAddress';
import { handlePublicRoute, type RouteHandler } from '../../http/handler';
import { requestPasswordReset, signIn, signInWithCode, signUp } from './credentials';
import { createAccountJobs } from './jobs';
import { ATTEMPTS_PER_ADDRESS } from './limits';
import { endSession, refreshSession } from './sessions';

export function createAccountsFeature(context: ServerContext): ServerFeature {
  /** Handles a route that takes a guessable secret or sends mail. */
  function handleAttempt<Body, Result>(
    route: Route<undefined, undefined, Body, Result>,
    handle: (body: Body) => Promise<Result>,
  ): RouteHandler {
    return handlePublicRoute(route, async ({ body, request }) => {
      await context.rateLimiter.consume(ATTEMPTS_PER_ADDRESS, getClientAddress(request));
      return handle(body);
    });
  }

  return {
    routes: [
      handleAttempt(routes.signUp, (body) => signUp(context, body)),
      handleAttempt(routes.verifyEmail, (body) => signInWithCode(context, body, 'verify_email')),
      handleAttempt(routes.signIn, (body) => signIn(context, body)),
      handleAttempt(routes.requestPasswordReset, (body) =>
        requestPasswordReset(context, body.email),
      ),
      handleAttempt(routes.resetPassword, (body) =>
        signInWithCode(context, body, 'reset_password'),
      ),
      handlePublicRoute(routes.refreshSession, ({ body }) =>
        refreshSession(context, body.refreshToken),
      ),
      handlePublicRoute(routes.signOut, ({ body }) => endSession(context, body.refreshToken)),
    ],
    jobs: createAccountJobs(context),
  };
}
