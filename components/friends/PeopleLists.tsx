import { useTranslation } from 'react-i18next';

import { PersonCard } from '@/components/friends/PersonCard';
import { LoadedList } from '@/components/ui/LoadedList';
import { Section } from '@/components/ui/Section';
import { listFriends, searchPeople } from '@/core/api/friends';
import { useRead } from '@/hooks/useApi';
import { useUser } from '@/hooks/useUser';

const GROUPS = ['incoming', 'friend', 'outgoing', 'blocked'] as const;

export function KnownPeople() {
  const { t } = useTranslation();
  const { username } = useUser();
  const read = useRead(listFriends);
  const people = GROUPS.flatMap((group) =>
    (read.data?.items ?? [])
      .filter(({ relation }) => relation === group)
      .map((person, place) => ({ ...person, opens: place === 0 && group })),
  );
  return (
    <LoadedList
      read={read}
      data={people}
      renderItem={({ item }) =>
        item.opens ? (
          <Section title={t(`friends.groups.${item.opens}`)}>
            <PersonCard person={item} />
          </Section>
        ) : (
          <PersonCard person={item} />
        )
      }
      empty={{
        icon: 'people',
        title: t('friends.empty.title'),
        message: t('friends.empty.message', { username }),
      }}
    />
  );
}

export function FoundPeople({ search }: { search: string }) {
  const { t } = useTranslation();
  const read = useRead(searchPeople, { query: { q: search } }, { keepPrevious: true });
  return (
    <LoadedList
      read={read}
      data={read.data?.items}
      renderItem={({ item }) => <PersonCard tagged person={item} />}
      empty={{
        icon: 'search',
        title: t('common.noMatches'),
        message: t('friends.nobody', { search }),
      }}
    />
  );
}
