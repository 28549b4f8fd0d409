// Table and column names come from repository code only. Values are always bound parameters.

function toSqlValue(value) {
  return typeof value === 'boolean' ? Number(value) : value;
}

/** Inserts `row`, or overwrites the given columns of the row with the same primary key. */
export function upsertRow(database, table, row) {
  const columns = Object.keys(row);
  const placeholders = columns.map(() => '?').join(', ');
  const assignments = columns.map((column) => `${column} = excluded.${column}`).join(', ');
  database.run(
    `INSERT INTO ${table} (${columns.join(', ')}) VALUES (${placeholders})
     ON CONFLICT DO UPDATE SET ${assignments}`,
    Object.values(row).map(toSqlValue),
  );
}

/** Writes the columns in `changes` to the row with primary key `id`. */
export function updateRow(database, table, id, changes) {
  const assignments = Object.keys(changes).map((column) => `${column} = ?`);
  if (assignments.length === 0) return;
  database.run(`UPDATE ${table} SET ${assignments.join(', ')} WHERE id = ?`, [
    ...Object.values(changes).map(toSqlValue),
    id,
  ]);
}

export function deleteRow(database, table, id) {
  database.run(`DELETE FROM ${table} WHERE id = ?`, [id]);
}
