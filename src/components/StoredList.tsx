// Shows a PagedList, with its loading, empty and error states.
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useScreenPadding } from '../hooks/useScreenPadding';
import type { PagedList } from '../services/PagedList';
import { SPACING } from '../theme/metrics';
import { StorageBanners } from './banners/StorageBanners';
import { ReadFailureMessage } from './ReadFailureMessage';
import { StateMessage } from './StateMessage';

interface StoredListProps<T> {
  list: PagedList<T>;
  renderItem: (item: T) => ReactElement;
  emptyState: ReactElement;
  columnCount?: number;
}

export function StoredList<T extends { id: string }>({
  list,
  renderItem,
  emptyState,
  columnCount = 1,
}: StoredListProps<T>) {
  const { t } = useTranslation();
  const { paddingBottom } = useScreenPadding();
  const { status, items } = useStore(list.store);

  useEffect(() => {
    void list.reload();
    return () => list.unload();
  }, [list]);

  const placeholders = {
    loading: <StateMessage message={t('common.loading')} />,
    failed: <ReadFailureMessage onRetry={() => list.reload()} />,
    ready: emptyState,
  };
  return (
    <FlatList
      key={columnCount}
      data={status === 'ready' ? items : []}
      keyExtractor={item => item.id}
      renderItem={({ item }) => renderItem(item)}
      numColumns={columnCount}
      columnWrapperStyle={columnCount > 1 ? styles.columns : undefined}
      onEndReached={() => list.loadNextPage()}
      ListHeaderComponent={StorageBanners}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={placeholders[status]}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.gutter },
  header: { gap: SPACING.sm },
  columns: { justifyContent: 'space-between' },
});
