import { Button, Card, FileButton, Group, Input, Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { call, describeFailure } from '@/console/api';
import { uploadForm } from '@/console/components/form/upload';
import { MAX_AUDIO_BYTES, uploadAudio } from '@/core/api/editorialStaff';
import { MEGABYTE } from '@/core/bytes';

export const AUDIO_SUFFIXES = '.mp3,.m4a,.wav';

export function AudioField() {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name: 'audioKey' });
  const { field: link } = useController({ name: 'audioUrl' });
  const forgetFile = useRef<() => void>(null);
  const upload = useMutation({
    mutationFn: (file: File) => call(uploadAudio, { form: uploadForm(file, uploadAudio) }),
    onSuccess({ audioKey, audioUrl }) {
      field.onChange(audioKey);
      link.onChange(audioUrl);
    },
    // So that the same file can be chosen again once it is mended.
    onSettled: () => forgetFile.current?.(),
  });
  const problem = upload.error ? describeFailure(upload.error) : fieldState.error?.message;

  return (
    <Card p="sm" style={{ gap: 8 }}>
      {link.value && (
        <audio
          controls
          src={link.value}
          aria-label={t('editorial.audio.listen')}
          style={{ width: '100%', height: 40 }}
        />
      )}
      <Group gap="sm" wrap="nowrap">
        <FileButton
          accept={AUDIO_SUFFIXES}
          resetRef={forgetFile}
          onChange={(file) => file && upload.mutate(file)}
        >
          {(button) => (
            <Button
              {...button}
              variant="light"
              size="xs"
              miw="max-content"
              loading={upload.isPending}
            >
              {t(link.value ? 'editorial.audio.replace' : 'editorial.audio.choose')}
            </Button>
          )}
        </FileButton>
        <Text size="xs" c="dimmed">
          {t('editorial.audio.limits', { megabytes: MAX_AUDIO_BYTES / MEGABYTE })}
        </Text>
      </Group>
      {problem && <Input.Error role="alert">{problem}</Input.Error>}
    </Card>
  );
}
