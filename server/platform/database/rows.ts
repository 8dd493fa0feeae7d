/** Gives a maker of rows from their values. Either driver takes longer to make an object than its database to find the row. */
export function rowMaker(columns: string[]): (values: unknown[]) => object {
  const blank = Object.fromEntries(columns.map((name): [string, unknown] => [name, null]));
  return (values) => {
    const row = { ...blank };
    for (let index = 0; index < columns.length; index++) row[columns[index] as string] = values[index];
    return row;
  };
}
