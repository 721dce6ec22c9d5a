import { FlashList } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { filterBySearch } from '../../utils/search';
import type { ButtonAction } from './Button';
import EmptyState from './EmptyState';
import ListRow from './ListRow';
import NoResultsState from './NoResultsState';
import OptionRow from './OptionRow';
import SearchField from './SearchField';
import Sheet from './Sheet';

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

export type SelectOption<Value extends string = string> = {
  value: Value;
  label: string;
  description?: string;
  disabled?: boolean;
};

export type SelectListProps<Value extends string> = {
  options: readonly SelectOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Adds a "None" option that calls it. */
  onClear?: () => void;
  /** For a server-side search: the caller filters `options` by the text that it receives. */
  onSearchChange?: (searchText: string) => void;
  onEndReached?: () => void;
  /** A first row, such as "New client". It runs after the sheet has closed. */
  action?: ButtonAction;
  emptyTitle?: string;
};

type Props<Value extends string> = SelectListProps<Value> & {
  visible: boolean;
  title: string;
  onClose: () => void;
};

export default function SelectSheet<Value extends string>({
  visible,
  title,
  onClose,
  options,
  value,
  onChange,
  onClear,
  onSearchChange,
  onEndReached,
  action,
  emptyTitle,
}: Props<Value>) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const isActionPendingRef = useRef(false);
  const isSearchable = !!onSearchChange || options.length > MAX_OPTIONS_WITHOUT_SEARCH;
  const matchingOptions = onSearchChange
    ? options
    : filterBySearch(
        options,
        searchText,
        (option) => `${option.label} ${option.description ?? ''}`,
      );

  function changeSearchText(text: string) {
    setSearchText(text);
    onSearchChange?.(text);
  }

  function handleClosed() {
    changeSearchText('');
    if (isActionPendingRef.current) action?.onPress();
    isActionPendingRef.current = false;
  }

  function renderOption(option: SelectOption<Value>) {
    return (
      <OptionRow
        key={option.value}
        label={option.label}
        description={option.description}
        disabled={option.disabled}
        selected={option.value === value}
        onPress={() => {
          onChange(option.value);
          onClose();
        }}
      />
    );
  }

  const leadingRows = (
    <>
      {action && (
        <ListRow
          title={action.label}
          icon={action.icon ?? 'plus'}
          showChevron={false}
          onPress={() => {
            isActionPendingRef.current = true;
            onClose();
          }}
        />
      )}
      {onClear && searchText === '' && (
        <OptionRow
          label={t('common.none')}
          selected={!value}
          onPress={() => {
            onClear();
            onClose();
          }}
        />
      )}
    </>
  );
  const emptyState = (
    <EmptyState
      compact
      icon="format-list-bulleted"
      title={emptyTitle ?? t('common.form.no_options')}
    />
  );

  return (
    <Sheet
      visible={visible}
      title={title}
      layout={isSearchable ? 'list' : 'rows'}
      onClose={onClose}
      onClosed={handleClosed}
    >
      {isSearchable ? (
        <>
          <SearchField
            value={searchText}
            onChangeText={changeSearchText}
            placeholder={t('common.actions.search')}
            style={styles.search}
          />
          <FlashList
            data={matchingOptions}
            keyExtractor={(option) => option.value}
            renderItem={({ item }) => renderOption(item)}
            ListHeaderComponent={leadingRows}
            ListEmptyComponent={searchText === '' ? emptyState : <NoResultsState />}
            onEndReached={onEndReached}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
          />
        </>
      ) : (
        <>
          {leadingRows}
          {options.length > 0 ? options.map(renderOption) : emptyState}
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
