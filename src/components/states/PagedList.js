import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { getPageItems } from '../../utils/pages';
import { useScrollProps } from '../layout/useScrollProps';
import Notice from '../Notice';
import ErrorState from './ErrorState';
import RefreshErrorNotice from './RefreshErrorNotice';
import SkeletonList from './SkeletonList';
import Spinner from './Spinner';

const getItemKey = item => item.id;

/** A FlatList over an infinite query whose pages are {items, nextCursor}. */
const PagedList = ({
  query,
  skeleton = <SkeletonList />,
  empty,
  header,
  footer,
  onRefresh,
  contentContainerStyle,
  ...listProps
}) => {
  const { t } = useTranslation('common');
  const { currentData, isError, isFetching, isFetchNextPageError } = query;
  const items = useMemo(
    () => currentData && getPageItems(currentData),
    [currentData],
  );
  const scrollProps = useScrollProps({
    onRefresh: () =>
      Promise.all([!query.isUninitialized && query.refetch(), onRefresh?.()]),
    contentStyle: contentContainerStyle,
  });
  const isStale = isError && !isFetchNextPageError && items?.length > 0;

  const loadNextPage = () => {
    if (query.hasNextPage && !isFetching && !isError) {
      query.fetchNextPage();
    }
  };

  const renderEmpty = () => {
    if (isError) {
      return <ErrorState error={query.error} onRetry={query.refetch} />;
    }
    return items ? empty : skeleton;
  };

  const renderPagingStatus = () => {
    if (query.isFetchingNextPage) {
      return <Spinner style={styles.spinner} />;
    }
    return isFetchNextPageError ? (
      <Notice
        message={t('states.nextPageFailed')}
        actionTitle={t('actions.retry')}
        onActionPress={query.fetchNextPage}
      />
    ) : null;
  };

  return (
    <FlatList
      data={items}
      keyExtractor={getItemKey}
      keyboardDismissMode="on-drag"
      onEndReached={loadNextPage}
      ListHeaderComponent={
        header || isStale ? (
          <View style={styles.section}>
            {header}
            {isStale && <RefreshErrorNotice onRetry={query.refetch} />}
          </View>
        ) : null
      }
      ListEmptyComponent={renderEmpty()}
      ListFooterComponent={
        footer ? (
          <View style={styles.section}>
            {renderPagingStatus()}
            {footer}
          </View>
        ) : (
          renderPagingStatus()
        )
      }
      {...scrollProps}
      {...listProps}
    />
  );
};

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  spinner: { padding: spacing.md },
});

export default PagedList;
