import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SearchInput } from '../../../components/ui/search-input';
import { Text } from '../../../components/ui/text';
import { filterByQuery } from '../../../lib/search';

interface SearchableListProps<T> {
  items: readonly T[];
  placeholder: string;
  getKey: (item: T) => string;
  getSearchText: (item: T) => string;
  renderItem: (item: T) => ReactElement;
}

/** Fills a tall sheet with a search field over a virtualized list. */
export function SearchableList<T>({
  items,
  placeholder,
  getKey,
  getSearchText,
  renderItem
}: SearchableListProps<T>): ReactElement {
  const [query, setQuery] = useState('');
  const matches = filterByQuery(items, query, getSearchText);

  return (
    <>
      <SearchInput
        placeholder={placeholder}
        value={query}
        onChangeText={setQuery}
        className="mx-4 mb-1"
      />
      <BottomSheetFlatList
        data={matches}
        keyExtractor={getKey}
        renderItem={({ item }: { item: T }) => renderItem(item)}
        initialNumToRender={14}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        ListEmptyComponent={
          <Text tone="mutedForeground" className="py-8 text-center">
            Nothing matches. Try a shorter search.
          </Text>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 16, paddingBottom: 16 }
});
