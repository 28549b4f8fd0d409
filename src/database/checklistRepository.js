import { upsertRow } from './rowWriters';

/** Returns `{ checklistId, itemId }` for each ticked item. */
export function listChecklistTicks(database) {
  return database.getAll('SELECT checklistId, itemId FROM checklistTick');
}

export function setChecklistTick(database, { checklistId, itemId }, isTicked) {
  if (isTicked) upsertRow(database, 'checklistTick', { checklistId, itemId });
  else database.run('DELETE FROM checklistTick WHERE checklistId = ? AND itemId = ?', [checklistId, itemId]);
}
