import { randomUUID } from 'node:crypto';
import { queryDatabase } from '@plant-safety/dev-server/src/database-admin';
import { FakeClock } from '@plant-safety/dev-server/src/fakes/fake-clock';
import { FakeMailSender } from '@plant-safety/dev-server/src/fakes/fake-mail-sender';
import { FakePushSender } from '@plant-safety/dev-server/src/fakes/fake-push-sender';
import { HttpClient } from '@plant-safety/dev-server/src/http-client';
import { logInUser, registerUser } from '@plant-safety/dev-server/src/user-client';
import { NOW } from '@plant-safety/domain/test/users/user-factory';
import { pino } from 'pino';
import { createDiskFileStore } from '../../src/adapters/disk-file-store';
import { startServer } from '../../src/server';
import { cloneTemplate, getTestFileDirectory } from './test-databases';

/** The real server on its own database, with a fake clock, mail sender and push sender. Jobs run only on request. */
export class TestServer {
  readonly password = 'correct horse';
  /** Starts on Tuesday at 10:00 in the time zone of a test plant. */
  readonly clock = new FakeClock(NOW);
  readonly mailSender = new FakeMailSender();
  readonly pushSender = new FakePushSender();
  databaseUrl;
  url;
  /** A client without a session. */
  anonymous;
  private runningServer;

  /** After `stop`, it starts on the same database. */
  async start(overrides = {}) {
    this.databaseUrl ??= overrides.databaseUrl ?? (await cloneTemplate());
    this.runningServer = await startServer({
      host: '127.0.0.1',
      port: 0,
      jobSchedule: null,
      databaseUrl: this.databaseUrl,
      clock: this.clock,
      logger: pino({ level: 'error' }),
      fileStore: createDiskFileStore(getTestFileDirectory()),
      mailSender: this.mailSender,
      pushSenders: { apns: this.pushSender, fcm: this.pushSender },
      ...overrides,
    });
    this.url = this.runningServer.url;
    this.anonymous = new HttpClient(this.url);
  }

  stop() {
    return this.runningServer.stop();
  }

  runJobs() {
    return this.runningServer.runJobs();
  }

  advanceTimeAndRunJobs(durationMs) {
    this.clock.advanceTime(durationMs);
    return this.runJobs();
  }

  /** Runs SQL as the table owner. */
  queryDatabase(statement, parameters = undefined) {
    return queryDatabase(this.databaseUrl, statement, parameters);
  }

  registerUser(overrides = {}) {
    return registerUser(this.url, {
      name: 'Li Wei',
      email: `${randomUUID()}@example.com`,
      password: this.password,
      ...overrides,
    });
  }

  /** Opens another session of `user`. */
  logInUser(user) {
    return logInUser(this.url, user.email, this.password);
  }

  /** A plant with one area and two users. `admin` also has the roles supervisor and ehs, and is the plant manager. */
  async createPlant(overrides = {}) {
    const admin = await this.registerUser({ name: 'Wang Fang' });
    const plant = await admin.post('/plants', { name: 'Test Plant', timeZone: 'Asia/Shanghai', ...overrides });
    const area = await admin.post('/areas', { name: 'Pump house' });

    const addMember = async ({ roles = ['worker'], areaIds = [], ...account } = {}) => {
      const member = await this.registerUser(account);
      await member.post('/plants/join', { inviteCode: plant.inviteCode });
      await admin.patch(`/users/${member.id}`, { roles, areaIds });
      return member;
    };
    const addEquipment = (fields = {}) =>
      admin.post('/equipment', { areaId: area.id, tag: 'P-201A', name: 'Methanol feed pump', ...fields });

    return { ...plant, admin, worker: await addMember(), area, addMember, addEquipment };
  }
}
