/** The minimum row heights to try, in order of preference. */
const PREFERRED_ROW_HEIGHTS = [25, 23, 21, 19];

interface SizedRow {
  height: number;
}

/** Fills each page in order. A page always has at least one row. */
function splitRows<Row extends SizedRow>(
  rows: readonly Row[],
  availableHeight: number,
): Row[][] {
  const pages: Row[][] = [];
  let remainingHeight = 0;
  for (const row of rows) {
    if (row.height > remainingHeight) {
      pages.push([]);
      remainingHeight = availableHeight;
    }
    pages[pages.length - 1].push(row);
    remainingHeight -= row.height;
  }
  return pages;
}

/** Uses the fewest pages, and makes short rows taller when that adds no page. */
export function paginateRows<Row extends SizedRow>(
  rows: readonly Row[],
  availableHeight: number,
): Row[][] {
  const compactPages = splitRows(rows, availableHeight);
  for (const minHeight of PREFERRED_ROW_HEIGHTS) {
    const pages = splitRows(
      rows.map(row => ({ ...row, height: Math.max(row.height, minHeight) })),
      availableHeight,
    );
    if (pages.length === compactPages.length) {
      return pages;
    }
  }
  return compactPages;
}
