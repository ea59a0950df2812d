import type { FlatListProps } from 'react-native';

import { EmptyState, type EmptyStateProps } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { Loaded, type Read } from '@/components/ui/Loaded';

type LoadedListProps<Item> = FlatListProps<Item> & {
  read: Read<unknown> & { loadMore?: () => void };
  empty: EmptyStateProps;
  skeletonHeight?: number;
};

/** A `List` of server data, with its skeleton, retry, empty state and paging. */
export function LoadedList<Item>({ read, empty, skeletonHeight, ...list }: LoadedListProps<Item>) {
  return (
    <Loaded inset read={read} height={skeletonHeight}>
      {() => (
        <List
          onEndReached={read.loadMore}
          ListEmptyComponent={<EmptyState {...empty} />}
          {...list}
        />
      )}
    </Loaded>
  );
}
