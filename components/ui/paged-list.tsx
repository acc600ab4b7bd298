import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Pages } from '@/hooks/use-read';
import { Button } from './button';
import { EmptyState, type EmptyStateProps } from './empty-state';
import { ListCell } from './list-cell';
import { Loaded } from './loaded';
import { PullToRefresh } from './refresh';

interface Props<Item> {
  pages: Pages<Item>;
  renderItem: (item: Item, index: number) => ReactElement;
  empty: EmptyStateProps;
  header?: ReactElement | null;
  /** A new one starts the list from its top. Unlike a new `key`, it reuses the rows. */
  subject?: string;
}

const keyOf = ({ id }: { id: string | number }): string => String(id);

/** For a short list inside a scrolling screen, where a list can't scroll by itself. */
export function ShowMore({ pages }: { pages: Pages<unknown> }): ReactNode {
  const { t } = useTranslation();
  return (
    pages.hasNextPage && (
      <Button
        kind="quiet"
        label={t('common.show_more')}
        isBusy={pages.isFetchingNextPage}
        onPress={() => void pages.fetchNextPage()}
      />
    )
  );
}

/** A list route's items, with its loading, empty and error states, fetching more as it scrolls. */
export function PagedList<Item extends { id: string | number }>({
  pages,
  renderItem,
  empty,
  header,
  subject,
}: Props<Item>): ReactElement {
  const list = useRef<FlashListRef<Item>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [subject]);
  // Declared here, where the compiler keeps it, since a new one draws every row again.
  const renderCell: ListRenderItem<Item> = ({ item, index }) => renderItem(item, index);
  function handleEndReached(): void {
    if (pages.hasNextPage && !pages.isFetching && !pages.isError) void pages.fetchNextPage();
  }
  return (
    <Loaded query={pages} isInset>
      {(items) => (
        <FlashList
          ref={list}
          data={items}
          CellRendererComponent={ListCell}
          keyExtractor={keyOf}
          renderItem={renderCell}
          onEndReached={handleEndReached}
          onEndReachedThreshold={2}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          refreshControl={<PullToRefresh />}
          ListHeaderComponent={header}
          ListEmptyComponent={<EmptyState {...empty} />}
          ListFooterComponent={<ShowMore pages={pages} />}
        />
      )}
    </Loaded>
  );
}
