import Check from 'lucide-react-native/icons/check';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check-inside';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, type ReactNode } from 'react';
import { getLocalDate } from '../../src/domain/localTime';
import { formatNumber } from '../../src/domain/numberFormat';
import type { WidgetContent } from '../../test/widget/FakeWidget';
import { useMinuteStartMs } from '../device/clock';
import { openLink } from '../device/lifecycle';
import { useSessionStore } from '../device/sessionStore';
import { refreshWidget } from '../device/widget';
import { WidgetBadge } from './WidgetBadge';
import { openList, WidgetRow } from './WidgetRow';

function WidgetMessage({ icon, text }: { icon: ReactNode; text: string }): ReactNode {
  return (
    <button className="message" onClick={openList}>
      <span className="message-icon">{icon}</span>
      {text}
    </button>
  );
}

function WidgetList({ content, today }: { content: WidgetContent; today: string }): ReactNode {
  const { openRows, hiddenCount, doneRows } = content;
  if (openRows.length === 0 && doneRows.length === 0) {
    return <WidgetMessage icon={<Check size={28} strokeWidth={3} />} text="All clear" />;
  }
  return (
    <ul>
      {openRows.length === 0 && <li>All clear</li>}
      {openRows.map(row => (
        <WidgetRow key={row.id} taskId={row.id} title={row.title} done={false}>
          <WidgetBadge row={row} today={today} />
        </WidgetRow>
      ))}
      {hiddenCount > 0 && (
        <li>
          <button className="secondary-text" onClick={openList}>
            +{formatNumber(hiddenCount)} more
          </button>
        </li>
      )}
      {doneRows.map(row => (
        <WidgetRow key={row.id} taskId={row.id} title={row.title} done />
      ))}
    </ul>
  );
}

export function Widget({ size }: { size: '2×2' | '4×2' | '4×4' }): ReactNode {
  const content = useSessionStore(state => state.widgetContent);
  const nowMs = useMinuteStartMs();

  // An occurrence becomes visible when its time comes, with no write to announce it.
  useEffect(() => {
    refreshWidget();
  }, [nowMs]);

  return (
    <div className="widget" data-size={size} role="group" aria-label={`Widget ${size}`}>
      <header>
        <button className="app-name" onClick={openList}>
          Waylist
        </button>
        {content && (
          <>
            <span className="badge primary">
              {formatNumber(content.openCount)}
              <span className="count-suffix"> open</span>
            </span>
            <button
              className="add"
              aria-label="Add a task"
              onClick={() => openLink('waylist://list/add')}
            >
              <Plus size={18} strokeWidth={2.5} />
            </button>
          </>
        )}
      </header>
      {content ? (
        <WidgetList content={content} today={getLocalDate(nowMs)} />
      ) : (
        <WidgetMessage icon={<MapPinCheck size={28} />} text="Open Waylist" />
      )}
    </div>
  );
}
