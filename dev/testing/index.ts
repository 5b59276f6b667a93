export * from './device';
export * from './factories';
export { renderComponent } from './renderComponent';
export { server } from './server';
export { createFakeServices, type FakeServices } from './services/createFakeServices';
export { createAuthResult, createRuntime } from './session';
