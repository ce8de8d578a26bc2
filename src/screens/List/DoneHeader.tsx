import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { AppPressable } from '../../components/controls/AppPressable';
import { Icon } from '../../components/Icon';
import { formatNumber } from '../../domain/numberFormat';
import { useAppDispatch } from '../../hooks/useAppStore';
import { doneCollapsed } from '../../redux/slices/tasksSlice';
import { SPACING, TOUCH_TARGET } from '../../theme/tokens';
import type { DoneHeaderItem } from './listItems';
import { useDonePageLoader } from './useDonePageLoader';

export function DoneHeader({
  doneCount,
  isExpanded,
}: Pick<DoneHeaderItem, 'doneCount' | 'isExpanded'>): ReactNode {
  const dispatch = useAppDispatch();
  const loadNextPage = useDonePageLoader();
  const label = `Done (${formatNumber(doneCount)})`;

  if (isExpanded === undefined) {
    return (
      <View style={styles.header}>
        <AppText role="heading" variant="control" color="textSecondary">
          {label}
        </AppText>
      </View>
    );
  }
  return (
    <AppPressable
      accessibilityLabel={label}
      aria-expanded={isExpanded}
      onPress={() => (isExpanded ? dispatch(doneCollapsed()) : loadNextPage())}
      style={styles.header}
    >
      <Icon icon={isExpanded ? ChevronDown : ChevronRight} size={18} />
      <AppText variant="control" color="textSecondary">
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACING.gutter + 6,
  },
});
