import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GuidedToursHome } from '@/components/marketplace/GuidedToursHome';
import { AudioToursHome } from '@/components/tours/AudioToursHome';
import { Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { space } from '@/constants/theme';

export default function ToursTab() {
  const { t } = useTranslation();
  const kind = useLocalSearchParams().kind === 'guided' ? 'guided' : 'audio';
  const bookings = { label: t('account.pages.bookings'), onPress: () => router.push('/bookings') };
  return (
    <Screen title={t('common.tabs.tours')} right={{ icon: 'ticket', ...bookings }} scroll={false}>
      <View style={styles.kinds}>
        <Segmented
          label={t('tours.kinds.label')}
          value={kind}
          onChange={(chosen) => router.setParams({ kind: chosen })}
          options={[
            { value: 'audio', label: t('tours.kinds.audio'), icon: 'story' },
            { value: 'guided', label: t('tours.kinds.guided'), icon: 'bus' },
          ]}
        />
      </View>
      {kind === 'guided' ? <GuidedToursHome /> : <AudioToursHome />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  kinds: { paddingHorizontal: space.gutter, paddingTop: space.md },
});
