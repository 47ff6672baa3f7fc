// Names come from agents and customers, and must not be able to drive the terminal.
const printable = (cell) => String(cell).replace(/\p{Cc}/gu, ' ');

/** Rows of cells as aligned columns under their `headings`. */
export function asTable(headings, rows) {
  const lines = [headings, ...rows].map((cells) => cells.map(printable));
  const widths = headings.map((_, at) => Math.max(...lines.map((cells) => cells[at].length)));
  return lines
    .map((cells) =>
      cells
        .map((cell, at) => cell.padEnd(widths[at]))
        .join('  ')
        .trimEnd(),
    )
    .join('\n');
}
