/** Keeps the `items` whose text contains every word of `query`, in any letter case. */
export function filterByQuery<T>(
  items: readonly T[],
  query: string,
  getSearchText: (item: T) => string
): T[] {
  const words = query.toLowerCase().match(/\S+/g) ?? [];

  if (words.length === 0) {
    return [...items];
  }

  return items.filter(item => {
    const searchText = getSearchText(item).toLowerCase();

    return words.every(word => searchText.includes(word));
  });
}
