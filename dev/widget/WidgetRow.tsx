import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { openLink } from '../device/lifecycle';
import { setTaskDoneFromWidget } from '../device/widget';

interface WidgetRowProps {
  taskId: string;
  title: string;
  done: boolean;
  children?: ReactNode;
}

export function openList(): Promise<void> {
  return openLink('waylist://list');
}

export function WidgetRow({ taskId, title, done, children }: WidgetRowProps): ReactNode {
  return (
    <li>
      <button
        className="checkbox"
        role="checkbox"
        aria-checked={done}
        aria-label={title}
        onClick={() => setTaskDoneFromWidget(taskId, !done)}
      >
        {done && <Check size={14} strokeWidth={3.5} />}
      </button>
      <button className="title" onClick={openList}>
        {title}
      </button>
      {children}
    </li>
  );
}
