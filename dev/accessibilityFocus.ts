import { AccessibilityInfo } from 'react-native';

/**
 * react-native-web has no `sendAccessibilityEvent`. The document's focus stands in for the screen
 * reader's, except while a text field has it: on a phone the event does not interrupt typing.
 */
export function mapAccessibilityFocusToDocument(): void {
  AccessibilityInfo.sendAccessibilityEvent = (element, eventType) => {
    const isTyping = document.activeElement?.matches('input, textarea');
    if (eventType === 'focus' && element instanceof HTMLElement && !isTyping) {
      element.focus();
    }
  };
}
