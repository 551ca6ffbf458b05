import pg from 'pg';

/** Returns the row of a statement that always yields one, such as INSERT … RETURNING. */
export function getSingleRow<Row extends pg.QueryResultRow>({
  rows,
}: pg.QueryResult<Row>): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new Error(`Expected 1 row, received ${rows.length}`);
  }
  return row;
}

export function isConstraintViolation(
  error: unknown,
  constraintName: string,
): boolean {
  return (
    error instanceof pg.DatabaseError && error.constraint === constraintName
  );
}
