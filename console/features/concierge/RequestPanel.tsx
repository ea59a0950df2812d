import { Anchor, Divider, Group, Stack, Table, Title } from '@mantine/core';
import { useTranslation } from 'react-i18next';

import { useRead } from '@/console/api';
import { Loaded } from '@/console/components/Loaded';
import { Decision } from '@/console/features/concierge/Decision';
import { describeVisit, RequestTags } from '@/console/features/concierge/RequestTags';
import { Thread } from '@/console/features/concierge/Thread';
import { getRequestDetail, type RequestDetail } from '@/core/api/conciergeStaff';
import { isOpenRequest } from '@/core/concierge/rules';

export function RequestPanel({ id }: { id: string }) {
  return (
    <Loaded read={useRead(getRequestDetail, { params: { id } })}>
      {(request) => (
        <Stack>
          <Group justify="space-between">
            <Title
              order={2}
              size="h3"
            >{`${request.winery.name}, ${request.winery.regionName}`}</Title>
            <RequestTags request={request} />
          </Group>
          <Facts request={request} />
          {isOpenRequest(request) && <Decision request={request} />}
          <Divider />
          <Thread request={request} />
        </Stack>
      )}
    </Loaded>
  );
}

function Facts({ request }: { request: RequestDetail }) {
  const { t } = useTranslation();
  const { winery } = request;
  const facts = [
    ['visit', describeVisit(request)],
    ['traveller', `${request.travellerName} · ${request.travellerContact}`],
    ['notes', request.notes],
    ['hours', winery.hours],
    ['address', winery.address],
    [
      'website',
      winery.website && (
        <Anchor key="link" inherit href={winery.website} target="_blank" rel="noreferrer">
          {winery.website}
        </Anchor>
      ),
    ],
    ['agent', request.agentName],
    ['confirmedTime', request.confirmedTime],
    ['declineReason', request.declineReason],
  ] as const;
  return (
    <Table layout="fixed" verticalSpacing={6}>
      <Table.Tbody>
        {facts
          .filter(([, value]) => value)
          .map(([name, value]) => (
            <Table.Tr key={name}>
              <Table.Th scope="row" w="30%">
                {t(`concierge.facts.${name}`)}
              </Table.Th>
              <Table.Td style={{ whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}>
                {value}
              </Table.Td>
            </Table.Tr>
          ))}
      </Table.Tbody>
    </Table>
  );
}
