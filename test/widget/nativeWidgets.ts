import { readFileSync } from 'node:fs';
import { parseWidgetSql, type WidgetSql } from './widgetSql';

export const WIDGET_DIRECTORIES = {
  Android: 'android/app/src/main/java/com/waylist/app/widget',
  iOS: 'ios/WaylistWidget',
};

export type WidgetPlatform = keyof typeof WIDGET_DIRECTORIES;

export const WIDGET_PLATFORMS: WidgetPlatform[] = ['Android', 'iOS'];

export function readWidgetSql(platform: WidgetPlatform): WidgetSql {
  const fileName = platform === 'Android' ? 'WidgetSql.kt' : 'WidgetSql.swift';
  return parseWidgetSql(readFileSync(`${WIDGET_DIRECTORIES[platform]}/${fileName}`, 'utf8'));
}
