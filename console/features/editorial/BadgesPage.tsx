import { Badge, Button, Card, Stack, Table } from '@mantine/core';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as newUuid } from 'uuid';

import { call, useRead } from '@/console/api';
import { EditDrawer } from '@/console/components/form/EditDrawer';
import {
  ChoiceField,
  choicesOf,
  NumberField,
  SwitchField,
  TextField,
} from '@/console/components/form/fields';
import { Loaded } from '@/console/components/Loaded';
import { Page } from '@/console/components/Page';
import { field, fieldLabel } from '@/console/features/editorial/parts/formats';
import { NameButton } from '@/console/features/editorial/parts/RecordTable';
import { RegionField } from '@/console/features/editorial/parts/regionChoices';
import { badgeForm, listStaffBadges, saveBadge, type StaffBadge } from '@/core/api/badgesStaff';
import { listRegionChoices } from '@/core/api/editorialStaff';
import { BADGE_RULES, BADGE_TIERS, REGIONAL_BADGE_RULES } from '@/core/badges/terms';

const BLANK = {
  name: '',
  ruleType: 'visitCount',
  threshold: 5,
  regionId: null,
  tier: 'bronze',
  retired: false,
} as const;
const TIER_COLORS = { bronze: 'caution', silver: 'neutral', gold: 'gold' };

export default function BadgesPage() {
  const { t } = useTranslation();
  const badges = useRead(listStaffBadges);
  const regions = useRead(listRegionChoices).data?.items;
  const [editing, setEditing] = useState<StaffBadge>();
  const titles = (['name', 'ruleType', 'threshold', 'region', 'tier'] as const).map(fieldLabel);

  return (
    <Page
      title={t('editorial.badges.title')}
      intro={t('editorial.badges.intro')}
      actions={
        <Button onClick={() => setEditing({ ...BLANK, id: newUuid() })}>
          {t('editorial.badges.add')}
        </Button>
      }
    >
      <Loaded read={badges}>
        {({ items }) => (
          <Card p={0}>
            <Table.ScrollContainer minWidth={720} type="native">
              <Table
                highlightOnHover
                horizontalSpacing="md"
                data={{
                  head: [...titles, t('editorial.badges.holders')],
                  body: items.map((badge) => [
                    <span key="name">
                      <NameButton name={badge.name} onClick={() => setEditing(badge)} />
                      {badge.retired && (
                        <Badge color="neutral" size="sm" ml="xs">
                          {fieldLabel('retired')}
                        </Badge>
                      )}
                    </span>,
                    t(`editorial.badges.rules.${badge.ruleType}`),
                    badge.threshold,
                    regions?.find(({ id }) => id === badge.regionId)?.name ??
                      t('editorial.hints.anyRegion'),
                    <Badge key="tier" color={TIER_COLORS[badge.tier]}>
                      {t(`editorial.badges.tiers.${badge.tier}`)}
                    </Badge>,
                    badge.holders,
                  ]),
                }}
              />
            </Table.ScrollContainer>
          </Card>
        )}
      </Loaded>
      {editing && (
        <EditDrawer
          title={editing.name || t('editorial.badges.add')}
          size={460}
          schema={badgeForm}
          initial={editing}
          onSave={(body) => call(saveBadge, { params: { id: editing.id }, body })}
          onClose={() => setEditing(undefined)}
        >
          <BadgeFields />
        </EditDrawer>
      )}
    </Page>
  );
}

function BadgeFields() {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const isRegional = REGIONAL_BADGE_RULES.includes(useWatch({ name: 'ruleType' }));
  return (
    <Stack gap="sm">
      <TextField {...field('name')} />
      <ChoiceField
        {...field('ruleType')}
        data={choicesOf(BADGE_RULES, (rule) => t(`editorial.badges.rules.${rule}`))}
        onPick={() => setValue('regionId', null)}
      />
      <NumberField {...field('threshold')} />
      <RegionField clearable disabled={!isRegional} placeholder={t('editorial.hints.anyRegion')} />
      <ChoiceField
        {...field('tier')}
        data={choicesOf(BADGE_TIERS, (tier) => t(`editorial.badges.tiers.${tier}`))}
      />
      <SwitchField {...field('retired')} description={t('editorial.hints.retired')} />
    </Stack>
  );
}
