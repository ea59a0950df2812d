import { Button, Group, Modal, Text } from '@mantine/core';

type ConfirmProps = {
  title: string;
  message: string;
  yes: string;
  no: string;
  onAnswer: (isYes: boolean) => void;
};

export function Confirm({ title, message, yes, no, onAnswer }: ConfirmProps) {
  return (
    <Modal
      opened
      centered
      zIndex={300}
      title={<b>{title}</b>}
      withCloseButton={false}
      onClose={() => onAnswer(false)}
    >
      <Text>{message}</Text>
      <Group justify="end" mt="lg">
        <Button variant="default" data-autofocus onClick={() => onAnswer(false)}>
          {no}
        </Button>
        <Button onClick={() => onAnswer(true)}>{yes}</Button>
      </Group>
    </Modal>
  );
}
