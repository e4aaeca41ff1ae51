/** better-sqlite3 takes twice as long to build a row object as to build an array that we convert. */
function createRowBuilder(statement) {
  const columnNames = statement
    .raw()
    .columns()
    .map(({ name }) => name);
  const emptyRow = Object.fromEntries(columnNames.map((name) => [name, null]));
  return (values) => {
    const row = { ...emptyRow };
    for (let index = 0; index < values.length; index += 1) row[columnNames[index]] = values[index];
    return row;
  };
}

/** Returns { get, all, iterate, run }, which prepare each SQL text once. */
export function createStatementRunner(connection) {
  const preparedStatements = new Map();

  function prepareStatement(sql) {
    if (!preparedStatements.has(sql)) {
      const statement = connection.prepare(sql);
      preparedStatements.set(sql, {
        statement,
        buildRow: statement.reader && createRowBuilder(statement),
      });
    }
    const prepared = preparedStatements.get(sql);
    if (!prepared.statement.readonly && !connection.inTransaction) {
      throw new Error(`Statement must run inside db.write(): ${sql}`);
    }
    return prepared;
  }

  return {
    run: (sql, ...parameters) => prepareStatement(sql).statement.run(...parameters),

    get(sql, ...parameters) {
      const { statement, buildRow } = prepareStatement(sql);
      const values = statement.get(...parameters);
      return values && buildRow(values);
    },

    all(sql, ...parameters) {
      const { statement, buildRow } = prepareStatement(sql);
      return statement.all(...parameters).map(buildRow);
    },

    *iterate(sql, ...parameters) {
      const { statement, buildRow } = prepareStatement(sql);
      for (const values of statement.iterate(...parameters)) yield buildRow(values);
    },
  };
}
