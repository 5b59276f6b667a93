import { loadAppRuntime, type AppRuntime } from '@/services/runtime';
import { loadSessionStore } from '@/store/sessionStore';
import type { ProfileRecord } from '../fake-server/records';
import { serializeProfile } from '../fake-server/serializers';
import { server } from './server';
import { createFakeServices, type FakeServices } from './services/createFakeServices';

export interface LaunchOptions {
  /** Without it, the app starts with the session that `services` holds: at first, none. */
  signedInAs?: ProfileRecord | 'guest';
  /** Pass the services of an earlier launch to relaunch on the same phone. */
  services?: FakeServices;
}

export function createAuthResult(profile: ProfileRecord) {
  const { store } = server;
  return { token: store.createSession(profile.email), profile: serializeProfile(store, profile) };
}

/** Stores the session on the fake phone, as a sign-in before the last launch would have. */
export async function prepareServices(options: LaunchOptions): Promise<FakeServices> {
  const { signedInAs, services = createFakeServices() } = options;
  const session = (await loadSessionStore(services)).getState();
  if (signedInAs === 'guest') {
    await session.continueAsGuest();
  } else if (signedInAs) {
    await session.startSession(createAuthResult(signedInAs));
  }
  return services;
}

/** The app's API client and stores without any component. */
export async function createRuntime(
  options: LaunchOptions = {}
): Promise<AppRuntime & { services: FakeServices }> {
  const services = await prepareServices(options);
  return { ...(await loadAppRuntime(services)), services };
}
