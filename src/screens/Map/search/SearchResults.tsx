import Search from 'lucide-react-native/icons/search';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Card } from '../../../components/cards/Card';
import { CardRow, LinkRow } from '../../../components/cards/CardRow';
import type { GeoPoint } from '../../../domain/geo';
import { useAppSelector } from '../../../hooks/useAppStore';
import { selectLocationTasks } from '../../../redux/slices/locationTasksSlice';
import { SPACING } from '../../../theme/tokens';
import { createLookupRow, createPointRow, createSavedRow, type ResultHandlers } from './resultRows';
import { SearchMessage } from './SearchMessage';
import { findSavedMatches, parseSearchQuery } from './searchQuery';
import { usePlaceSearch } from './usePlaceSearch';

interface SearchResultsProps extends ResultHandlers {
  text: string;
  /** The keyboard's Search key was pressed for `text`, so a single result opens by itself. */
  isSubmitted: boolean;
  /** Closer results rank higher. */
  origin: GeoPoint;
  isMapAvailable: boolean;
}

export function SearchResults({
  text,
  isSubmitted,
  origin,
  isMapAvailable,
  ...handlers
}: SearchResultsProps): ReactNode {
  const savedMatches = findSavedMatches(useAppSelector(selectLocationTasks), text, origin);
  const query = parseSearchQuery(text);
  const { response, isStale } = usePlaceSearch(query.type === 'name' ? query.name : null, origin);
  const rows = [
    ...savedMatches.map(locationTask => createSavedRow(locationTask, handlers)),
    ...(query.type === 'point' ? [createPointRow(query.newLocationTask, handlers)] : []),
    ...(Array.isArray(response) ? response.map(result => createLookupRow(result, handlers)) : []),
  ];
  const shouldOpenResult = isSubmitted && !isStale && rows.length === 1;
  const openResult = useEffectEvent(() => rows[0].onPress());

  useEffect(() => {
    if (shouldOpenResult) {
      openResult();
    }
  }, [shouldOpenResult]);

  return (
    <Card isFloating style={styles.card}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      >
        {rows.map((row, index) => (
          <LinkRow key={index} {...row} />
        ))}
        {response === 'pending' && <CardRow icon={Search} title="Searching…" />}
        {response === 'unreachable' && <SearchMessage problem="offline" />}
        {query.type === 'unusable' && <SearchMessage problem={query.problem} />}
        {query.type === 'name' && Array.isArray(response) && rows.length === 0 && (
          <SearchMessage problem={isMapAvailable ? 'no-match' : 'no-match-without-map'} />
        )}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, marginHorizontal: SPACING.gutter, paddingVertical: 6 },
});
