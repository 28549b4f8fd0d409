import { listAppointments, listOrphanedNotes } from '../../src/database/appointmentRepository';
import { listBookmarks } from '../../src/database/bookmarkRepository';
import { listChecklistTicks } from '../../src/database/checklistRepository';
import { getDevice } from '../../src/database/localVersion';
import { getActiveSession, listMovementSessions } from '../../src/database/movementRepository';
import { listPersonalTasks } from '../../src/database/personalTaskRepository';
import { getProfile } from '../../src/database/profileRepository';
import { listRecordings } from '../../src/database/recordingRepository';
import { getSyncPeer } from '../../src/database/syncPeerRepository';
import { listRecords } from '../../src/database/syncRepository';
import { getTaskStatuses } from '../../src/database/taskStateRepository';
import { listWeightEntries } from '../../src/database/weightRepository';

/** Returns everything that the app reads from `database`, through its repositories. */
export function readStoredRecords(database) {
  return {
    device: getDevice(database),
    profile: getProfile(database),
    appointments: listAppointments(database),
    orphanedNotes: listOrphanedNotes(database),
    taskStatuses: getTaskStatuses(database),
    personalTasks: listPersonalTasks(database),
    checklistTicks: listChecklistTicks(database),
    bookmarks: listBookmarks(database),
    weightEntries: listWeightEntries(database),
    movementSessions: listMovementSessions(database),
    activeMovementSession: getActiveSession(database),
    recordings: listRecordings(database),
    syncPeer: getSyncPeer(database),
    syncRecords: listRecords(database),
  };
}
