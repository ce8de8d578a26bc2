export interface WidgetBridge {
  /** Has every home-screen widget read the database again. */
  refresh(): void;
}
