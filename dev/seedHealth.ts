import { splitIntoBatches } from '../src/data/batches';
import { selectEntries } from '../src/data/entryRow';
import { insertHealthLinks } from '../src/data/healthLinkRepository';
import { updateSettingsRow } from '../src/data/settingsRepository';
import { HEALTH_KINDS, toHealthSample } from '../src/domain/health';
import type { SqlExecutor } from '../src/gateways/database';
import type { Fakes } from '../test/fakes/createFakes';

/** Turns the link on and fills the fake Health, as if every stored entry had been saved with it on. */
export async function seedHealth(connection: SqlExecutor, fakes: Fakes): Promise<void> {
  const entries = await selectEntries(connection, 'ORDER BY createdAt', []);
  const samples = entries.flatMap((entry) =>
    HEALTH_KINDS.flatMap((kind) => toHealthSample(entry, kind) ?? []),
  );
  const links = samples.map(({ entryId, kind, createdAt }) => ({
    entryId,
    kind,
    sampleUuid: fakes.createUuid(),
    writtenAt: createdAt,
  }));

  for (const batch of splitIntoBatches(links)) {
    await insertHealthLinks(connection, batch);
  }
  await updateSettingsRow(connection, { healthEnabled: true, healthEverEnabled: true });
  fakes.health.samples = samples;
}
