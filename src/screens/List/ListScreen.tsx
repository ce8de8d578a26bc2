import { useScrollToTop } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type TextInput } from 'react-native';
import { useAnimatedRef, useReducedMotion } from 'react-native-reanimated';
import { IconButton } from '../../components/controls/IconButton';
import { SearchField } from '../../components/fields/SearchField';
import { TabHeader } from '../../components/layout/TabHeader';
import { formatLongDate } from '../../domain/dateFormat';
import { formatNumber } from '../../domain/numberFormat';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useAppSelector } from '../../hooks/useAppStore';
import type { TabScreenProps } from '../../navigation/routes';
import { selectToday } from '../../redux/slices/appSlice';
import { selectDoneCount, selectOpenTasks } from '../../redux/slices/tasksSlice';
import { AllTasks } from './AllTasks';
import type { ListRef } from './drag/listGeometry';
import { ListMenu } from './ListMenu';
import { QuickAdd } from './quickAdd/QuickAdd';
import { SearchResults } from './search/SearchResults';
import { HEADER_OVERLAP } from './TaskList';

export function ListScreen({ navigation, route }: TabScreenProps<'List'>): ReactNode {
  const today = useAppSelector(selectToday);
  const openCount = useAppSelector(state => selectOpenTasks(state).length);
  const doneCount = useAppSelector(selectDoneCount);
  const listRef: ListRef = useAnimatedRef();
  const isMotionReduced = useReducedMotion();
  const quickAddRef = useRef<TextInput>(null);
  // Null while search is closed.
  const [query, setQuery] = useState<string | null>(null);
  const isSearching = query !== null;
  const shouldFocusQuickAdd = route.params?.focusQuickAdd;
  const date = formatLongDate(today, today);

  useScrollToTop(listRef);
  useAndroidBack(isSearching, () => setQuery(null));

  useEffect(() => {
    if (shouldFocusQuickAdd && isSearching) {
      setQuery(null);
    } else if (shouldFocusQuickAdd) {
      quickAddRef.current?.focus();
      navigation.setParams({ focusQuickAdd: undefined });
    }
  }, [isSearching, navigation, shouldFocusQuickAdd]);

  const actions = (
    <>
      {(isSearching || openCount + doneCount > 0) && (
        <IconButton
          variant="header"
          icon={isSearching ? X : Search}
          accessibilityLabel={isSearching ? 'Close search' : 'Search'}
          onPress={() => setQuery(isSearching ? null : '')}
        />
      )}
      {!isSearching && <ListMenu doneCount={doneCount} />}
    </>
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <TabHeader
        title="Tasks"
        subtitle={openCount > 0 ? `${date} · ${formatNumber(openCount)}\u00a0open` : date}
        actions={actions}
      >
        {isSearching && (
          <SearchField
            autoFocus
            placeholder="Search tasks"
            query={query}
            onChangeQuery={setQuery}
          />
        )}
        {/* Stays mounted during a search, so that it keeps its text. */}
        <View style={isSearching && styles.hidden}>
          <QuickAdd
            inputRef={quickAddRef}
            onAdd={() => listRef.current?.scrollToTop({ animated: !isMotionReduced })}
          />
        </View>
      </TabHeader>
      <View style={styles.list}>
        {query?.trim() ? <SearchResults query={query} /> : <AllTasks listRef={listRef} />}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  list: { flex: 1, marginTop: -HEADER_OVERLAP },
  hidden: { display: 'none' },
});
