const { rmSync } = require('node:fs');
const { join } = require('node:path');
const { openSqliteConnection } = require('../support/sqlite-connection');

/**
 * Replaces op-sqlite's native module below the production adapter. op-sqlite's own Node build
 * cannot: it returns rows only for SQL that starts with SELECT, so not for WITH or PRAGMA.
 */
exports.open = function open({ name, location }) {
  const path = join(location, name);
  const connection = openSqliteConnection(path);
  return {
    execute: async (sql, parameters = []) => ({ rows: await connection.execute(sql, parameters) }),
    close: () => void connection.close(),
    delete() {
      void connection.close();
      rmSync(path);
    },
  };
};
