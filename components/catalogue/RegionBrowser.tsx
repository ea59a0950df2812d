import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CatalogueCount } from '@/components/catalogue/CatalogueCount';
import { CatalogueLoaded } from '@/components/catalogue/CatalogueLoaded';
import { RegionCard } from '@/components/catalogue/RegionCard';
import { SearchBand } from '@/components/catalogue/SearchBand';
import { Chip, ChipBar } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import type { Region } from '@/core/api/catalogue';
import { isTourable } from '@/core/catalogue/featured';
import { searchRegions } from '@/core/catalogue/search';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useUser } from '@/hooks/useUser';
import { countryName } from '@/i18n/formats';

/** Those with most to hear lead, then those that can be toured. */
const bestFirst = (a: Region, b: Region) =>
  Number(isTourable(b)) - Number(isTourable(a)) || b.audioMinutes - a.audioMinutes;

export function RegionBrowser() {
  const { t } = useTranslation();
  const { regions, wineriesByRegion } = useCatalogue();
  const { homeCountry } = useUser();
  const [text, setText] = useState('');
  const [chosen, setChosen] = useState<string>();

  const countries = [...new Set(regions.map(({ country }) => country))].sort(
    (a, b) =>
      Number(b === homeCountry) - Number(a === homeCountry) ||
      countryName(a).localeCompare(countryName(b)),
  );
  const matches = searchRegions(regions, text).sort(bestFirst);
  const shown = (chosen ? [chosen] : countries).flatMap((code) =>
    matches.filter(({ country }) => country === code),
  );

  return (
    <Screen
      title={t('explore.region.browse')}
      scroll={false}
      band={<SearchBand label={t('explore.region.search')} value={text} onChange={setText} />}
    >
      <CatalogueLoaded inset>
        <ChipBar>
          {countries.map((code) => (
            <Chip
              key={code}
              label={countryName(code)}
              selected={code === chosen}
              onPress={() => setChosen(code === chosen ? undefined : code)}
            />
          ))}
        </ChipBar>
        <List
          data={shown}
          contentContainerStyle={{ paddingTop: 0 }}
          ListHeaderComponent={<CatalogueCount />}
          ListEmptyComponent={<EmptyState icon="search" title={t('common.noMatches')} />}
          renderItem={({ item, index }) => {
            const card = (
              <RegionCard region={item} wineries={wineriesByRegion.get(item.id) ?? []} />
            );
            const opensCountry = shown[index - 1]?.country !== item.country;
            return opensCountry ? (
              <Section title={countryName(item.country)}>{card}</Section>
            ) : (
              card
            );
          }}
        />
      </CatalogueLoaded>
    </Screen>
  );
}
