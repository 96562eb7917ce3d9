import { HEALTH_KINDS } from '../../src/domain/health';
import { createServices, type Services } from '../../src/services/createServices';
import { createDevice } from '../createDevice';
import { HealthModel } from './HealthModel';

const SETTLE_DURATION_MS = 10_000;

/**
 * Applies each command to the real services and to the model. A Health call advances only with the
 * clock, so the commands between two `advanceClock` calls race the worker.
 */
export class HealthSimulation {
  readonly model = new HealthModel();
  /** The writes that began while the link was off. */
  readonly forbiddenWrites = [];
  readonly device: Awaited<ReturnType<typeof createDevice>>;
  private services: Services;

  private constructor(device, services) {
    this.device = device;
    this.services = services;
    const { health } = device.fakes;
    const writeSample = health.writeSample.bind(health);
    health.writeSample = (sample) => {
      if (!this.model.isLinkOn) {
        this.forbiddenWrites.push(sample);
      }
      return writeSample(sample);
    };
  }

  static async create() {
    const device = await createDevice();
    device.fakes.health.latencyMs = 1;
    return new HealthSimulation(device, await createServices(device.gateways));
  }

  async saveEntry(values) {
    await this.services.entries.createEntry(values);
    const [{ id }] = this.device.sqlite.selectRows('SELECT id FROM entries ORDER BY rowid DESC');
    this.model.storeEntry(id, values);
  }

  async editEntry(recencyIndex, values) {
    const entryId = this.model.entryIds.at(-1 - recencyIndex);
    if (entryId !== undefined) {
      await this.services.entries.updateEntry(entryId, values);
      this.model.storeEntry(entryId, values);
    }
  }

  async deleteEntry(recencyIndex) {
    const entryId = this.model.entryIds.at(-1 - recencyIndex);
    if (entryId !== undefined) {
      await this.services.entries.deleteEntry(entryId);
      this.model.deleteEntry(entryId);
    }
  }

  /** Returns after the commit, while the samples are still being removed. */
  async deleteAllData() {
    void this.services.deleteAll.deleteAllData(() => undefined);
    await this.advanceClock(0);
    this.model.deleteAllEntries();
  }

  async setLink(isOn) {
    if (isOn) {
      this.model.setLink(true);
      await this.services.health.authorization.enableLink();
    } else {
      await this.services.settings.changeSettings({ healthEnabled: false });
      this.model.setLink(false);
    }
  }

  setAccess(authorizedKinds) {
    const { health, lifecycle } = this.device.fakes;
    lifecycle.setState('background');
    health.authorizedKinds = authorizedKinds;
    lifecycle.setState('active');
    this.model.setAccess(authorizedKinds);
  }

  setFailures(shouldFailWrites, shouldFailDeletes) {
    Object.assign(this.device.fakes.health, { shouldFailWrites, shouldFailDeletes });
  }

  /** A Health call in progress never resolves, whether or not it has taken effect. */
  async restartApp() {
    await this.services.dispose();
    jest.clearAllTimers();
    this.services = await createServices(this.device.gateways);
  }

  advanceClock(durationMs) {
    return jest.advanceTimersByTimeAsync(durationMs);
  }

  async recoverGateway() {
    this.setFailures(false, false);
    this.setAccess([...HEALTH_KINDS]);
    await this.advanceClock(SETTLE_DURATION_MS);
  }
}
