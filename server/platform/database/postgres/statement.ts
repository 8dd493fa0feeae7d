import pg from 'pg';
import { rowMaker } from '../rows';

export type Answer = Pick<pg.QueryResult, 'command' | 'rowCount' | 'rows'>;

type RowParser = (texts: (string | null)[]) => object;

// `count` and `sum` would otherwise arrive as strings. Cents stay far below 2^53.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

function rowParser(fields: pg.FieldDef[]): RowParser {
  const toRow = rowMaker(fields.map(({ name }) => name));
  const parsers = fields.map(({ dataTypeID }) => types.getTypeParser(dataTypeID) as (text: unknown) => unknown);
  return (texts) => toRow(parsers.map((parse, index) => (texts[index] === null ? null : parse(texts[index]))));
}

const parsersByName = new Map<string, RowParser>();

/** A query that makes its own rows, through the methods that pg calls on whatever is submitted to it. */
export class Statement extends pg.Query {
  private readonly answered: object[];
  private parseRow!: RowParser;

  /** The columns of a named one are worked out once. */
  constructor(
    text: string,
    values: unknown[],
    readonly name: string | undefined,
    settle: (error: Error | undefined, answer: Answer) => void,
  ) {
    const rows: object[] = [];
    // Built from its text, because pg copies a configuration object slowly.
    super(text, values, (error, result) =>
      settle(error, { command: result?.command, rowCount: result?.rowCount, rows }),
    );
    this.answered = rows;
  }

  handleRowDescription({ fields }: { fields: pg.FieldDef[] }): void {
    this.parseRow = (this.name && parsersByName.get(this.name)) || rowParser(fields);
    if (this.name) parsersByName.set(this.name, this.parseRow);
  }

  handleDataRow({ fields }: { fields: (string | null)[] }): void {
    this.answered.push(this.parseRow(fields));
  }
}
