import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup } from '@/components/ui/Row';
import { SearchableList } from '@/components/ui/SearchableList';
import { Sheet } from '@/components/ui/Sheet';
import { foldText } from '@/core/text/fold';

const SEARCH_FROM = 12;

export type Option<Id> = { id: Id; title: string; detail?: string };

type OptionSheetProps<Id> = {
  visible: boolean;
  title: string;
  options: readonly Option<Id>[];
  selectedId?: Id;
  onPick: (id: Id) => void;
  onClose: () => void;
};

/** Picks one option and closes. A long list gets a search field. */
export function OptionSheet<Id extends string | number>({
  options,
  selectedId,
  onPick,
  ...sheet
}: OptionSheetProps<Id>) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');

  function rowFor({ id, title, detail }: Option<Id>) {
    function pick() {
      sheet.onClose();
      onPick(id);
    }
    return (
      <Row key={id} title={title} detail={detail} selected={id === selectedId} onPress={pick} />
    );
  }

  if (options.length < SEARCH_FROM) {
    return (
      <Sheet {...sheet}>
        <RowGroup>{options.map(rowFor)}</RowGroup>
      </Sheet>
    );
  }
  const wanted = foldText(search.trim());
  return (
    <Sheet {...sheet} scroll={false}>
      <SearchableList
        label={t('common.search')}
        search={search}
        onSearch={setSearch}
        data={wanted ? options.filter(({ title }) => foldText(title).includes(wanted)) : options}
        renderItem={({ item }) => rowFor(item)}
      />
    </Sheet>
  );
}
