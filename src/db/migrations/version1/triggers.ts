const STOP_MONITORING_WITHOUT_OPEN_TASK = `
  UPDATE location_task SET monitoring = 0, monitoring_auto_stopped = 1
  WHERE id = old.location_task_id
    AND monitoring = 1
    AND NOT EXISTS (SELECT 1 FROM task WHERE location_task_id = old.location_task_id AND done = 0);`;

const MONITORED_COUNT = '(SELECT count(*) FROM location_task WHERE monitoring = 1)';

const REJECT_OVER_MONITORING_LIMIT = `
  SELECT RAISE(ABORT, 'monitoring must be 1 for at most 20 rows of location_task')
  WHERE ${MONITORED_COUNT} > 20;`;

/** The rules that hold whether the app or a widget writes. */
export const TRIGGER_STATEMENTS = [
  // One subquery per value of done, so that each is a single index lookup.
  `CREATE VIEW top_sort_order AS
  SELECT min(
    coalesce((SELECT min(sort_order) FROM task WHERE done = 0), 1),
    coalesce((SELECT min(sort_order) FROM task WHERE done = 1), 1)
  ) - 1 AS sort_order`,

  `CREATE TRIGGER stop_monitoring_after_task_update AFTER UPDATE OF done, location_task_id ON task
  WHEN old.location_task_id IS NOT NULL
  BEGIN ${STOP_MONITORING_WITHOUT_OPEN_TASK} END`,

  `CREATE TRIGGER stop_monitoring_after_task_delete AFTER DELETE ON task
  WHEN old.location_task_id IS NOT NULL
  BEGIN ${STOP_MONITORING_WITHOUT_OPEN_TASK} END`,

  `CREATE TRIGGER resume_monitoring_after_task_reopen AFTER UPDATE OF done ON task
  WHEN old.done = 1 AND new.done = 0
  BEGIN
    UPDATE location_task SET monitoring = 1, monitoring_auto_stopped = 0
    WHERE id = new.location_task_id AND monitoring_auto_stopped = 1 AND ${MONITORED_COUNT} < 20;
  END`,

  `CREATE TRIGGER reset_alert_state AFTER UPDATE OF monitoring, latitude, longitude, radius_m, alert_on
  ON location_task
  WHEN new.monitoring <> old.monitoring
    OR new.latitude <> old.latitude
    OR new.longitude <> old.longitude
    OR new.radius_m <> old.radius_m
    OR new.alert_on <> old.alert_on
  BEGIN
    UPDATE location_task
    SET inside_state = 'unknown', last_transition_at = NULL, snoozed_until = NULL,
      visit_alerted = 0, drift_exit_at = NULL, deferred_alert_at = NULL, scheduled_alert_at = NULL,
      pending_alert_at = NULL
    WHERE id = new.id;
  END`,

  `CREATE TRIGGER limit_monitoring_on_insert AFTER INSERT ON location_task
  BEGIN ${REJECT_OVER_MONITORING_LIMIT} END`,

  `CREATE TRIGGER limit_monitoring_on_update AFTER UPDATE OF monitoring ON location_task
  BEGIN ${REJECT_OVER_MONITORING_LIMIT} END`,

  // Runs before the foreign key detaches the remaining tasks.
  `CREATE TRIGGER delete_linked_task BEFORE DELETE ON location_task
  BEGIN
    DELETE FROM task WHERE location_task_id = old.id AND source = 'location';
  END`,

  `CREATE TRIGGER insert_generated_task AFTER UPDATE OF generated_at ON occurrence
  WHEN old.generated_at IS NULL AND new.generated_at IS NOT NULL
  BEGIN
    INSERT OR IGNORE INTO task (
      id, title, note, done, due_date, reminder_time, sort_order, source, schedule_id,
      occurrence_date, search_text, created_at, updated_at
    )
    SELECT new.task_id, title, note, 0, new.occurrence_date, CASE notify WHEN 1 THEN add_time END,
      (SELECT sort_order FROM top_sort_order), 'schedule', id,
      new.occurrence_date, search_text, new.generated_at, new.generated_at
    FROM schedule WHERE id = new.schedule_id;
  END`,
];
