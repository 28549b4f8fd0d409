/**
 * Schema scripts in order; `PRAGMA user_version` counts the applied ones. A released script never changes.
 *
 * Dates are `YYYY-MM-DD`, instants are ISO strings and booleans are 0 or 1. Shared tables carry a version:
 * `updatedAt` (milliseconds on the sync clock), `updatedBy` (a device id) and `seq` (0 for a received row).
 */
export const MIGRATIONS = [
  `
  CREATE TABLE device (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    deviceId TEXT NOT NULL,
    seq INTEGER NOT NULL DEFAULT 0,
    clockOffsetMs INTEGER NOT NULL DEFAULT 0
  );
  CREATE TABLE profile (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    role TEXT NOT NULL DEFAULT 'mother',
    disclaimerAcceptedAt TEXT,
    lmpDate TEXT,
    birthDate TEXT,
    hasExtendedProtection INTEGER NOT NULL DEFAULT 0,
    hasPregnancyEnded INTEGER NOT NULL DEFAULT 0,
    tailoringAnswers TEXT
  );
  CREATE TABLE dueDate (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    dueDate TEXT NOT NULL,
    updatedAt INTEGER NOT NULL,
    updatedBy TEXT NOT NULL,
    seq INTEGER NOT NULL
  );
  CREATE TABLE appointment (
    id TEXT PRIMARY KEY,
    type TEXT,
    title TEXT,
    startAt TEXT,
    location TEXT,
    deleted INTEGER NOT NULL DEFAULT 0,
    privateNote TEXT NOT NULL DEFAULT '',
    seriesId TEXT,
    updatedAt INTEGER NOT NULL,
    updatedBy TEXT NOT NULL,
    seq INTEGER NOT NULL
  );
  CREATE TABLE taskState (
    taskId TEXT PRIMARY KEY,
    status TEXT NOT NULL,
    completedAt TEXT,
    updatedAt INTEGER NOT NULL,
    updatedBy TEXT NOT NULL,
    seq INTEGER NOT NULL
  );
  CREATE TABLE syncPeer (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    peerDeviceId TEXT NOT NULL,
    pairedAt TEXT NOT NULL,
    lastSyncAt TEXT,
    lastSeq INTEGER NOT NULL DEFAULT 0
  );
  CREATE TABLE personalTask (
    id TEXT PRIMARY KEY,
    title TEXT NOT NULL,
    path TEXT NOT NULL,
    date TEXT,
    status TEXT NOT NULL DEFAULT 'open'
  );
  CREATE TABLE checklistTick (
    checklistId TEXT NOT NULL,
    itemId TEXT NOT NULL,
    PRIMARY KEY (checklistId, itemId)
  );
  CREATE TABLE bookmark (
    id TEXT PRIMARY KEY,
    targetType TEXT NOT NULL,
    targetId TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    UNIQUE (targetType, targetId)
  );
  CREATE TABLE weightEntry (
    id TEXT PRIMARY KEY,
    date TEXT NOT NULL,
    kg REAL NOT NULL
  );
  CREATE TABLE movementSession (
    id TEXT PRIMARY KEY,
    startedAt TEXT NOT NULL,
    durationSec INTEGER NOT NULL,
    count INTEGER NOT NULL
  );
  CREATE TABLE activeMovementSession (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    startedAt TEXT NOT NULL,
    tapTimes TEXT NOT NULL DEFAULT '[]'
  );
  CREATE TABLE voiceRecording (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    speaker TEXT NOT NULL DEFAULT '',
    fileName TEXT NOT NULL,
    durationSec INTEGER NOT NULL,
    createdAt TEXT NOT NULL
  );
  `,
];
