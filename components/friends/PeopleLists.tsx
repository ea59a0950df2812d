import { useTranslation } from 'react-i18next';

import { PersonCard } from '@/components/friends/PersonCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { Loaded } from '@/components/ui/Loaded';
import { Section } from '@/components/ui/Section';
import { listFriends, searchPeople } from '@/core/api/friends';
import { useRead } from '@/hooks/useApi';
import { useUser } from '@/hooks/useUser';

const GROUPS = ['incoming', 'friend', 'outgoing', 'blocked'] as const;

export function KnownPeople() {
  const { t } = useTranslation();
  const { username } = useUser();
  return (
    <Loaded inset read={useRead(listFriends)}>
      {({ items }) => (
        <List
          data={GROUPS.flatMap((group) =>
            items
              .filter(({ relation }) => relation === group)
              .map((person, place) => ({ ...person, opens: place === 0 && group })),
          )}
          renderItem={({ item }) =>
            item.opens ? (
              <Section title={t(`friends.groups.${item.opens}`)}>
                <PersonCard person={item} />
              </Section>
            ) : (
              <PersonCard person={item} />
            )
          }
          ListEmptyComponent={
            <EmptyState
              icon="people"
              title={t('friends.empty.title')}
              message={t('friends.empty.message', { username })}
            />
          }
        />
      )}
    </Loaded>
  );
}

export function FoundPeople({ search }: { search: string }) {
  const { t } = useTranslation();
  return (
    <Loaded inset read={useRead(searchPeople, { query: { q: search } }, { keepPrevious: true })}>
      {({ items }) => (
        <List
          data={items}
          renderItem={({ item }) => <PersonCard tagged person={item} />}
          ListEmptyComponent={
            <EmptyState
              icon="search"
              title={t('common.noMatches')}
              message={t('friends.nobody', { search })}
            />
          }
        />
      )}
    </Loaded>
  );
}
