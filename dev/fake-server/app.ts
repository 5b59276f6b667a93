import { Hono } from 'hono';
import { handleError, HttpError } from './errors';
import type { FaultInjector } from './faults';
import type { ServerEnv } from './http';
import { authRoutes } from './routes/auth';
import { controlRoutes } from './routes/control';
import { dailyRoutes } from './routes/daily';
import { guideRoutes } from './routes/guide';
import { mediaRoutes } from './routes/media';
import { membershipRoutes } from './routes/membership';
import { moderationRoutes } from './routes/moderation';
import { outcomeRoutes } from './routes/outcomes';
import { profileRoutes } from './routes/profile';
import { spottingRoutes } from './routes/spottings';
import { voteRoutes } from './routes/votes';
import type { Store } from './store';

export const CONTROL_PATH = '/_control';

export function createApp(store: Store, faults: FaultInjector): Hono<ServerEnv> {
  return new Hono<ServerEnv>()
    .use((context, next) => {
      context.set('store', store);
      context.set('faults', faults);
      return next();
    })
    .route(CONTROL_PATH, controlRoutes)
    .use((context, next) => faults.handleRequest(context, next))
    .route('/', authRoutes)
    .route('/', profileRoutes)
    .route('/', guideRoutes)
    .route('/', spottingRoutes)
    .route('/', mediaRoutes)
    .route('/', voteRoutes)
    .route('/', outcomeRoutes)
    .route('/', moderationRoutes)
    .route('/', membershipRoutes)
    .route('/', dailyRoutes)
    .get('/health', context => context.json({ status: 'ok' }))
    .all('*', context => {
      throw new HttpError('not_found', `no route for ${context.req.method} ${context.req.path}`);
    })
    .onError(handleError);
}
