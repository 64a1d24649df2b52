/** Rows in columns. The last is not padded, so that its length upsets no other. */
export function textTable(rows: string[][], { alignRight }: { alignRight: number[] }): string[] {
  const widths = rows[0]!.map((_, at) => Math.max(...rows.map((row) => row[at]!.length)));
  const padded = (cell: string, at: number): string =>
    alignRight.includes(at) ? cell.padStart(widths[at]!) : cell.padEnd(widths[at]!);
  return rows.map((row) => row.map(padded).filter(Boolean).join('  ').trimEnd());
}
