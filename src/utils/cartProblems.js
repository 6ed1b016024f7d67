/** @returns {'soldOut' | 'ended' | 'shortStock' | null} */
export const getLineProblem = (line, now) => {
  if (line.quantityLeft === 0) {
    return 'soldOut';
  }
  if (!line.isAvailable || Date.parse(line.availableUntil) <= now) {
    return 'ended';
  }
  return line.quantity > line.quantityLeft ? 'shortStock' : null;
};

/** @returns {'lineProblem' | 'disjointWindows' | 'belowMinimum' | null} */
export const getCheckoutBlocker = (
  { lines, pickupWindow, store, totalCents },
  now,
) => {
  if (lines.some(line => getLineProblem(line, now))) {
    return 'lineProblem';
  }
  if (!pickupWindow) {
    return 'disjointWindows';
  }
  return totalCents < store.minimumTotalCents ? 'belowMinimum' : null;
};
