import type { WidgetBridge } from '../../src/platform/widget/WidgetBridge';

export class FakeWidgetBridge implements WidgetBridge {
  refreshCount = 0;

  refresh(): void {
    this.refreshCount++;
  }
}
