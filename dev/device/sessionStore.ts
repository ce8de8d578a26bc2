import { create } from 'zustand';
import type { GeoPoint } from '../../src/domain/geo';
import type { Permission } from '../../src/platform/permissions/PermissionService';
import type { WidgetContent } from '../../test/widget/FakeWidget';

/** The part of the simulated phone that a reload discards. */
interface SessionState {
  foregroundScreen: 'app' | 'home' | 'systemSettings';
  permissionPrompt: { permission: Permission; resolve(isAllowed: boolean): void } | null;
  mapCenter: GeoPoint | null;
  widgetContent: WidgetContent | null;
  isSavingDatabase: boolean;
}

export const useSessionStore = create<SessionState>()(() => ({
  foregroundScreen: 'app',
  permissionPrompt: null,
  mapCenter: null,
  widgetContent: null,
  isSavingDatabase: false,
}));
