import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { performAction } from './renderApp';

type Element = ReturnType<typeof screen.getByRole>;

function getCellTop(element: Element): number {
  return StyleSheet.flatten(element.props.style)?.top ?? getCellTop(element.parent!);
}

/** From top to bottom. FlashList recycles its cells, so the tree's order is another. */
export function listRowTitles(): string[] {
  return screen
    .queryAllByRole('checkbox')
    .sort((left, right) => getCellTop(left) - getCellTop(right))
    .map(checkbox => checkbox.props.accessibilityLabel);
}

export function getRow(title: string): Element {
  return screen.getByLabelText(`${title},`, { exact: false });
}

export function performRowAction(
  title: string,
  actionName: 'delete' | 'moveUp' | 'moveDown',
): Promise<void> {
  const row = getRow(title);
  return performAction(() =>
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } }),
  );
}
