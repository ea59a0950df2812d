import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { openLink } from '@/services/links';

const SOURCES = [
  { name: 'openStreetMap', url: 'https://www.openstreetmap.org/copyright' },
  { name: 'openMapTiles', url: 'https://openmaptiles.org/' },
  { name: 'naturalEarth', url: 'https://www.naturalearthdata.com/' },
  { name: 'valhalla', url: 'https://github.com/valhalla/valhalla' },
  { name: 'sourceSerif', url: 'https://github.com/adobe-fonts/source-serif' },
  { name: 'narration', url: undefined },
] as const;

export default function CreditsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.credits.title')} offlineBanner={false}>
      <RowGroup>
        {SOURCES.map(({ name, url }) => (
          <Row
            key={name}
            title={t(`settings.credits.${name}.title`)}
            detail={t(`settings.credits.${name}.detail`)}
            onPress={url && (() => openLink(url))}
          />
        ))}
      </RowGroup>
      <Text variant="caption" centred>
        {t('settings.credits.version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </Screen>
  );
}
