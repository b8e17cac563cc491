import { NOW } from '@plant-safety/domain/test/users/user-factory';

/** Runs `server` for the duration of a test file, and resets its clock before each test. */
export function manageServerLifecycle(server, overrides = {}) {
  beforeAll(() => server.start(overrides));
  beforeEach(() => server.clock.setTime(NOW));
  afterAll(() => server.stop());
  return server;
}
