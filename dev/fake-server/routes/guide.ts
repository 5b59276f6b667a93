import { Hono } from 'hono';
import { etag } from 'hono/etag';
import type { ServerEnv } from '../http';

export const guideRoutes = new Hono<ServerEnv>().get('/guide', etag(), context =>
  context.json(context.var.store.guide)
);
