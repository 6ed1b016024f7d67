/**
 * Flattens infinite query data. An item whose sort key changed between two
 * page requests can be in both pages, so items are deduplicated by id.
 */
export const getPageItems = data => {
  const items = data?.pages.flatMap(page => page.items) ?? [];
  return [...new Map(items.map(item => [item.id, item])).values()];
};
