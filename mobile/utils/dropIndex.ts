/**
 * Returns where a row lands when it is dragged `offset` pixels down from `fromIndex`: past every row
 * whose middle it has crossed. `rowHeights` include the gap between rows.
 */
export function findDropIndex(rowHeights: number[], fromIndex: number, offset: number): number {
  const step = offset < 0 ? -1 : 1;
  const heightsAhead =
    step < 0 ? rowHeights.slice(0, fromIndex).reverse() : rowHeights.slice(fromIndex + 1);
  let index = fromIndex;
  let distance = Math.abs(offset);
  for (const height of heightsAhead) {
    if (distance <= height / 2) break;
    distance -= height;
    index += step;
  }
  return index;
}
