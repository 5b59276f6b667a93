import { setTimeout as sleep } from 'node:timers/promises';
import type { Next } from 'hono';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import { z } from 'zod';
import { getDefaultErrorCode } from './errors';
import type { ServerContext } from './http';

/** `*`, or a method and a path whose `:name` segments match any value: `PUT /spottings/:id`. */
export type RoutePattern = '*' | `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

export const faultSchema = z
  .discriminatedUnion('type', [
    /** Answers with an error and changes nothing. */
    z.object({
      type: z.literal('fail'),
      status: z.int().min(400).max(599),
      code: z.string().optional(),
      retryAfterSeconds: z.int().optional(),
    }),
    /** Handles the request after `delayMs`. */
    z.object({ type: z.literal('delay'), delayMs: z.int().min(0) }),
    /** Closes the connection and changes nothing. */
    z.object({ type: z.literal('refuse') }),
    /** Neither handles nor answers the request until `releaseRequests`. */
    z.object({ type: z.literal('hang') }),
    /** Handles the request, and answers only after `releaseRequests`. */
    z.object({ type: z.literal('hold_response') }),
    /** Handles the request, then closes the connection. */
    z.object({ type: z.literal('lose_response') }),
  ])
  /** `count` limits the fault to the next so many requests. */
  .and(z.object({ count: z.int().min(1).optional() }));

export type Fault = z.infer<typeof faultSchema>;

export interface LoggedRequest {
  method: string;
  path: string;
  query: Partial<Record<string, string>>;
  /** The parsed JSON body, or undefined. */
  body: unknown;
}

function matchesRoute(route: string, { method, path }: LoggedRequest): boolean {
  const expression = new RegExp(`^${route === '*' ? '.*' : route.replace(/:\w+/g, '[^/]+')}$`);
  return expression.test(`${method} ${path}`);
}

/** Logs each API request and applies the fault that is set for its route. */
export class FaultInjector {
  /** While false, every request and socket is refused, as in airplane mode. */
  isReachable = true;
  private readonly requests: LoggedRequest[] = [];
  private readonly faultsByRoute = new Map<string, Fault>();
  private readonly releaseCallbacks: (() => void)[] = [];

  setFault(route: string, fault: Fault): void {
    this.faultsByRoute.set(route, { ...fault });
  }

  clearFaults(): void {
    this.faultsByRoute.clear();
  }

  releaseRequests(): void {
    this.releaseCallbacks.splice(0).forEach(release => release());
  }

  getRequests(route: string): LoggedRequest[] {
    return this.requests.filter(request => matchesRoute(route, request));
  }

  async handleRequest(context: ServerContext, next: Next): Promise<Response | void> {
    const { req } = context;
    const isJson = req.header('Content-Type')?.startsWith('application/json');
    const body = isJson ? await req.json().catch(() => undefined) : undefined;
    const request = { method: req.method, path: req.path, query: req.query(), body };
    this.requests.push(request);

    const fault = this.takeFault(request);
    switch (fault?.type) {
      case 'fail':
        if (fault.retryAfterSeconds !== undefined) {
          context.header('Retry-After', String(fault.retryAfterSeconds));
        }
        return context.json(
          { code: fault.code ?? getDefaultErrorCode(fault.status), message: 'injected fault' },
          fault.status as ContentfulStatusCode
        );
      case 'delay':
        await sleep(fault.delayMs, undefined, { ref: false });
        return next();
      case 'refuse':
        context.env.incoming.socket.destroy();
        return context.body(null);
      case 'hang':
        await this.waitForRelease();
        return next();
      case 'hold_response':
        await Promise.all([this.waitForRelease(), next()]);
        return;
      case 'lose_response':
        await next();
        context.env.incoming.socket.destroy();
        return;
      default:
        return next();
    }
  }

  private waitForRelease(): Promise<void> {
    return new Promise(resolve => this.releaseCallbacks.push(resolve));
  }

  private takeFault(request: LoggedRequest): Fault | undefined {
    if (!this.isReachable) {
      return { type: 'refuse' };
    }
    const [, fault] =
      [...this.faultsByRoute].find(
        ([route, { count }]) => count !== 0 && matchesRoute(route, request)
      ) ?? [];
    if (fault?.count) {
      fault.count -= 1;
    }
    return fault;
  }
}
