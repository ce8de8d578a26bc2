const DATE_GLOB = "'[0-9][0-9][0-9][0-9]-[01][0-9]-[0-3][0-9]'";
const TIME_GLOB = "'[0-2][0-9]:[0-5][0-9]'";

// A set of weekdays is stored as its digits, such as '06' for Sunday and Saturday.
export const TABLE_STATEMENTS = [
  `CREATE TABLE location_task (
    id TEXT NOT NULL PRIMARY KEY,
    place_name TEXT NOT NULL CHECK (length(trim(place_name)) BETWEEN 1 AND 100),
    details TEXT NOT NULL CHECK (length(details) <= 1000),
    latitude REAL NOT NULL CHECK (latitude BETWEEN -90 AND 90),
    longitude REAL NOT NULL CHECK (longitude BETWEEN -180 AND 180),
    radius_m INTEGER NOT NULL CHECK (typeof(radius_m) = 'integer' AND radius_m BETWEEN 50 AND 2000),
    monitoring INTEGER NOT NULL CHECK (monitoring IN (0, 1)),
    monitoring_auto_stopped INTEGER NOT NULL CHECK (monitoring_auto_stopped IN (0, 1)),
    alert_on TEXT NOT NULL CHECK (alert_on IN ('enter', 'exit')),
    active_from_date TEXT CHECK (active_from_date GLOB ${DATE_GLOB}),
    active_weekdays TEXT NOT NULL CHECK (active_weekdays <> '' AND active_weekdays NOT GLOB '*[^0-6]*'),
    active_start_time TEXT CHECK (active_start_time GLOB ${TIME_GLOB}),
    active_end_time TEXT CHECK (active_end_time GLOB ${TIME_GLOB}),
    inside_state TEXT NOT NULL CHECK (inside_state IN ('unknown', 'inside', 'outside')),
    last_transition_at INTEGER,
    last_alert_at INTEGER,
    snoozed_until INTEGER,
    visit_alerted INTEGER NOT NULL CHECK (visit_alerted IN (0, 1)),
    drift_exit_at INTEGER,
    deferred_alert_at INTEGER,
    scheduled_alert_at INTEGER,
    pending_alert_at INTEGER,
    search_text TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    CHECK ((active_start_time IS NULL) = (active_end_time IS NULL))
  )`,
  'CREATE INDEX location_task_by_monitoring ON location_task (monitoring)',

  `CREATE TABLE schedule (
    id TEXT NOT NULL PRIMARY KEY,
    title TEXT NOT NULL CHECK (length(trim(title)) BETWEEN 1 AND 200),
    note TEXT NOT NULL CHECK (length(note) <= 1000),
    frequency TEXT NOT NULL CHECK (frequency IN ('weekly', 'monthly', 'yearly')),
    weekdays TEXT NOT NULL CHECK (weekdays NOT GLOB '*[^0-6]*'),
    day_of_month INTEGER NOT NULL CHECK (day_of_month = -1 OR day_of_month BETWEEN 1 AND 31),
    month INTEGER CHECK (month BETWEEN 1 AND 12),
    interval INTEGER NOT NULL CHECK (interval BETWEEN 1 AND 99),
    start_date TEXT NOT NULL CHECK (start_date GLOB ${DATE_GLOB}),
    add_time TEXT NOT NULL CHECK (add_time GLOB ${TIME_GLOB}),
    active INTEGER NOT NULL CHECK (active IN (0, 1)),
    notify INTEGER NOT NULL CHECK (notify IN (0, 1)),
    last_generated_date TEXT CHECK (last_generated_date GLOB ${DATE_GLOB}),
    search_text TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    CHECK (frequency <> 'weekly' OR weekdays <> ''),
    CHECK (frequency <> 'yearly' OR month IS NOT NULL)
  )`,

  `CREATE TABLE task (
    id TEXT NOT NULL PRIMARY KEY,
    title TEXT NOT NULL CHECK (length(trim(title)) BETWEEN 1 AND 200),
    note TEXT NOT NULL CHECK (length(note) <= 1000),
    done INTEGER NOT NULL CHECK (done IN (0, 1)),
    done_at INTEGER,
    due_date TEXT CHECK (due_date GLOB ${DATE_GLOB}),
    reminder_time TEXT CHECK (reminder_time GLOB ${TIME_GLOB}),
    reminder_snoozed_until INTEGER,
    sort_order REAL NOT NULL,
    source TEXT NOT NULL CHECK (source IN ('manual', 'schedule', 'location')),
    schedule_id TEXT REFERENCES schedule (id) ON DELETE SET NULL,
    location_task_id TEXT REFERENCES location_task (id) ON DELETE SET NULL,
    occurrence_date TEXT CHECK (occurrence_date GLOB ${DATE_GLOB}),
    search_text TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    UNIQUE (schedule_id, occurrence_date),
    CHECK (done = (done_at IS NOT NULL)),
    CHECK (reminder_time IS NULL OR due_date IS NOT NULL),
    CHECK (source <> 'location' OR location_task_id IS NOT NULL)
  )`,
  'CREATE INDEX task_by_sort_order ON task (done, sort_order, id)',
  'CREATE INDEX task_by_done_at ON task (done, done_at, id)',
  'CREATE INDEX task_by_location_task ON task (location_task_id, done, sort_order, id)',
  `CREATE INDEX task_by_reminder ON task (done, due_date, reminder_time)
    WHERE reminder_time IS NOT NULL`,
  `CREATE INDEX task_by_snooze ON task (done, reminder_snoozed_until)
    WHERE reminder_snoozed_until IS NOT NULL`,
  `CREATE UNIQUE INDEX task_linked_once ON task (location_task_id) WHERE source = 'location'`,

  `CREATE TABLE occurrence (
    schedule_id TEXT NOT NULL REFERENCES schedule (id) ON DELETE CASCADE,
    occurrence_date TEXT NOT NULL CHECK (occurrence_date GLOB ${DATE_GLOB}),
    task_id TEXT NOT NULL UNIQUE,
    visible_from TEXT NOT NULL,
    visible_until TEXT NOT NULL,
    generated_at INTEGER,
    PRIMARY KEY (schedule_id, occurrence_date)
  )`,
  'CREATE INDEX occurrence_by_time ON occurrence (generated_at, visible_from)',
  'CREATE INDEX occurrence_by_schedule ON occurrence (schedule_id, generated_at, visible_from)',

  // No foreign key: a row outlives its location task until the region is unregistered.
  `CREATE TABLE geofence_registration (
    location_task_id TEXT NOT NULL PRIMARY KEY,
    latitude REAL NOT NULL,
    longitude REAL NOT NULL,
    radius_m INTEGER NOT NULL,
    attempted_at INTEGER NOT NULL,
    error_message TEXT
  )`,

  `CREATE TABLE transition_log (
    id TEXT NOT NULL PRIMARY KEY,
    location_task_id TEXT NOT NULL REFERENCES location_task (id) ON DELETE CASCADE,
    type TEXT NOT NULL CHECK (type IN ('enter', 'exit')),
    occurred_at INTEGER NOT NULL,
    outcome TEXT NOT NULL,
    related_at INTEGER
  )`,

  `CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    sound_id TEXT NOT NULL DEFAULT 'marimba',
    vibration_pattern TEXT NOT NULL DEFAULT 'short'
      CHECK (vibration_pattern IN ('none', 'short', 'long', 'pulse')),
    widget_show_done INTEGER NOT NULL DEFAULT 0 CHECK (widget_show_done IN (0, 1)),
    analytics_enabled INTEGER NOT NULL DEFAULT 1 CHECK (analytics_enabled IN (0, 1)),
    theme_mode TEXT NOT NULL DEFAULT 'system' CHECK (theme_mode IN ('system', 'light', 'dark')),
    accent TEXT NOT NULL DEFAULT 'emerald'
  )`,
  'INSERT INTO settings (id) VALUES (1)',
];
