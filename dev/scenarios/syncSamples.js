import { subHours } from 'date-fns/subHours';
import { listAppointments, updateAppointment } from '../../src/database/appointmentRepository';
import { insertSyncPeer, updateSyncPeer } from '../../src/database/syncPeerRepository';
import { listRecords, mergeRecords } from '../../src/database/syncRepository';
import { seedAppointments } from './planSamples';

/** Adds a partner's phone that was last synced 12 hours ago. It has no pairing key, so no tab can be that phone. */
export function seedPartner({ database, random, now }) {
  const lastSyncTime = subHours(now, 12);
  insertSyncPeer(database, random.createUuid(), lastSyncTime);
  updateSyncPeer(database, { lastSyncAt: lastSyncTime.toISOString() });
}

/** Gives the last appointment a private note, and then applies the partner's deletion of it. */
export function seedOrphanedNote({ database, now }) {
  const { id } = listAppointments(database).at(-1);
  updateAppointment(database, id, { privateNote: 'Überweisung mitbringen' }, now);

  const record = listRecords(database).find((candidate) => candidate.id === id);
  const tombstone = { type: null, title: null, startAt: null, location: null, deleted: true };
  mergeRecords(database, [{ ...record, ...tombstone, updatedAt: record.updatedAt + 1 }]);
}

/** Adds an appointment whose title is not trimmed, which a receiving phone skips. */
export function seedInvalidAppointment(context) {
  seedAppointments(context, [
    { dayOffset: 3, time: '11:00', type: 'other', title: ' Termin ', location: '' },
  ]);
}
