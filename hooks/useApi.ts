import { keepPreviousData, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import type { Answer, Endpoint, Input, InputArgs, RequestParts } from '@/core/api/endpoint';
import { call } from '@/services/api';
import { refreshReads } from '@/services/queries';
import { fetchOrRecall } from '@/services/savedAnswers';
import { showFailure } from '@/services/toast';

type ReadOptions = {
  enabled?: boolean;
  /** Not fetched again after writes and live events. */
  stable?: boolean;
  /** Shows the previous input's answer while the next one loads, as a search wants. */
  keepPrevious?: boolean;
  pollMs?: number;
};

type ListEndpoint = Endpoint & { answer: { _output: { items: unknown[]; nextCursor?: string } } };
type Page<E extends ListEndpoint> = E['answer']['_output'];

function readKey({ method, path }: Endpoint, input: object = {}): unknown[] {
  return [method, path, input];
}

/** Server data for a screen. With no signal it gives the answer last seen. */
export function useRead<E extends Endpoint>(
  endpoint: E,
  ...[input, options]: InputArgs<E, [options?: ReadOptions]>
) {
  return useQuery<Answer<E>>({
    queryKey: readKey(endpoint, input),
    queryFn: () => read(endpoint, input),
    ...queryOptions(options),
  });
}

/** A paged list as one array, in `data`. Call `loadMore` at its end. */
export function usePages<E extends ListEndpoint>(
  endpoint: E,
  ...[input, options]: InputArgs<E, [options?: ReadOptions]>
) {
  const parts: RequestParts = input ?? {};
  const { data, error, refetch, hasNextPage, isFetching, fetchNextPage } = useInfiniteQuery({
    queryKey: [...readKey(endpoint, input), 'pages'],
    queryFn: ({ pageParam }) =>
      read<Page<E>>(endpoint, { ...parts, query: { ...parts.query, cursor: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: joinPages<Page<E>['items'][number]>,
    ...queryOptions(options),
  });
  const loadMore = () => void (hasNextPage && !isFetching && fetchNextPage());
  return { data, error, refetch, hasMore: hasNextPage, loadMore };
}

/** A write that refreshes the screens afterwards. A failure shows as a toast unless `quiet`. */
export function useWrite<E extends Endpoint>(endpoint: E, { quiet = false } = {}) {
  return useMutation<Answer<E>, Error, Input<E>>({
    mutationFn: (input) => call<Endpoint>(endpoint, input) as Promise<Answer<E>>,
    onError: quiet ? undefined : showFailure,
    onSettled: () => void refreshReads(),
  });
}

function read<Value>(endpoint: Endpoint, input: RequestParts = {}): Promise<Value> {
  const fetchValue = () => call(endpoint, input) as Promise<Value>;
  // Searches would crowd everything else out of the saved answers.
  return input.query?.q
    ? fetchValue()
    : fetchOrRecall(JSON.stringify(readKey(endpoint, input)), fetchValue);
}

function joinPages<Item>({ pages }: { pages: { items: Item[] }[] }): Item[] {
  return pages.flatMap((page) => page.items);
}

function queryOptions({ enabled, stable, keepPrevious, pollMs }: ReadOptions = {}) {
  return {
    enabled,
    meta: { stable },
    refetchInterval: pollMs,
    ...(stable && { staleTime: 10 * 60_000 }),
    ...(keepPrevious && { placeholderData: keepPreviousData }),
  };
}
