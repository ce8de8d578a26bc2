import { DEFAULT_REMINDER_TIME } from '../../domain/reminder';
import type { Schedule, ScheduleDraft } from '../../domain/schedule';
import { createRuleForm, toRuleForm, type RuleForm } from './ruleForm';

const DEFAULT_ADD_TIME = '00:00';

export interface ScheduleForm extends Pick<ScheduleDraft, 'title' | 'note' | 'active' | 'notify'> {
  ruleForm: RuleForm;
  /** Null until the user chooses a time. See `getAddTime`. */
  addTime: string | null;
}

export function createScheduleForm(today: string): ScheduleForm {
  const ruleForm = createRuleForm(today);
  return { title: '', note: '', active: true, notify: false, ruleForm, addTime: null };
}

export function toScheduleForm(schedule: Schedule, today: string): ScheduleForm {
  const { title, note, active, notify, addTime } = schedule;
  return {
    title,
    note,
    active,
    notify,
    ruleForm: toRuleForm(schedule, today),
    addTime: addTime === DEFAULT_ADD_TIME && !notify ? null : addTime,
  };
}

/** The default depends on `notify`, so that a schedule notifies at midnight only by choice. */
export function getAddTime({ addTime, notify }: ScheduleForm): string {
  return addTime ?? (notify ? DEFAULT_REMINDER_TIME : DEFAULT_ADD_TIME);
}
