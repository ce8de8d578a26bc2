import BellOff from 'lucide-react-native/icons/bell-off';
import Calendar from 'lucide-react-native/icons/calendar';
import MapPin from 'lucide-react-native/icons/map-pin';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { formatRelativeDate } from '../../src/domain/dateFormat';
import type { Tone } from '../../src/theme/tones';
import type { WidgetOpenRow } from '../../test/widget/FakeWidget';

function getDateTone(dueDate: string, today: string, isScheduled: boolean): Tone {
  if (dueDate < today) {
    return 'error';
  }
  if (isScheduled) {
    return 'schedule';
  }
  return dueDate === today ? 'warning' : 'neutral';
}

/** A row has room for one badge: its place, or else its due date. */
export function WidgetBadge({ row, today }: { row: WidgetOpenRow; today: string }): ReactNode {
  if (row.place_name !== null) {
    return (
      <span className={row.monitoring ? 'badge primary' : 'badge'}>
        {row.monitoring ? <MapPin size={13} /> : <BellOff size={13} />}
        <span>{row.place_name}</span>
      </span>
    );
  }
  if (row.due_date === null) {
    return null;
  }
  const isScheduled = row.source === 'schedule';
  return (
    <span className={`badge ${getDateTone(row.due_date, today, isScheduled)}`}>
      {isScheduled ? <Repeat size={13} /> : <Calendar size={13} />}
      <span>{formatRelativeDate(row.due_date, today)}</span>
    </span>
  );
}
