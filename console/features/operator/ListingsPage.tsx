import {
  Badge,
  Box,
  Button,
  Card,
  FileButton,
  Group,
  Image,
  SimpleGrid,
  Text,
  Title,
} from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as newUuid } from 'uuid';

import { call, queryClient, showFailure, useRead } from '@/console/api';
import { uploadForm } from '@/console/components/form/upload';
import { Loaded } from '@/console/components/Loaded';
import { Empty, Page } from '@/console/components/Page';
import { ListingDrawer } from '@/console/features/operator/ListingDrawer';
import { WithBusiness } from '@/console/features/operator/WithBusiness';
import {
  listOwnListings,
  uploadListingPhoto,
  type Listing,
  type Operator,
} from '@/core/api/marketplaceStaff';
import { formatMoney } from '@/core/marketplace/money';

export default function ListingsPage() {
  return <WithBusiness>{(business) => <Listings business={business} />}</WithBusiness>;
}

function Listings({ business }: { business: Operator }) {
  const { t } = useTranslation();
  const [editing, setEditing] = useState<{ id: string; listing?: Listing }>();
  return (
    <Page
      title={t('operator.listings.title')}
      intro={t('operator.listings.intro')}
      actions={
        <Button onClick={() => setEditing({ id: newUuid() })}>{t('operator.listings.add')}</Button>
      }
    >
      <Loaded read={useRead(listOwnListings)}>
        {({ items }) =>
          items.length === 0 ? (
            <Empty
              title={t('operator.listings.empty')}
              message={t('operator.listings.emptyHint')}
            />
          ) : (
            <SimpleGrid cols={{ base: 1, md: 2 }}>
              {items.map((listing) => (
                <ListingCard
                  key={listing.id}
                  listing={listing}
                  onEdit={() => setEditing({ id: listing.id, listing })}
                />
              ))}
            </SimpleGrid>
          )
        }
      </Loaded>
      {editing && (
        <ListingDrawer {...editing} business={business} onClose={() => setEditing(undefined)} />
      )}
    </Page>
  );
}

function ListingCard({ listing, onEdit }: { listing: Listing; onEdit: () => void }) {
  const { t } = useTranslation();
  const {
    id,
    title,
    photoUrl,
    priceMinor,
    currency,
    durationMin: minutes,
    capacity: seats,
    weekly,
  } = listing;
  const photo = useMutation({
    mutationFn: (file: File) =>
      call(uploadListingPhoto, { params: { id }, form: uploadForm(file, uploadListingPhoto) }),
    onSuccess: () => queryClient.invalidateQueries(),
    onError: showFailure,
  });
  return (
    <Card component="article" padding="lg">
      {photoUrl && (
        <Card.Section mb="md">
          <Image src={photoUrl} alt="" h={160} />
        </Card.Section>
      )}
      <Box flex={1}>
        <Group gap="sm">
          <Title order={2} size="h4">
            {title}
          </Title>
          <Badge color={listing.published ? 'brand' : 'neutral'}>
            {t(listing.published ? 'operator.fields.published' : 'operator.listings.offSale')}
          </Badge>
        </Group>
        <Text size="sm" c="dimmed">
          {t('operator.listings.facts', {
            price: formatMoney(priceMinor, currency),
            minutes,
            seats,
            weekly: weekly.length,
          })}
        </Text>
        <Text size="sm" mt="xs" lineClamp={2}>
          {listing.description}
        </Text>
      </Box>
      <Group mt="md" gap="xs">
        <Button size="xs" variant="light" onClick={onEdit}>
          {t('operator.listings.edit')}
        </Button>
        <FileButton
          accept="image/jpeg,image/png,image/webp"
          onChange={(file) => file && photo.mutate(file)}
        >
          {(button) => (
            <Button {...button} size="xs" variant="subtle" loading={photo.isPending}>
              {t(`operator.listings.${photoUrl ? 'replacePhoto' : 'addPhoto'}`)}
            </Button>
          )}
        </FileButton>
      </Group>
    </Card>
  );
}
