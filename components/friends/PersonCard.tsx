import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/friends/Avatar';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Tag } from '@/components/ui/Chip';
import { Column, Inline } from '@/components/ui/Layout';
import { Row, RowGroup } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { befriend, blockPerson, unblockPerson, unfriend, type Person } from '@/core/api/friends';
import { useWrite } from '@/hooks/useApi';

type PersonCardProps = { person: Person; /** For a list with no headings. */ tagged?: boolean };

export function PersonCard({ person, tagged }: PersonCardProps) {
  const { t } = useTranslation();
  const { id, displayName, username, relation } = person;
  const [isChoosing, setIsChoosing] = useState(false);
  const [add, remove] = [useWrite(befriend), useWrite(unfriend)];
  const [block, unblock] = [useWrite(blockPerson), useWrite(unblockPerson)];

  const send = (write: typeof add | typeof remove | typeof block | typeof unblock) => () => {
    setIsChoosing(false);
    write.mutate({ params: { id } });
  };
  const isSettled = relation !== 'none' && relation !== 'incoming';

  return (
    <Card>
      <Inline gap="md">
        <Avatar name={displayName} />
        <Column grow gap="xxs" align="flex-start">
          <Text variant="name">{displayName}</Text>
          <Text variant="caption">{t('friends.handle', { username })}</Text>
          {tagged && isSettled && <Tag label={t(`friends.relations.${relation}`)} tone="neutral" />}
        </Column>
        <IconButton
          icon="more"
          label={t('friends.options', { name: displayName })}
          onPress={() => setIsChoosing(true)}
        />
      </Inline>
      {relation === 'none' && (
        <Button
          compact
          kind="secondary"
          icon="add"
          label={t('friends.add')}
          busy={add.isPending}
          onPress={send(add)}
        />
      )}
      {relation === 'incoming' && (
        <Inline>
          <Button
            compact
            grow
            label={t('friends.accept')}
            busy={add.isPending}
            onPress={send(add)}
          />
          <Button
            compact
            grow
            kind="secondary"
            label={t('friends.decline')}
            busy={remove.isPending}
            onPress={send(remove)}
          />
        </Inline>
      )}
      <Sheet visible={isChoosing} title={displayName} onClose={() => setIsChoosing(false)}>
        <RowGroup>
          {relation === 'outgoing' && (
            <Row icon="close" title={t('friends.withdraw')} onPress={send(remove)} />
          )}
          {relation === 'friend' && (
            <Row
              icon="remove"
              title={t('friends.remove')}
              detail={t('friends.removeDetail')}
              onPress={send(remove)}
            />
          )}
          {relation === 'blocked' ? (
            <Row icon="check" title={t('friends.unblock')} onPress={send(unblock)} />
          ) : (
            <Row
              icon="hidden"
              tone="danger"
              title={t('friends.block')}
              detail={t('friends.blockDetail')}
              onPress={send(block)}
            />
          )}
        </RowGroup>
      </Sheet>
    </Card>
  );
}
