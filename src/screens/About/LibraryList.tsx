import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Code from 'lucide-react-native/icons/code';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CardRow } from '../../components/cards/CardRow';
import { AppPressable } from '../../components/controls/AppPressable';
import { Icon } from '../../components/Icon';
import { SPACING } from '../../theme/tokens';
import { LIBRARY_LICENSES } from './libraryLicenses';

const TITLE = 'Open-source libraries';
const LIBRARIES = Object.entries(LIBRARY_LICENSES);

export function LibraryList(): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <AppPressable
        accessibilityLabel={TITLE}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <CardRow
          icon={Code}
          title={TITLE}
          subtitle={`${LIBRARIES.length} libraries and their licences`}
          accessory={<Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} />}
        />
      </AppPressable>
      {isExpanded &&
        LIBRARIES.map(([name, license]) => (
          <View key={name} accessible style={styles.library}>
            <AppText variant="secondary" style={styles.name}>
              {name}
            </AppText>
            <AppText variant="secondary" color="textSecondary">
              {license}
            </AppText>
          </View>
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  library: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.md,
  },
  name: { flex: 1 },
});
