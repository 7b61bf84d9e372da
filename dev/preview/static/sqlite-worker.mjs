// Runs SQLite on the origin private file system, whose synchronous API exists only in workers.
// adapters/sqlite-worker-databases.ts is the other end of this protocol.
/* global self */
import initializeSqlite from './sqlite/index.mjs';

/** A database needs one file for its pages and one for its journal. */
const FILES_PER_DATABASE = 2;
const MAX_CACHED_STATEMENTS = 200;
const POOL_RETRY_DELAY_MS = 100;
const MAX_POOL_ATTEMPTS = 100;

const poolPromise = installPool();
const connectionsByPath = new Map();

/** After a reload or a change of tab, the previous worker holds the files for a moment. */
async function installPool() {
  const sqlite = await initializeSqlite();
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await sqlite.installOpfsSAHPoolVfs({
        preserveOnInitFailure: true,
        forceReinitIfPreviouslyFailed: true,
        verbosity: 0,
      });
    } catch (error) {
      if (attempt === MAX_POOL_ATTEMPTS) throw error;
      await new Promise((resolve) => setTimeout(resolve, POOL_RETRY_DELAY_MS));
    }
  }
}

function getStatement({ database, statementsBySql }, sql) {
  if (!statementsBySql.has(sql)) {
    if (statementsBySql.size === MAX_CACHED_STATEMENTS) {
      statementsBySql.forEach((statement) => statement.finalize());
      statementsBySql.clear();
    }
    statementsBySql.set(sql, database.prepare(sql));
  }
  return statementsBySql.get(sql);
}

const handlers = {
  async open(pool, { path }) {
    await pool.reserveMinimumCapacity(pool.getFileCount() + 2 * FILES_PER_DATABASE);
    const database = new pool.OpfsSAHPoolDb(path);
    // The phone's settings. Without shared memory, WAL needs the exclusive lock.
    database.exec(
      'pragma locking_mode = exclusive; pragma journal_mode = wal; pragma temp_store = memory',
    );
    connectionsByPath.set(path, { database, statementsBySql: new Map() });
  },

  execute(_pool, { path, sql, parameters }) {
    const statement = getStatement(connectionsByPath.get(path), sql);
    try {
      if (parameters.length > 0) statement.bind(parameters);
      const rows = [];
      while (statement.step()) rows.push(statement.get({}));
      return rows;
    } finally {
      statement.reset(true);
    }
  },

  close(_pool, { path }) {
    connectionsByPath.get(path).database.close();
    connectionsByPath.delete(path);
  },

  exists: (pool, { path }) => pool.getFileNames().includes(path),

  delete: (pool, { path }) => pool.unlink(path),
};

self.onmessage = async ({ data: { requestId, request } }) => {
  try {
    const result = await handlers[request.type](await poolPromise, request);
    self.postMessage({ requestId, result });
  } catch (error) {
    self.postMessage({ requestId, errorMessage: String(error) });
  }
};
