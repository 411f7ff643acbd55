/** Makes a write on `connection` reject whenever `shouldFail(sql)` returns true. */
export function injectWriteFailure(connection, shouldFail) {
  const runStatement = connection.runAsync.bind(connection);
  connection.runAsync = async (sql, parameters) => {
    if (shouldFail(sql)) throw new Error('SQLITE_FULL: injected write failure');
    return runStatement(sql, parameters);
  };
}
