import { Hono } from 'hono';
import { z } from 'zod';
import { faultSchema } from '../faults';
import { parseBody, type ServerEnv } from '../http';

const faultRequestSchema = z.object({ route: z.string().min(1), fault: faultSchema });

/** Controls a server that runs in another process. Faults never apply to these routes. */
export const controlRoutes = new Hono<ServerEnv>()
  .get('/api/email', context => {
    const address = context.req.query('to.address');
    const { outbox } = context.var.store;
    return context.json(outbox.filter(({ to }) => !address || to[0]?.address === address));
  })
  .get('/requests', context => context.json(context.var.faults.getRequests('*')))
  .put('/faults', async context => {
    const { route, fault } = await parseBody(context, faultRequestSchema);
    context.var.faults.setFault(route, fault);
    return context.body(null, 204);
  })
  .delete('/faults', context => {
    context.var.faults.clearFaults();
    context.var.faults.releaseRequests();
    return context.body(null, 204);
  });
