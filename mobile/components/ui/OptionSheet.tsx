import { useState, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { matchesSearch } from '@/utils/search';

import { Divider } from './Divider';
import { EmptyState } from './EmptyState';
import { OptionRow } from './OptionRow';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

export type Option<Value> = {
  value: Value;
  label: string;
  description?: string;
  /** Text that is searched but not shown. */
  keywords?: string;
  leading?: ReactNode;
};

type OptionSheetProps<Value> = {
  isOpen: boolean;
  title: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onSelect: (value: NoInfer<Value>) => void;
  onClose: () => void;
  footer?: ReactNode;
};

/** A sheet that selects one option and closes. A long list is searchable and virtualized. */
export function OptionSheet<Value extends string | number>({
  options,
  value,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>) {
  const [searchText, setSearchText] = useState('');

  function renderOption(option: Option<Value>) {
    return (
      <OptionRow
        key={option.value}
        label={option.label}
        description={option.description}
        leading={option.leading}
        isSelected={option.value === value}
        onPress={() => {
          onSelect(option.value);
          sheetProps.onClose();
        }}
      />
    );
  }

  if (options.length <= MAX_OPTIONS_WITHOUT_SEARCH) {
    return (
      <Sheet {...sheetProps}>
        <View role="radiogroup">{options.map(renderOption)}</View>
      </Sheet>
    );
  }

  return (
    <Sheet scrollable={false} onClosed={() => setSearchText('')} {...sheetProps}>
      <TextField
        label="Search"
        value={searchText}
        onChangeText={setSearchText}
        inputMode="search"
        autoCorrect={false}
        clearButtonMode="while-editing"
      />
      <FlatList
        role="radiogroup"
        data={searchText ? filterOptions(options, searchText) : options}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<EmptyState icon="search" title="No matches. Try another word." />}
        keyboardShouldPersistTaps="handled"
      />
    </Sheet>
  );
}

function filterOptions<Value>(options: readonly Option<Value>[], searchText: string) {
  return options.filter(({ label, description, keywords }) =>
    matchesSearch([label, description, keywords].join(' '), searchText),
  );
}
