import { getSimulatedPressureHPa } from './sampleLog';
import { createDefaultLog, type Scenario } from './scenarios/scenario';
import { seedDatabase } from './seedDatabase';
import { createDatabase } from '../src/data/database';
import { migrateDatabase } from '../src/data/openDatabase';
import type { SqlConnection } from '../src/gateways/database';
import { createSqliteGateway } from '../src/gateways/ios/database';
import { getCurrentTimestamp } from '../src/services/clock';
import { createFakes, type Fakes } from '../test/fakes/createFakes';

/** With a `scenario` the database is in memory; with null it persists across reloads. */
export function createDevFakes(scenario: Scenario | null): Fakes {
  const { createData = createDefaultLog, prepareDatabase, configureFakes } = scenario ?? {};

  async function openSeededConnection(): Promise<SqlConnection> {
    const connection = await createSqliteGateway(
      scenario ? ':memory:' : 'stillair-dev.db',
    ).openConnection();
    const tables = await connection.selectRows('SELECT name FROM sqlite_schema');
    if (tables.length === 0) {
      const database = createDatabase(connection);
      await migrateDatabase(database);
      await seedDatabase(database, createData(getCurrentTimestamp()));
      await prepareDatabase?.(database, fakes);
    }
    // The screen benchmark times the launch from this mark, which excludes seeding.
    performance.mark('database-seeded');
    return connection;
  }

  const fakes = createFakes({ openConnection: openSeededConnection });
  fakes.pressureSource.samplesHPa = [getSimulatedPressureHPa(Date.now())];
  configureFakes?.(fakes);
  return fakes;
}
