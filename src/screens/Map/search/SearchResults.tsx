import Crosshair from 'lucide-react-native/icons/crosshair';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check-inside';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Card } from '../../../components/cards/Card';
import { LinkRow } from '../../../components/cards/CardRow';
import type { GeoPoint } from '../../../domain/geo';
import { splitTitle } from '../../../domain/linkedTaskText';
import type { LocationTask } from '../../../domain/locationTask';
import { formatCoordinates, joinPhrases } from '../../../domain/locationTaskFormat';
import { useAppSelector } from '../../../hooks/useAppStore';
import { selectLocationTasks } from '../../../redux/slices/locationTasksSlice';
import { SPACING } from '../../../theme/tokens';
import { LookupResults } from './LookupResults';
import { SearchMessage } from './SearchMessage';
import { findSavedMatches, parseSearchQuery, type NewPlace } from './searchQuery';

interface SearchResultsProps {
  text: string;
  /** Closer results rank higher. */
  origin: GeoPoint;
  isMapAvailable: boolean;
  onSelect(locationTask: LocationTask): void;
  onAdd(newPlace: NewPlace, zoom?: number): void;
}

export function SearchResults({
  text,
  origin,
  isMapAvailable,
  onSelect,
  onAdd,
}: SearchResultsProps): ReactNode {
  const savedMatches = findSavedMatches(useAppSelector(selectLocationTasks), text, origin);
  const query = parseSearchQuery(text);

  return (
    <Card isFloating style={styles.card}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      >
        {savedMatches.map(locationTask => (
          <LinkRow
            key={locationTask.id}
            icon={MapPinCheck}
            tone="primary"
            title={locationTask.placeName}
            subtitle={joinPhrases(['Saved place', splitTitle(locationTask.details).title])}
            onPress={() => onSelect(locationTask)}
          />
        ))}
        {query.type === 'point' && (
          <LinkRow
            icon={Crosshair}
            tone="primary"
            title={query.newPlace.placeName ?? 'Add a reminder at this spot'}
            subtitle={formatCoordinates(query.newPlace.point)}
            onPress={() => onAdd(query.newPlace)}
          />
        )}
        {query.type === 'unusable' && <SearchMessage problem={query.problem} />}
        {query.type === 'name' && (
          <LookupResults
            name={query.name}
            origin={origin}
            noMatchMessage={
              savedMatches.length === 0 && (
                <SearchMessage problem={isMapAvailable ? 'no-match' : 'no-match-without-map'} />
              )
            }
            onAdd={onAdd}
          />
        )}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, marginHorizontal: SPACING.gutter, paddingVertical: 6 },
});
