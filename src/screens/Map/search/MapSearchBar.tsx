import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../components/controls/IconButton';
import { SearchField } from '../../../components/fields/SearchField';
import { SPACING } from '../../../theme/tokens';

export const SEARCH_BAR_BUTTON_DIAMETER = 52;

interface MapSearchBarProps {
  query: string;
  onChangeQuery(query: string): void;
  onSubmit(): void;
  isListShown: boolean;
  /** Omit it when there is no map to switch to. */
  onToggleList?(): void;
  /** A button after the field. */
  children?: ReactNode;
}

export function MapSearchBar({
  query,
  onChangeQuery,
  onSubmit,
  isListShown,
  onToggleList,
  children,
}: MapSearchBarProps): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { marginTop: top + SPACING.sm }]}>
      <SearchField
        placeholder="Search places"
        query={query}
        onChangeQuery={onChangeQuery}
        onSubmit={onSubmit}
        style={styles.field}
      />
      {children}
      {onToggleList && (
        <IconButton
          variant="floating"
          icon={isListShown ? MapIcon : List}
          accessibilityLabel={isListShown ? 'Show map' : 'Show list'}
          diameter={SEARCH_BAR_BUTTON_DIAMETER}
          onPress={onToggleList}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: SPACING.gutter,
    marginBottom: 10,
  },
  field: { flex: 1 },
});
