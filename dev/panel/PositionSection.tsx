import { useState, type ReactNode } from 'react';
import { useAppSelector } from '../../src/hooks/useAppStore';
import { selectLocationTasks } from '../../src/redux/slices/locationTasksSlice';
import { useDeviceStore } from '../device/deviceStore';
import { containsPoint, movePosition } from '../device/location';
import { useSessionStore } from '../device/sessionStore';
import { offsetPoint } from '../map/circles';
import { PanelSection } from './controls';

/** How far beyond a circle's boundary "Leave" moves the position. */
const EXIT_MARGIN_M = 150;

function SavedPlaceControls(): ReactNode {
  const locationTasks = useAppSelector(selectLocationTasks);
  const [selectedId, setSelectedId] = useState('');
  const selected =
    locationTasks.find(({ id }) => id === selectedId) ??
    locationTasks.find(({ monitoring }) => monitoring) ??
    locationTasks.at(0);
  if (!selected) {
    return <p className="secondary-text">Save a place on Map, then arrive at it from here.</p>;
  }
  const exitPoint = offsetPoint(selected, 0, -(selected.radiusM + EXIT_MARGIN_M));

  return (
    <div className="button-row">
      <select
        className="input"
        aria-label="Saved place"
        value={selected.id}
        onChange={event => setSelectedId(event.target.value)}
      >
        {locationTasks.map(({ id, placeName }) => (
          <option key={id} value={id}>
            {placeName}
          </option>
        ))}
      </select>
      <button className="button tinted" onClick={() => movePosition(selected)}>
        Arrive
      </button>
      <button className="button" onClick={() => movePosition(exitPoint)}>
        Leave
      </button>
    </div>
  );
}

export function PositionSection(): ReactNode {
  const position = useDeviceStore(state => state.position);
  const mapCenter = useSessionStore(state => state.mapCenter);
  const enclosing = useAppSelector(selectLocationTasks).find(region =>
    containsPoint(region, position),
  );

  return (
    <PanelSection title="Position">
      <p>
        {enclosing
          ? `At ${enclosing.placeName}`
          : `${position.latitude.toFixed(4)}, ${position.longitude.toFixed(4)}`}
      </p>
      <SavedPlaceControls />
      <button
        className="button"
        disabled={!mapCenter}
        onClick={() => mapCenter && movePosition(mapCenter)}
      >
        Move to the map’s centre
      </button>
    </PanelSection>
  );
}
