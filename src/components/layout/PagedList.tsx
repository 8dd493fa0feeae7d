import { type ReactElement, useEffect, useState } from 'react';
import { ActivityIndicator, FlatList, View } from 'react-native';
import { Banner } from '../feedback/Banner';
import { ErrorState, LoadingState } from '../feedback/States';
import { column, radius, sizes, spacing } from '../theme/theme';
import { themedStyles, useTheme } from '../theme/useTheme';
import { Button } from '../ui/Button';
import { usePullToRefresh } from './usePullToRefresh';

export type Pages<Item> = {
  /** Undefined until the first page has come. */
  items: readonly Item[] | undefined;
  /** Why the last request failed. */
  error: string | undefined;
  isLoadingMore: boolean;
  /** Undefined while there is no more to ask for, or another request is under way. */
  loadMore: (() => void) | undefined;
  refresh: () => Promise<unknown>;
};

type PagedListProps<Item> = Pages<Item> & {
  keyOf: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  header?: ReactElement;
  /** Small print under the last row. */
  footnote?: ReactElement;
  empty: ReactElement;
  /** For rows that spread into columns at a desk. */
  maxWidth?: number;
};

/** A Group of any length: it draws only the rows near the screen and asks for more at its end. */
export function PagedList<Item>({
  items,
  error,
  isLoadingMore,
  loadMore,
  refresh,
  keyOf,
  renderRow,
  header,
  footnote,
  empty,
  maxWidth = sizes.column,
}: PagedListProps<Item>): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const pull = usePullToRefresh(refresh);
  // A list reports its end once, and the next page may have to wait for a refresh to finish.
  const [countAtEnd, setCountAtEnd] = useState<number | null>(null);
  const count = items?.length ?? 0;
  useEffect(() => {
    if (countAtEnd === count) loadMore?.();
  }, [countAtEnd, count, loadMore]);

  const placeholder = items ? empty : <LoadingState />;
  return (
    <FlatList
      {...pull}
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => (
        <View style={[styles.cell, index === 0 && styles.first, index === count - 1 && styles.last]}>
          <View style={index === 0 && styles.withoutSeparator}>{renderRow(item)}</View>
        </View>
      )}
      initialNumToRender={12}
      onEndReached={() => setCountAtEnd(count)}
      onEndReachedThreshold={1}
      contentContainerStyle={[styles.content, { maxWidth }]}
      ListHeaderComponent={header}
      ListEmptyComponent={error && !items ? <ErrorState message={error} onRetry={refresh} /> : placeholder}
      ListFooterComponent={
        <View style={styles.footer}>
          {footnote}
          {isLoadingMore ? <ActivityIndicator aria-label="Loading more" color={colors.secondaryInk} /> : null}
          {error && items ? (
            <>
              <Banner tone="grey" icon="cloud-off" title="This list may be out of date" message={error} />
              <Button label="Try again" variant="plain" onPress={refresh} />
            </>
          ) : null}
        </View>
      }
    />
  );
}

const useStyles = themedStyles((colors) => ({
  content: { ...column, flexGrow: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  cell: { backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radius.group, borderTopRightRadius: radius.group, overflow: 'hidden' },
  last: { borderBottomLeftRadius: radius.group, borderBottomRightRadius: radius.group, overflow: 'hidden' },
  withoutSeparator: { marginTop: -1 },
  footer: { gap: spacing.sm, paddingVertical: spacing.lg },
}));
