/** Returns tab-separated lines. White space and control characters in a cell become one space, so typed text cannot forge a row or a column. */
export function formatTable(header: string[], rows: unknown[][]): string {
  return [header, ...rows]
    .map(cells =>
      cells
        .map(cell => String(cell ?? '').replace(/[\s\p{Cc}\p{Cf}]+/gu, ' '))
        .join('\t'),
    )
    .join('\n');
}
