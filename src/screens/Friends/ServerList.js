import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { LoadingState } from '../../components/LoadingState';
import { ServerErrorNotice, ServerErrorState } from '../../components/ServerError';
import { useServerError } from '../../components/useServerError';
import { spacing } from '../../theme/dimensions';
import { useTheme } from '../../theme/ThemeProvider';

/**
 * A list of `items` derived from server `queries`, with its loading, empty and failure states and
 * pull to refresh. A failed refresh keeps the items, under a notice. Other props go to FlashList.
 */
export function ServerList({ queries, items, renderItem, header, emptyState, ...listProps }) {
  const { colors } = useTheme();
  const error = useServerError(queries.filter(query => !query.isFetchNextPageError));
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isLoaded = queries.every(query => query.data !== undefined);

  async function refetchQueries() {
    setIsRefreshing(true);
    await Promise.all(queries.map(query => query.refetch()));
    setIsRefreshing(false);
  }

  const scrollProps = {
    keyboardShouldPersistTaps: 'handled',
    refreshControl: (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refetchQueries}
        tintColor={colors.accentText}
        colors={[colors.accentText]}
        progressBackgroundColor={colors.card}
      />
    ),
  };

  if (!isLoaded || items.length === 0) {
    const content = isLoaded ? (
      <>
        {header}
        {emptyState}
      </>
    ) : (
      <LoadingState />
    );
    return (
      <ScrollView tabIndex={0} contentContainerStyle={[styles.list, styles.fill]} {...scrollProps}>
        {error ? <ServerErrorState error={error} onRetry={refetchQueries} /> : content}
      </ScrollView>
    );
  }

  return (
    <FlashList
      data={items}
      renderItem={info => <View style={styles.item}>{renderItem(info.item)}</View>}
      keyExtractor={item => item.id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        <View style={styles.header}>
          {error && <ServerErrorNotice error={error} onRetry={refetchQueries} />}
          {header}
        </View>
      }
      {...scrollProps}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.cardGap },
  fill: { flexGrow: 1, gap: spacing.cardGap },
  header: { gap: spacing.cardGap, paddingTop: 4 },
  item: { paddingTop: spacing.cardGap },
});
