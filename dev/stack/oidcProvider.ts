// A local OpenID Connect provider that approves every request. It vouches for the address in the
// browser's `oidcEmail` cookie, or else for DEFAULT_EMAIL.
import type { IncomingMessage } from 'node:http';
import { Events, OAuth2Server } from 'oauth2-mock-server';
import { getLocalUrl, HOST } from './stack';

const DEFAULT_EMAIL = 'social@example.com';

function getBrowserEmail(request: IncomingMessage): string {
  return /\boidcEmail=([^;]+)/.exec(request.headers.cookie ?? '')?.[1] ?? DEFAULT_EMAIL;
}

async function startProvider(port: number): Promise<void> {
  const server = new OAuth2Server();
  const emailsByCode = new Map<string | null, string>();

  server.service.on(Events.BeforeAuthorizeRedirect, ({ url }: { url: URL }, request) => {
    emailsByCode.set(url.searchParams.get('code'), getBrowserEmail(request));
  });
  server.service.on(Events.BeforeTokenSigning, (token, request) => {
    const email = emailsByCode.get(request.body.code);
    Object.assign(token.payload, { sub: email, email, email_verified: true });
  });

  await server.issuer.keys.generate('RS256');
  server.issuer.url = getLocalUrl(port);
  await server.start(port, HOST);
}

startProvider(Number(process.env.PORT));
