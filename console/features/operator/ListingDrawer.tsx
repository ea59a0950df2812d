import { MultiSelect, NumberInput, SimpleGrid, Stack, TagsInput } from '@mantine/core';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { call, useRead } from '@/console/api';
import { EditDrawer } from '@/console/components/form/EditDrawer';
import {
  ChoiceField,
  NumberField,
  ProseField,
  SwitchField,
  TextField,
} from '@/console/components/form/fields';
import { field } from '@/console/features/operator/formats';
import { BlackoutField, WeeklyField } from '@/console/features/operator/scheduleFields';
import {
  listingForm,
  listStopChoices,
  saveListing,
  type Listing,
  type Operator,
} from '@/core/api/marketplaceStaff';
import { CURRENCIES, MINOR_PER_MAJOR, usualCurrency } from '@/core/marketplace/money';

const MAX_CHOICES_SHOWN = 200;

const BLANK = {
  title: '',
  description: '',
  priceMinor: null,
  capacity: 10,
  durationMin: 240,
  stopIds: [],
  meetingPoint: '',
  included: [],
  cutoffHours: 12,
  weekly: [],
  blackoutDates: [],
  published: true,
};

type ListingDrawerProps = {
  id: string;
  listing?: Listing;
  business: Operator;
  onClose: () => void;
};

export function ListingDrawer({ id, listing, business, onClose }: ListingDrawerProps) {
  const { t } = useTranslation();
  return (
    <EditDrawer
      title={listing?.title ?? t('operator.listings.add')}
      size={1040}
      schema={listingForm}
      initial={listing ?? { ...BLANK, currency: usualCurrency(business.country) }}
      footer={<SwitchField {...field('published')} />}
      onSave={(body) => call(saveListing, { params: { id }, body })}
      onClose={onClose}
    >
      <SimpleGrid cols={{ base: 1, md: 2 }} spacing="xl">
        <Stack gap="sm">
          <TextField {...field('title')} />
          <ProseField {...field('description')} />
          <StopsField regionId={business.regionId} />
          <TextField {...field('meetingPoint')} />
          <IncludedField />
        </Stack>
        <Stack gap="sm">
          <SimpleGrid cols={2} spacing="sm">
            <PriceField />
            <ChoiceField {...field('currency')} data={CURRENCIES} />
            <NumberField {...field('capacity')} />
            <NumberField {...field('durationMin')} />
            <NumberField {...field('cutoffHours')} />
          </SimpleGrid>
          <WeeklyField />
          <BlackoutField />
        </Stack>
      </SimpleGrid>
    </EditDrawer>
  );
}

/** Typed in dollars or rand, and kept in cents. */
function PriceField() {
  const { name, label } = field('priceMinor');
  const { field: price, fieldState } = useController({ name });
  const [initial] = useState(price.value === null ? '' : price.value / MINOR_PER_MAJOR);
  return (
    <NumberInput
      label={label}
      hideControls
      decimalScale={2}
      allowNegative={false}
      defaultValue={initial}
      error={fieldState.error?.message}
      onChange={(major) => price.onChange(Math.round(Number(major) * MINOR_PER_MAJOR))}
    />
  );
}

function StopsField({ regionId }: { regionId: string }) {
  const { name, label } = field('stopIds');
  const { t } = useTranslation();
  const { field: stops, fieldState } = useController({ name });
  const wineries = useRead(listStopChoices).data?.items ?? [];
  return (
    <MultiSelect
      label={label}
      searchable
      hidePickedOptions
      limit={MAX_CHOICES_SHOWN}
      description={t('operator.listings.stopsHint')}
      nothingFoundMessage={t('operator.listings.noSuchWinery')}
      data={wineries.map(({ id, name, ...region }) => ({
        value: id,
        label: region.regionId === regionId ? name : `${name} (${region.regionName})`,
      }))}
      value={stops.value}
      onChange={stops.onChange}
      error={fieldState.error?.message}
    />
  );
}

function IncludedField() {
  const { t } = useTranslation();
  const { name, label } = field('included');
  const { field: included, fieldState } = useController({ name });
  // A problem with one item arrives in a list, at that item's place.
  const problem = [fieldState.error].flat().find(Boolean);
  return (
    <TagsInput
      label={label}
      description={t('operator.listings.includedHint')}
      splitChars={[]}
      value={included.value}
      onChange={included.onChange}
      error={problem?.message}
    />
  );
}
