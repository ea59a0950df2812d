import {
  Accordion,
  Anchor,
  Badge,
  Card,
  Grid,
  Group,
  ScrollArea,
  Stack,
  Text,
  Title,
} from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { useRead } from '@/console/api';
import { Loaded } from '@/console/components/Loaded';
import { ConsoleMap } from '@/console/components/map/ConsoleMap';
import { listRoadReach, type RegionReach } from '@/core/api/roadsStaff';
import { atLeast, boxAround } from '@/core/maps/box';
import { MAX_ROAD_GAP_M } from '@/core/tours/rules';

const MAP_HEIGHT = 340;
const WITHOUT_ROADS = 'without roads';

export function Unreached() {
  const { t } = useTranslation();
  const reach = useRead(listRoadReach);
  const [opened, setOpened] = useState<string | null>(null);

  return (
    <Card>
      <Title order={2} size="h4">
        {t('roads.reach.title')}
      </Title>
      <Text c="dimmed" mb="sm">
        {t('roads.reach.help', { km: MAX_ROAD_GAP_M / 1000 })}
      </Text>
      <Loaded read={reach}>
        {({ items }) => {
          const regions = items.filter(({ unreached }) => unreached.length > 0);
          const withGaps = regions.filter(({ roads }) => roads !== 'none');
          const bare = regions.filter(({ roads }) => roads === 'none');
          return (
            <Accordion value={opened} onChange={setOpened}>
              {withGaps.length === 0 && <Text mb="sm">{t('roads.reach.allReached')}</Text>}
              {withGaps.map((region) => (
                <Accordion.Item key={region.id} value={region.id}>
                  <Accordion.Control>
                    <Group component="span">
                      {region.name}
                      <Badge component="span" color="caution" tt="none">
                        {t('roads.reach.count', {
                          unreached: region.unreached.length,
                          total: region.wineryCount,
                        })}
                      </Badge>
                    </Group>
                  </Accordion.Control>
                  <Accordion.Panel>
                    {opened === region.id && <RegionGaps region={region} />}
                  </Accordion.Panel>
                </Accordion.Item>
              ))}
              {bare.length > 0 && (
                <Accordion.Item value={WITHOUT_ROADS}>
                  <Accordion.Control>
                    {t('roads.reach.noRoads', { count: bare.length })}
                  </Accordion.Control>
                  <Accordion.Panel>
                    {bare.map(({ name, wineryCount }) => `${name} (${wineryCount})`).join(', ')}
                  </Accordion.Panel>
                </Accordion.Item>
              )}
            </Accordion>
          );
        }}
      </Loaded>
    </Card>
  );
}

function RegionGaps({ region: { name, unreached } }: { region: RegionReach }) {
  const { t } = useTranslation();
  return (
    <Grid>
      <Grid.Col span={{ base: 12, md: 4 }}>
        <ScrollArea.Autosize mah={MAP_HEIGHT}>
          <Stack gap="xs">
            {unreached.map((winery) => (
              <Anchor
                key={winery.id}
                component={Link}
                to={`/wineries?edit=${encodeURIComponent(winery.id)}`}
              >
                {winery.name}
              </Anchor>
            ))}
          </Stack>
        </ScrollArea.Autosize>
      </Grid.Col>
      <Grid.Col span={{ base: 12, md: 8 }}>
        <ConsoleMap
          label={t('roads.reach.map', { region: name })}
          height={MAP_HEIGHT}
          focus={atLeast(boxAround(unreached), 4 * MAX_ROAD_GAP_M)}
          dots={unreached}
          circles={unreached.map((winery) => ({ ...winery, radiusM: MAX_ROAD_GAP_M }))}
        />
      </Grid.Col>
    </Grid>
  );
}
