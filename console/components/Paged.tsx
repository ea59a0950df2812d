import { Button } from '@mantine/core';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { call } from '@/console/api';
import { Loaded } from '@/console/components/Loaded';
import type { Endpoint, RequestParts } from '@/core/api/endpoint';

type ListPage<Item> = { items: Item[]; nextCursor?: string };

type PagedProps<Item> = {
  endpoint: Endpoint & { answer: { _output: ListPage<Item> } };
  query?: RequestParts['query'];
  empty: ReactNode;
  children: (items: Item[]) => ReactNode;
};

/** A list that the server pages, with a button for the next page. */
export function Paged<Item>({ endpoint, query, empty, children }: PagedProps<Item>) {
  const { t } = useTranslation();
  const read = useInfiniteQuery({
    queryKey: [endpoint.method, endpoint.path, query, 'pages'],
    queryFn: ({ pageParam: cursor }) =>
      call<Endpoint>(endpoint, { query: { ...query, cursor } }) as Promise<unknown> as Promise<
        ListPage<Item>
      >,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
  return (
    <>
      <Loaded read={read}>{(items) => (items.length > 0 ? children(items) : empty)}</Loaded>
      {read.hasNextPage && (
        <Button
          variant="subtle"
          loading={read.isFetchingNextPage}
          onClick={() => read.fetchNextPage()}
        >
          {t('shell.showMore')}
        </Button>
      )}
    </>
  );
}
