/** A stored task is visible at every local time. */
const ALWAYS_VISIBLE = "'0000' AS visible_from, '9999' AS visible_until";

/**
 * The widgets' whole interface to the database. A view cannot take a parameter, so a widget
 * filters on `visible_from <= ? AND visible_until > ?` with its local time, `YYYY-MM-DD HH:mm`.
 */
export const WIDGET_VIEW_STATEMENTS = [
  'CREATE VIEW widget_limit AS SELECT 50 AS open_row_limit, 20 AS done_row_limit',

  `CREATE VIEW widget_pending_occurrence AS
  SELECT schedule_id, occurrence_date, task_id, visible_from, visible_until
  FROM occurrence WHERE generated_at IS NULL`,

  // Ordered by (section, sort_key, id): due occurrences first, as the generator will add them.
  `CREATE VIEW widget_open_task AS
  SELECT task_id AS id, title, 'schedule' AS source, occurrence_date AS due_date,
    NULL AS place_name, 0 AS monitoring,
    0 AS section, -julianday(visible_from) AS sort_key, visible_from, visible_until
  FROM widget_pending_occurrence JOIN schedule ON schedule.id = schedule_id
  UNION ALL
  SELECT open_task.id, title, source, due_date,
    place_name, coalesce(monitoring, 0),
    1, sort_order, ${ALWAYS_VISIBLE}
  FROM (
    SELECT id, title, source, due_date, location_task_id, sort_order FROM task
    WHERE done = 0 ORDER BY sort_order, id LIMIT (SELECT open_row_limit FROM widget_limit)
  ) AS open_task
  LEFT JOIN location_task ON location_task.id = location_task_id`,

  // The open count is the sum of the visible rows.
  `CREATE VIEW widget_open_count AS
  SELECT 1 AS task_count, visible_from, visible_until FROM widget_pending_occurrence
  UNION ALL
  SELECT (SELECT count(*) FROM task WHERE done = 0), ${ALWAYS_VISIBLE}`,

  // needs_registration: reopening the task resumes monitoring of a region that is not registered.
  `CREATE VIEW widget_done_task AS
  SELECT id, title,
    EXISTS (
      SELECT 1 FROM location_task
      WHERE location_task.id = task.location_task_id
        AND monitoring_auto_stopped = 1
        AND location_task.id NOT IN (
          SELECT location_task_id FROM geofence_registration WHERE error_message IS NULL
        )
    ) AS needs_registration
  FROM task WHERE done = 1 ORDER BY done_at DESC, id DESC
  LIMIT (SELECT CASE widget_show_done WHEN 1 THEN done_row_limit ELSE 0 END FROM settings, widget_limit)`,

  // The notifications to cancel after task_id is done.
  `CREATE VIEW widget_stale_notification AS
  SELECT id AS task_id, 'task:' || id AS notification_id FROM task WHERE done = 1
  UNION ALL
  SELECT task.id, 'location-task:' || location_task.id
  FROM task JOIN location_task ON location_task.id = location_task_id
  WHERE done = 1 AND monitoring = 0`,

  // Write-only. The row carries the target value of done, so repeating an insert changes nothing.
  'CREATE VIEW task_done_update AS SELECT NULL AS task_id, NULL AS done, NULL AS changed_at WHERE 0',

  `CREATE TRIGGER apply_task_done_update INSTEAD OF INSERT ON task_done_update
  BEGIN
    UPDATE occurrence SET generated_at = new.changed_at
    WHERE task_id = new.task_id AND generated_at IS NULL;
    UPDATE task
    SET done = new.done, done_at = CASE new.done WHEN 1 THEN new.changed_at END,
      reminder_snoozed_until = NULL, updated_at = new.changed_at
    WHERE id = new.task_id AND done <> new.done;
  END`,
];
