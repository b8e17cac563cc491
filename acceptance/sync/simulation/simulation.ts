import { HttpClient } from '@plant-safety/dev-server/src/http-client';
import { HOUR_MS } from '@plant-safety/domain/time/instant';
import { UPLOAD_COMMAND_NAME } from '@plant-safety/mobile/src/store/plant-store';
import { createAssignedHazard, DUE_AT } from '@plant-safety/server/test/features/hazards/hazard-fixtures';
import { createRoute } from '@plant-safety/server/test/features/rounds/round-fixtures';
import { createAssignedWorkOrder } from '@plant-safety/server/test/features/work-orders/work-order-fixtures';
import { waitUntil } from '@plant-safety/server/test/support/api-queries';
import { TestServer } from '@plant-safety/server/test/support/test-server';
import { SILENT_LOGGER } from '@plant-safety/server/test/support/silent-logger';
import { COMMAND_GENERATORS } from './command-generators';
import { listViolations } from './invariants';
import { SeededRandom } from './seeded-random';
import { SimulatedPhone } from './simulated-phone';

const PHONE_COUNT = 3;
const DRAIN_TIMEOUT_MS = 60_000;
const STEP_DURATION_MS = 15_000;

/** The keys are methods of `Simulation`. */
const STEP_WEIGHTS = {
  saveCommand: 140,
  waitForSync: 30,
  changeNetwork: 10,
  assignHazard: 12,
  assignWorkOrder: 4,
  changeDeviceClock: 2,
  expireSession: 2,
  runJobs: 1,
  restartServer: 1,
};

class Simulation {
  readonly server = new TestServer();
  readonly phones = [];
  readonly savedCommands = [];
  readonly eventCounts = {};
  hasFaults = false;
  plant;
  private readonly random;

  constructor(readonly options) {
    this.random = new SeededRandom(options.seed);
  }

  /** The supervisor has a reliable connection to the current server. */
  get supervisor() {
    return new HttpClient(this.server.url, this.plant.admin.token);
  }

  countEvent(name) {
    this.eventCounts[name] = (this.eventCounts[name] ?? 0) + 1;
  }

  async start() {
    await this.server.start({ logger: SILENT_LOGGER });
    this.plant = await this.server.createPlant();
    for (let index = 0; index < PHONE_COUNT; index++) {
      const assignee = await this.plant.addMember({ roles: ['worker', 'technician'] });
      await createAssignedHazard(this.plant, { assignee });
      await createAssignedWorkOrder(this.plant, { assignee });
      this.phones.push(new SimulatedPhone(this, new SeededRandom(`${this.options.seed} phone ${index}`), assignee));
    }
    const assigneeIds = this.phones.map(({ user }) => user.id);
    await createRoute(this.plant, { frequency: 'interval', intervalHours: 1, assigneeIds });
    await this.drainPhones();
  }

  async stop() {
    await Promise.all(this.phones.map((phone) => phone.session?.close()));
    await this.server.stop();
  }

  async runSteps() {
    this.hasFaults = true;
    while (this.savedCommands.length < this.options.commandCount) {
      const phone = this.random.pickItem(this.phones);
      const stepName = this.random.pickKey(STEP_WEIGHTS);
      this.countEvent(stepName);
      this.server.clock.advanceTime(STEP_DURATION_MS);
      await phone.ensureRunning();
      await this[stepName](phone);
    }
    this.hasFaults = false;
  }

  async drainPhones() {
    for (const phone of this.phones) {
      phone.setOnline(true);
      await waitUntil(async () => {
        await phone.ensureRunning();
        await phone.synchronize();
        const hasPendingUpload = phone.commands.some(
          ({ name, status }) => name === UPLOAD_COMMAND_NAME && status === 'pending',
        );
        return !phone.isSessionExpired && !hasPendingUpload;
      }, DRAIN_TIMEOUT_MS);
    }
    await Promise.all(this.phones.map((phone) => phone.synchronize()));
  }

  async saveCommand(phone) {
    const marker = `<command ${this.savedCommands.length}>`;
    const command = this.random.pickItem(COMMAND_GENERATORS)({ phone, random: this.random, marker });
    if (!command) return;
    try {
      await phone.session.queueCommand(command.definition, command.recordId, command.input);
    } catch (error) {
      // The app died before the commit, so the user saw no confirmation.
      if (phone.appProcess.isKilled) return;
      throw error;
    }
    const { id } = phone.commands.findLast(({ name }) => name === command.definition.name);
    this.savedCommands.push({ ...command, id, marker, phone });
    this.countEvent(command.definition.name);
  }

  waitForSync(phone) {
    return phone.synchronize();
  }

  changeNetwork(phone) {
    phone.setOnline(this.random.getBoolean(0.7));
    phone.session.engine.reconnect();
  }

  /** Can take a hazard from an assignee who has queued its fix. The response is 409 when the fix arrives first. */
  async assignHazard(phone) {
    const state = this.random.getBoolean(0.8) ? 'reported' : 'assigned,fixing';
    const [hazard] = (await this.supervisor.get(`/hazards?state=${state}&limit=1`)).items;
    if (!hazard) return;
    await this.supervisor.sendRequest('POST', `/hazards/${hazard.id}/assign`, {
      assigneeId: phone.user.id,
      dueAt: DUE_AT,
    });
  }

  assignWorkOrder(phone) {
    const [{ id: equipmentId }] = phone.listRecords('equipment');
    return createAssignedWorkOrder({ admin: this.supervisor }, { assignee: phone.user, equipmentId });
  }

  changeDeviceClock(phone) {
    phone.clockErrorMs = this.random.pickItem([-30, -3, 0, 3, 30]) * HOUR_MS;
  }

  expireSession(phone) {
    return this.server.queryDatabase("update sessions set last_used_at = '2000-01-01' where user_id = $1", [
      phone.user.id,
    ]);
  }

  runJobs() {
    return this.server.runJobs();
  }

  /** Aborts the open transactions first, as a crash does. */
  async restartServer() {
    await this.server.queryDatabase(
      `select pg_terminate_backend(pid) from pg_stat_activity
       where datname = current_database() and backend_type = 'client backend' and pid <> pg_backend_pid()`,
    );
    await this.server.stop();
    await this.server.start({ logger: SILENT_LOGGER });
  }
}

/** The seed fixes the random choices. The timing of the real server and database still varies between runs. */
export async function runSimulation({ seed, commandCount, hasIdempotency = true }) {
  const simulation = new Simulation({ seed, commandCount, hasIdempotency });
  try {
    await simulation.start();
    await simulation.runSteps();
    await simulation.drainPhones();
    return { violations: await listViolations(simulation), eventCounts: simulation.eventCounts };
  } finally {
    await simulation.stop();
  }
}
