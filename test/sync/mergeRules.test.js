import { isNewerRecord, summarizeChanges } from '../../src/domain/syncMerge';
import { decodeRecord } from '../../src/domain/syncRecord';

const RECORD = { kind: 'dueDate', id: 1, updatedAt: 100, updatedBy: 'b', dueDate: '2027-05-30' };
const START_AT = '2027-02-01T08:00:00.000Z';

test.each([
  ['the greater updatedAt', { updatedAt: 101, updatedBy: 'c' }],
  ['the lower updatedBy at equal updatedAt', { updatedBy: 'a', dueDate: '2027-05-01' }],
  ['the greater canonical JSON at equal versions', { dueDate: '2027-05-31' }],
])('%s wins on both phones', (_, changes) => {
  const winner = { ...RECORD, ...changes };

  expect([isNewerRecord(winner, RECORD), isNewerRecord(RECORD, winner)]).toEqual([true, false]);
});

test('a record does not replace itself', () => {
  expect(isNewerRecord(RECORD, RECORD)).toBe(false);
});

test.each([
  ['no array', { kind: 'dueDate' }],
  ['an unknown kind', ['weightEntry', 'w', 1, 'a', 68.4]],
  ['an extra value', ['appointment', 'id', 1, 'a', 'other', 'Title', START_AT, '', false, 'note']],
  ['a missing value', ['taskState', 'find-midwife', 1, 'a', 'open']],
  ['a title of 81 characters', ['appointment', 'id', 1, 'a', 'other', 'x'.repeat(81), START_AT, '', false]],
  ['a tombstone with text', ['appointment', 'id', 1, 'a', null, 'Title', null, null, true]],
  ['a date that does not exist', ['dueDate', 1, 1, 'a', '2027-02-30']],
])('%s is not a record', (_, values) => {
  expect(decodeRecord(values)).toBeNull();
});

test('two changes of one record are summarized from the first to the last value', () => {
  const [first, second, third] = ['2027-05-01', '2027-05-02', '2027-05-03'].map((dueDate) => ({ dueDate }));
  const changes = [
    { kind: 'dueDate', id: 1, oldRecord: first, newRecord: second },
    { kind: 'dueDate', id: 1, oldRecord: second, newRecord: third },
  ];

  expect(summarizeChanges(changes)).toEqual([{ kind: 'dueDate', id: 1, oldRecord: first, newRecord: third }]);
});

test.each([
  ['the delete of an appointment that this phone never had', 'appointment', null, { deleted: true }],
  ['an open task that had no row', 'taskState', null, { status: 'open' }],
  ['a new version with the same value', 'dueDate', RECORD, { ...RECORD, updatedAt: 101 }],
])('the summary omits %s', (_, kind, oldRecord, newRecord) => {
  expect(summarizeChanges([{ kind, id: 1, oldRecord, newRecord }])).toEqual([]);
});
