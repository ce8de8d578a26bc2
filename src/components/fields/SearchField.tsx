import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { RADII, SPACING } from '../../theme/tokens';
import { Card } from '../cards/Card';
import { IconButton } from '../controls/IconButton';
import { Icon } from '../Icon';
import { AppTextInput } from './AppTextInput';

interface SearchFieldProps {
  /** Also the accessibility label. */
  placeholder: string;
  query: string;
  onChangeQuery(query: string): void;
  onSubmit?(): void;
  autoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({
  placeholder,
  query,
  onChangeQuery,
  onSubmit,
  autoFocus,
  style,
}: SearchFieldProps): ReactNode {
  return (
    <Card isFloating style={[styles.field, style]}>
      <Icon icon={Search} />
      <AppTextInput
        accessibilityLabel={placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={autoFocus}
        onChangeText={onChangeQuery}
        onSubmitEditing={onSubmit}
        placeholder={placeholder}
        returnKeyType="search"
        style={styles.input}
        value={query}
      />
      {query !== '' && (
        <IconButton
          icon={X}
          accessibilityLabel="Clear search"
          diameter={40}
          onPress={() => onChangeQuery('')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 18,
    paddingRight: SPACING.sm,
    borderRadius: RADII.capsule,
  },
  input: { flex: 1, minWidth: 0, minHeight: 52, marginLeft: SPACING.md },
});
