import { manageServerLifecycle } from './server-lifecycle';
import { TestServer } from './test-server';

export function setUpServer(overrides = {}): TestServer {
  return manageServerLifecycle(new TestServer(), overrides);
}
