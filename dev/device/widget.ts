import widgetSource from '../../android/app/src/main/java/com/waylist/app/widget/WidgetSql.kt?raw';
import { runTransaction } from '../../src/db/transaction';
import { logError } from '../../src/utils/errors';
import { FakeWidget } from '../../test/widget/FakeWidget';
import { parseWidgetSql } from '../../test/widget/widgetSql';
import { clock } from './clock';
import { sqlDriver } from './database';
import { appLifecycle, backgroundTaskService } from './lifecycle';
import { useSessionStore } from './sessionStore';

const widget = new FakeWidget(parseWidgetSql(widgetSource), sqlDriver);

export async function refreshWidget(): Promise<void> {
  try {
    useSessionStore.setState({ widgetContent: await widget.readContent(clock.getNowMs()) });
  } catch (error) {
    logError('refreshWidget', error);
    useSessionStore.setState({ widgetContent: null });
  }
}

export async function setTaskDoneFromWidget(taskId: string, done: boolean): Promise<void> {
  try {
    await runTransaction(sqlDriver, () => widget.setTaskDone(taskId, done, clock.getNowMs()));
  } catch (error) {
    logError('setTaskDoneFromWidget', error);
  }
  await refreshWidget();
  await backgroundTaskService.startTask('widget');
  // The panel shows a widget beside the open app. On a phone the user would have left and returned.
  if (appLifecycle.isForeground) {
    await appLifecycle.enterForeground();
  }
}
