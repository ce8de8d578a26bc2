import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { normalizeSearchText } from '../../domain/text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../AppText';
import { AppPressable } from '../controls/AppPressable';
import { Button } from '../controls/Button';
import { SearchField } from '../fields/SearchField';
import { Dialog, type DialogProps } from './Dialog';
import { useStyles } from './OptionDialog.styles';

const MIN_SEARCHABLE_COUNT = 10;

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionDialogProps<Value> {
  title: string;
  options: Option<Value>[];
  value: Value;
  onSelect(value: Value): void;
  /** Also called after a selection. */
  onClose(): void;
}

/** A single choice from a list. A long list gets a search field. */
export function OptionDialog<Value extends string | null>(
  props: OptionDialogProps<Value>,
): ReactNode {
  return <Dialog {...useOptionDialogProps(props)} />;
}

/** Lets a `Dialog` that is already open show the choice, without a second native modal. */
export function useOptionDialogProps<Value extends string | null>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: OptionDialogProps<Value>): DialogProps {
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const searchText = normalizeSearchText(query.trim());
  const matches = options.filter(({ label }) => normalizeSearchText(label).includes(searchText));
  const emptyMessage = matches.length === 0 ? `Nothing matches “${query.trim()}”.` : null;

  useAnnouncement(emptyMessage);

  function closeOptions(): void {
    setQuery('');
    onClose();
  }

  function selectOption(optionValue: Value): void {
    closeOptions();
    onSelect(optionValue);
  }

  return {
    title,
    onDismiss: closeOptions,
    searchField:
      options.length >= MIN_SEARCHABLE_COUNT ? (
        <SearchField
          placeholder="Search by name"
          query={query}
          onChangeQuery={setQuery}
          style={styles.searchField}
        />
      ) : undefined,
    actions: <Button variant="text" label="Close" onPress={closeOptions} />,
    children: (
      <>
        <View role="radiogroup" aria-label={title}>
          {matches.map(option => (
            <AppPressable
              key={String(option.value)}
              role="radio"
              accessibilityLabel={[option.label, option.description].filter(Boolean).join(', ')}
              aria-checked={option.value === value}
              onPress={() => selectOption(option.value)}
              style={styles.option}
            >
              <View style={[styles.radio, option.value === value && styles.selectedRadio]} />
              <View style={styles.text}>
                <AppText variant="row">{option.label}</AppText>
                {option.description !== undefined && (
                  <AppText variant="secondary" color="textSecondary" numberOfLines={1}>
                    {option.description}
                  </AppText>
                )}
              </View>
            </AppPressable>
          ))}
        </View>
        {emptyMessage !== null && (
          <AppText color="textSecondary" style={styles.emptyMessage}>
            {emptyMessage}
          </AppText>
        )}
      </>
    ),
  };
}
