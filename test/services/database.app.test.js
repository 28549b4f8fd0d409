import { openDatabaseAsync } from 'expo-sqlite';
import { openDatabase } from '../../src/services/database';
import { openFakeSqliteConnection } from '../fakes/fakeSqliteConnection';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

let database;

beforeEach(async () => {
  openDatabaseAsync.mockImplementation(openFakeSqliteConnection);
  database = await openDatabase();
  database.execute('CREATE TABLE note (text TEXT); CREATE INDEX noteText ON note (text);');
});

const insertNote = (text) => database.run('INSERT INTO note VALUES (?)', [text]);

test('the database file is in the default directory, which is excluded from backup', () => {
  expect(openDatabaseAsync).toHaveBeenLastCalledWith('adebar.db');
});

test('parameters are bound as values', () => {
  insertNote("'); DROP TABLE note");

  expect(database.getAll('SELECT text FROM note')).toEqual([{ text: "'); DROP TABLE note" }]);
});

test('getFirst returns null if no row matches', () => {
  expect(database.getFirst('SELECT text FROM note WHERE text = ?', ['absent'])).toBeNull();
});

test("a transaction returns its callback's result, which expo-sqlite discards", () => {
  expect(database.runInTransaction(() => 42)).toBe(42);
});

test('a failed transaction leaves no write', () => {
  function writeAndFail() {
    insertNote('first');
    throw new Error('second write failed');
  }

  expect(() => database.runInTransaction(writeAndFail)).toThrow('second write failed');
  expect(database.getAll('SELECT text FROM note')).toEqual([]);
});
