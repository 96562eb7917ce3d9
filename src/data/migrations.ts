/**
 * The script at index N upgrades a database from `user_version` N to N + 1. A released script
 * never changes: append a new one.
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE readings (
    id TEXT PRIMARY KEY NOT NULL,
    takenAt TEXT NOT NULL,
    hPa REAL NOT NULL CHECK (hPa BETWEEN 800 AND 1100)
  );
  -- Includes hPa, so that chart queries read the index alone.
  CREATE INDEX readingsByTakenAt ON readings (takenAt, hPa);

  CREATE TABLE entries (
    id TEXT PRIMARY KEY NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    utcOffsetMinutes INTEGER NOT NULL CHECK (utcOffsetMinutes BETWEEN -840 AND 840),
    localDate TEXT NOT NULL,
    mood INTEGER CHECK (mood BETWEEN 1 AND 5),
    condition INTEGER CHECK (condition BETWEEN 1 AND 5),
    tags TEXT NOT NULL CHECK (json_type(tags) = 'array'),
    note TEXT CHECK (length(note) <= 500),
    normalizedNote TEXT,
    pressureHPa REAL CHECK (pressureHPa BETWEEN 800 AND 1100),
    trend TEXT NOT NULL CHECK (trend IN ('rising', 'steady', 'falling', 'unknown')),
    readingId TEXT REFERENCES readings (id),
    CHECK (mood IS NOT NULL OR condition IS NOT NULL)
  );
  CREATE INDEX entriesByCreatedAt ON entries (createdAt, id);
  CREATE INDEX entriesByLocalDate ON entries (localDate);
  CREATE INDEX entriesByReadingId ON entries (readingId);

  CREATE TABLE healthLinks (
    entryId TEXT NOT NULL REFERENCES entries (id) ON DELETE CASCADE,
    kind TEXT NOT NULL CHECK (kind IN ('headache', 'fatigue', 'mood')),
    sampleUuid TEXT NOT NULL,
    writtenAt TEXT NOT NULL,
    PRIMARY KEY (entryId, kind)
  );

  -- entryId has no foreign key: a pending deletion outlives its entry.
  CREATE TABLE pendingHealthOperations (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT,
    entryId TEXT NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('headache', 'fatigue', 'mood')),
    shouldWrite INTEGER NOT NULL CHECK (shouldWrite IN (0, 1)),
    UNIQUE (entryId, kind)
  );
  CREATE INDEX pendingHealthOperationsByKind ON pendingHealthOperations (kind);

  CREATE TABLE draft (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    formValues TEXT NOT NULL CHECK (json_valid(formValues))
  );

  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    unit TEXT NOT NULL DEFAULT 'hPa' CHECK (unit IN ('hPa', 'mb', 'inHg', 'mmHg')),
    appearance TEXT NOT NULL DEFAULT 'system' CHECK (appearance IN ('system', 'light', 'dark')),
    lastQuietLineIndex INTEGER NOT NULL DEFAULT -1,
    lastEntrySavedAt TEXT,
    healthEnabled INTEGER NOT NULL DEFAULT 0 CHECK (healthEnabled IN (0, 1)),
    healthEverEnabled INTEGER NOT NULL DEFAULT 0 CHECK (healthEverEnabled IN (0, 1)),
    dailyRemindersEnabled INTEGER NOT NULL DEFAULT 0 CHECK (dailyRemindersEnabled IN (0, 1)),
    dailyReminderMinutes TEXT NOT NULL DEFAULT '[]'
      CHECK (json_array_length(dailyReminderMinutes) <= 5),
    followUpEnabled INTEGER NOT NULL DEFAULT 0 CHECK (followUpEnabled IN (0, 1)),
    appLockEnabled INTEGER NOT NULL DEFAULT 0 CHECK (appLockEnabled IN (0, 1)),
    deviceBackupChoice TEXT NOT NULL DEFAULT 'unanswered'
      CHECK (deviceBackupChoice IN ('unanswered', 'excluded', 'included'))
  );
  INSERT INTO settings (id) VALUES (1);
  `,
];
