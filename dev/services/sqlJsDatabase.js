/**
 * Adapts a sql.js database (SQLite compiled to WebAssembly) to the app's database interface.
 * `onCommit` runs after each committed write.
 */
export function createSqlJsDatabase(connection, { onCommit } = {}) {
  let isInTransaction = false;

  function getAll(sql, parameters = []) {
    const statement = connection.prepare(sql);
    try {
      statement.bind(parameters);
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    } finally {
      statement.free();
    }
  }

  function run(sql, parameters) {
    connection.run(sql, parameters);
    if (!isInTransaction) onCommit?.();
  }

  function runInTransaction(callback) {
    connection.run('BEGIN');
    isInTransaction = true;
    let result;
    try {
      result = callback();
      connection.run('COMMIT');
    } catch (error) {
      connection.run('ROLLBACK');
      throw error;
    } finally {
      isInTransaction = false;
    }
    onCommit?.();
    return result;
  }

  return {
    execute: (script) => run(script),
    run: (sql, parameters = []) => run(sql, parameters),
    getAll,
    getFirst: (sql, parameters) => getAll(sql, parameters)[0] ?? null,
    runInTransaction,
  };
}
