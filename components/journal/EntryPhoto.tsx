import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { colors, radius } from '@/constants/theme';
import { urlFor } from '@/core/api/endpoint';
import { getPhoto } from '@/core/api/journal';
import type { LocalEntry } from '@/core/journal/unsent';
import { serverUrl } from '@/services/api';
import { fileUri } from '@/services/files';
import { useSession } from '@/stores/session';

type EntryPhotoProps = {
  entry: Pick<LocalEntry, 'userId' | 'wineName' | 'photoKey' | 'photoFile'>;
  side: number;
  /** A photo that was just picked, shown in place of the entry's. */
  pickedUri?: string;
};

/** The square photo, over a glass that shows when there is none or it cannot be loaded. */
export function EntryPhoto({ entry, side, pickedUri }: EntryPhotoProps) {
  const { t } = useTranslation();
  const { userId, wineName, photoKey, photoFile = '' } = entry;
  const token = useSession((session) => session.token);
  const isOwn = useSession(({ user }) => user?.id === userId);
  const { data: keptUri } = useQuery({
    queryKey: ['file', photoFile],
    queryFn: async () => (await fileUri(photoFile)) ?? null,
    enabled: photoFile !== '',
  });
  const uri = pickedUri ?? keptUri;
  // In a browser, each new source object is fetched anew.
  const source = useMemo(() => {
    if (uri) return { uri };
    const headers = { Authorization: `Bearer ${token}` };
    return photoKey && { uri: serverUrl(urlFor(getPhoto, { params: { photoKey } })), headers };
  }, [uri, photoKey, token]);

  return (
    <View style={[styles.frame, { width: side, height: side }]}>
      <Icon name="wine" size={Math.min(side * 0.45, 56)} color="wine" />
      {source ? (
        <Image
          source={source}
          accessibilityLabel={t('journal.photoOf', { wineName })}
          // A friend can stop sharing, so theirs is never written to disk.
          cachePolicy={isOwn ? 'memory-disk' : 'memory'}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderRadius: radius.md,
    overflow: 'hidden',
    backgroundColor: colors.wineWash,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
