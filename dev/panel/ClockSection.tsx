import type { ReactNode } from 'react';
import { formatLongDate } from '../../src/domain/dateFormat';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/duration';
import { getLocalDate, getLocalTime } from '../../src/domain/localTime';
import { advanceClock, useMinuteStartMs } from '../device/clock';
import { ButtonRow, PanelSection } from './controls';

export function ClockSection(): ReactNode {
  const nowMs = useMinuteStartMs();
  return (
    <PanelSection title="Clock">
      <p>
        {formatLongDate(getLocalDate(nowMs), getLocalDate(Date.now()))}, {getLocalTime(nowMs)}
      </p>
      <ButtonRow
        actions={{
          '+10 min': () => advanceClock(10 * MINUTE_MS),
          '+1 hour': () => advanceClock(HOUR_MS),
          '+1 day': () => advanceClock(DAY_MS),
        }}
      />
      <form
        className="button-row"
        action={form => advanceClock(Math.round(Number(form.get('minutes')) * MINUTE_MS))}
      >
        <input
          className="input"
          name="minutes"
          type="number"
          min={0}
          step="any"
          placeholder="Minutes"
          required
        />
        <button className="button">Advance</button>
      </form>
    </PanelSection>
  );
}
