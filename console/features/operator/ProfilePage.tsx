import { Badge, Button, Card, Group, Text, Title } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useTranslation } from 'react-i18next';

import { Page } from '@/console/components/Page';
import { ProfileDrawer } from '@/console/features/operator/ProfileDrawer';
import { WithBusiness } from '@/console/features/operator/WithBusiness';

export default function ProfilePage() {
  const { t } = useTranslation();
  const [isEditing, edit] = useDisclosure();
  return (
    <WithBusiness>
      {(business) => (
        <Page
          title={t('operator.profile.title')}
          intro={t('operator.profile.intro')}
          actions={<Button onClick={edit.open}>{t('operator.profile.edit')}</Button>}
        >
          <Card padding="lg" maw={640}>
            <Group gap="sm">
              <Title order={2} size="h3">
                {business.name}
              </Title>
              {business.vetted && <Badge>{t('operator.profile.vetted')}</Badge>}
            </Group>
            <Text c="dimmed">
              {business.regionName} · {business.phone}
            </Text>
            <Text mt="sm" style={{ whiteSpace: 'pre-wrap' }}>
              {business.about}
            </Text>
          </Card>
          {isEditing && <ProfileDrawer business={business} onClose={edit.close} />}
        </Page>
      )}
    </WithBusiness>
  );
}
