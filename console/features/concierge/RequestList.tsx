import { Card, ScrollArea, Stack, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';

import { Empty } from '@/console/components/Page';
import { Paged } from '@/console/components/Paged';
import { describeVisit, RequestTags } from '@/console/features/concierge/RequestTags';
import { listQueue, listSettled } from '@/core/api/conciergeStaff';

const ENDPOINTS = { queue: listQueue, settled: listSettled };

export type ListName = keyof typeof ENDPOINTS;

type RequestListProps = { list: ListName; chosenId: string | null; onChoose: (id: string) => void };

export function RequestList({ list, chosenId, onChoose }: RequestListProps) {
  const { t } = useTranslation();
  return (
    <ScrollArea.Autosize
      mah="calc(100dvh - 150px)"
      role="region"
      aria-label={t(`concierge.lists.${list}`)}
    >
      <Stack gap="xs">
        <Paged endpoint={ENDPOINTS[list]} empty={<Empty title={t(`concierge.empty.${list}`)} />}>
          {(requests) =>
            requests.map((request) => (
              <Card
                key={request.id}
                component="button"
                ta="start"
                padding="sm"
                aria-current={request.id === chosenId}
                bd={`2px solid ${request.id === chosenId ? 'var(--mantine-primary-color-filled)' : 'transparent'}`}
                style={{ cursor: 'pointer' }}
                onClick={() => onChoose(request.id)}
              >
                <Text fw={600}>{request.winery.name}</Text>
                <Text size="sm">{describeVisit(request)}</Text>
                <Text size="sm" c="dimmed" mb={6}>
                  {[request.travellerName, request.agentName].filter(Boolean).join(' → ')}
                </Text>
                <RequestTags request={request} />
              </Card>
            ))
          }
        </Paged>
      </Stack>
    </ScrollArea.Autosize>
  );
}
