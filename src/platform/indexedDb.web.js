import { openDB } from 'idb';

export const STORE_NAME = 'entries';

/**
 * Returns a function that resolves to a database with one key-value store. It
 * reconnects after the browser closes the connection, as Safari does.
 */
export function createConnector(databaseName) {
  let connection = null;

  function resetConnection() {
    connection = null;
  }

  return function connectDatabase() {
    if (connection === null) {
      connection = openDB(databaseName, 1, {
        upgrade: database => database.createObjectStore(STORE_NAME),
        terminated: resetConnection,
      });
      connection.catch(resetConnection);
    }
    return connection;
  };
}
