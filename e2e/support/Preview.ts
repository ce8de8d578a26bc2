import type { Locator, Page } from '@playwright/test';
import {
  CONDITION_LABELS,
  DEVICE_STORAGE_KEY,
  FAULT_LABELS,
  type DeviceState,
  type Fault,
  type PhoneSize,
} from '../../dev/device/deviceState';
import type { DataSource } from '../../dev/sampleData/DataSet';
import type { AlertConditions } from '../../src/domain/alertConditions';
import { MINUTE_MS } from '../../src/domain/duration';
import { buildConditions, NOW } from '../../test/factories';
import { FRESH_INSTALL_CONDITIONS } from '../../test/fakes/FakePermissionService';
import { waitForStableDocument } from './waitForStableDocument';

interface OpenOptions extends Partial<Omit<DeviceState, 'conditions' | 'pendingData'>> {
  /** With data, every permission starts granted. Without, the app is a fresh install. */
  data?: DataSource;
  conditions?: Partial<AlertConditions>;
}

/** The preview page: the phone, and a method for each control of the panel. */
export class Preview {
  readonly page: Page;
  /** The frame element, for screenshots. */
  readonly screen: Locator;
  /** Everything on the phone's screen. */
  readonly phone: Locator;
  readonly notifications: Locator;
  readonly panel: Locator;
  /** The widget in the panel. */
  readonly widget: Locator;
  private readonly phoneSize: PhoneSize;

  constructor(page: Page, phoneSize: PhoneSize) {
    this.page = page;
    this.phoneSize = phoneSize;
    this.screen = page.locator('iframe');
    this.phone = this.screen.contentFrame().locator('body');
    this.notifications = this.phone.getByRole('article', { name: 'Notification' });
    this.panel = page.getByRole('complementary');
    this.widget = this.panel.getByRole('group', { name: 'Widget' });
  }

  /** Starts the app on Friday 8 January 2027 at 10:00. Call it once per test. */
  async open({ data, conditions, ...overrides }: OpenOptions = {}): Promise<void> {
    const state: Partial<DeviceState> = {
      phoneSize: this.phoneSize,
      clockOffsetMs: NOW - Date.now(),
      pendingData: data,
      conditions: buildConditions({ ...(data ? {} : FRESH_INSTALL_CONDITIONS), ...conditions }),
      ...overrides,
    };
    await this.page.addInitScript(
      ([key, value]) => localStorage.setItem(key, localStorage.getItem(key) ?? value),
      [DEVICE_STORAGE_KEY, JSON.stringify({ state })],
    );
    await this.waitForStart(() => this.page.goto('/'));
  }

  /** Waits until saves, map rendering and animations have finished. */
  async waitUntilIdle(): Promise<void> {
    await this.phone.evaluate(waitForStableDocument);
  }

  async openTab(name: 'List' | 'Map' | 'Schedule' | 'Settings'): Promise<void> {
    await this.phone.getByRole('tab', { name }).click();
    await this.waitUntilIdle();
  }

  async answerPermissionPrompt(answer: 'allow' | 'deny'): Promise<void> {
    const name = answer === 'allow' ? 'Allow' : 'Don’t allow';
    await this.phone
      .getByRole('dialog', { name: 'Allow Waylist' })
      .getByRole('button', { name, exact: true })
      .click();
  }

  /** Confirms the open date or time picker with `YYYY-MM-DD` or `HH:mm`. */
  async confirmPicker(value: string): Promise<void> {
    await this.phone.locator('.date-time-input').fill(value);
    await this.phone.getByRole('dialog').getByRole('button', { name: 'Done' }).click();
  }

  async enterRegion(placeName: string): Promise<void> {
    await this.selectOption('Saved place', placeName);
    await this.pressButton('Arrive');
  }

  async exitRegion(placeName: string): Promise<void> {
    await this.selectOption('Saved place', placeName);
    await this.pressButton('Leave');
  }

  moveToMapCenter(): Promise<void> {
    return this.pressButton('Move to the map’s centre');
  }

  async advanceClock(durationMs: number): Promise<void> {
    await this.panel.getByPlaceholder('Minutes').fill(String(durationMs / MINUTE_MS));
    await this.pressButton('Advance');
  }

  async setConditions(changes: Partial<AlertConditions>): Promise<void> {
    for (const [name, value] of Object.entries(changes)) {
      const label = CONDITION_LABELS[name as keyof AlertConditions];
      await (typeof value === 'boolean'
        ? this.setChecked(label, value)
        : this.selectOption(label, value));
    }
  }

  setOnline(isOnline: boolean): Promise<void> {
    return this.setChecked('Online', isOnline);
  }

  setFault(fault: Fault, isActive: boolean): Promise<void> {
    return this.setChecked(FAULT_LABELS[fault], isActive);
  }

  showHomeScreen(): Promise<void> {
    return this.pressButton('Home screen');
  }

  enterForeground(): Promise<void> {
    return this.pressButton('Return to the app');
  }

  sendPushMessage(): Promise<void> {
    return this.pressButton('Send a push message');
  }

  async openLink(url: string): Promise<void> {
    await this.panel.getByRole('textbox', { name: 'Link' }).fill(url);
    await this.pressButton('Open link');
  }

  setMapAvailability(mapAvailability: DeviceState['mapAvailability']): Promise<void> {
    return this.waitForStart(() => this.selectOption('Map', mapAvailability));
  }

  setPlatform(platform: DeviceState['platform']): Promise<void> {
    return this.waitForStart(() => this.selectOption('Platform', platform));
  }

  setPhoneSize(phoneSize: PhoneSize): Promise<void> {
    return this.waitForStart(() => this.selectOption('Size', phoneSize));
  }

  restartApp(): Promise<void> {
    return this.waitForStart(() => this.pressButton('Restart'));
  }

  reinstallApp(): Promise<void> {
    return this.waitForStart(() => this.pressButton('Fresh install'));
  }

  loadData(name: 'sample' | 'large'): Promise<void> {
    const label = name === 'sample' ? 'Load sample data' : 'Load 10,000 tasks and 200 places';
    return this.waitForStart(() => this.pressButton(label));
  }

  corruptDatabase(): Promise<void> {
    return this.waitForStart(() => this.pressButton('Corrupt the database'));
  }

  raiseDatabaseVersion(): Promise<void> {
    return this.waitForStart(() => this.pressButton('Raise the database version'));
  }

  private async waitForStart(loadPage: () => Promise<unknown>): Promise<void> {
    await Promise.all([this.page.waitForEvent('load'), loadPage()]);
    await this.widget.waitFor();
    await this.waitUntilIdle();
  }

  // Each control first lets the app finish the previous step, such as registering a region.

  private async pressButton(name: string): Promise<void> {
    await this.waitUntilIdle();
    await this.panel.getByRole('button', { name, exact: true }).click();
  }

  private async setChecked(name: string, isChecked: boolean): Promise<void> {
    await this.waitUntilIdle();
    await this.panel.getByRole('checkbox', { name, exact: true }).setChecked(isChecked);
  }

  private async selectOption(name: string, valueOrLabel: string): Promise<void> {
    await this.waitUntilIdle();
    await this.panel.getByRole('combobox', { name, exact: true }).selectOption(valueOrLabel);
  }
}
