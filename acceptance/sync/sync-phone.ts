import { randomUUID } from 'node:crypto';
import { getFileUrl } from '@plant-safety/domain/files/file-schema';
import { hazardCommands } from '@plant-safety/mobile/src/features/hazards/hazard-commands';
import { openPlantSession } from '@plant-safety/mobile/src/session/plant-session';
import { getTable } from '@plant-safety/mobile/src/store/record-tables';
import { FakeDevice, PHOTO_BYTES } from '@plant-safety/mobile/test/support/fake-device';
import { waitUntil } from '@plant-safety/server/test/support/api-queries';

/** The phone's real store and sync loops on a fake device, without screens. */
export class SyncPhone extends FakeDevice {
  session;
  /** True after the open session has received a 401. */
  isSessionExpired = false;

  async openSession(user) {
    const credentials = { serverUrl: user.serverUrl, token: user.token, userId: user.id };
    this.isSessionExpired = false;
    this.session = await openPlantSession(this.createServices(), credentials, () => (this.isSessionExpired = true));
  }

  async restartApp(user) {
    await this.session.close();
    await this.openSession(user);
  }

  get commands() {
    return this.session.store.getState().commands;
  }

  listRecords(recordType) {
    return [...getTable(this.session.store.getState().records, recordType).values()];
  }

  synchronize() {
    return this.session.engine.synchronize();
  }

  /** Goes online and waits until only rejected commands remain. */
  async drainOutbox() {
    this.setOnline(true);
    await this.synchronize();
    await waitUntil(() => this.commands.every(({ status }) => status === 'rejected'));
  }

  /** Returns the photo's URL. */
  capturePhoto() {
    const fileId = randomUUID();
    this.fileContents.set(fileId, PHOTO_BYTES);
    return getFileUrl(fileId);
  }

  /** Returns the hazard's id. */
  async queueHazard(overrides = {}, hazardId = randomUUID()) {
    const input = {
      areaId: this.listRecords('area')[0].id,
      title: 'Acid on the floor',
      grade: 'general',
      ...overrides,
    };
    await this.session.queueCommand(hazardCommands.report, hazardId, input);
    return hazardId;
  }
}

/** Returns a function that opens a phone and completes its first download. The phones close after each test. */
export function setUpPhones(server) {
  const phones = [];
  afterEach(() => Promise.all(phones.splice(0).map((phone) => phone.session.close())));
  return async function openPhone(user, phone = new SyncPhone(server.clock)): Promise<SyncPhone> {
    await phone.openSession(user);
    phones.push(phone);
    await phone.synchronize();
    return phone;
  };
}
