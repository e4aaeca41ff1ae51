import { readFileSync, readdirSync } from 'node:fs';

const MIGRATIONS_DIRECTORY = new URL('./migrations/', import.meta.url);

export function applyMigrations(connection) {
  connection.exec(
    'CREATE TABLE IF NOT EXISTS schema_migrations (fileName TEXT PRIMARY KEY) STRICT',
  );
  const appliedFileNames = connection
    .prepare('SELECT fileName FROM schema_migrations')
    .pluck()
    .all();
  const knownFileNames = readdirSync(MIGRATIONS_DIRECTORY).sort();

  const unknownFileName = appliedFileNames.find((fileName) => !knownFileNames.includes(fileName));
  if (unknownFileName) {
    throw new Error(
      `Database ${connection.name} is from a newer release: migration ${unknownFileName} is unknown. Run that release or a later one.`,
    );
  }

  const applyMigration = connection.transaction((fileName) => {
    connection.exec(readFileSync(new URL(fileName, MIGRATIONS_DIRECTORY), 'utf8'));
    connection.prepare('INSERT INTO schema_migrations VALUES (?)').run(fileName);
  });
  for (const fileName of knownFileNames) {
    if (!appliedFileNames.includes(fileName)) applyMigration.immediate(fileName);
  }
}
