/** A virtualized list of a `usePagedSubscription` resource, with all its states. */
import { FlatList, RefreshControl } from 'react-native';

import { useAppTheme } from '../../context/ThemeContext';
import { strings } from '../../i18n';
import { AppButton, AsyncContent } from '../ui';

/** Place it in a Screen with `isScrollable={false}`. Other props go to the FlatList. */
export function PagedList({ resource, emptyState, skeleton, ...listProps }) {
  const { colors } = useAppTheme();
  const { data, hasMore, isLoadingMore, isRefreshing, loadMore, refresh } = resource;
  return (
    <FlatList
      data={data}
      keyboardShouldPersistTaps="handled"
      onEndReached={loadMore}
      onEndReachedThreshold={0.5}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refresh}
          tintColor={colors.primary}
          colors={[colors.primary]}
          progressBackgroundColor={colors.card}
        />
      }
      ListEmptyComponent={
        <AsyncContent resource={resource} skeleton={skeleton}>
          {() => emptyState}
        </AsyncContent>
      }
      ListFooterComponent={
        hasMore || isLoadingMore ? (
          <AppButton
            variant="text"
            label={strings.requests.loadMore}
            isLoading={isLoadingMore}
            onPress={loadMore}
          />
        ) : null
      }
      {...listProps}
    />
  );
}
