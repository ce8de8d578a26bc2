import { BackHandler } from 'react-native';

/** react-native-web's BackHandler only logs an error. The Escape key calls its listeners instead. */
export function mapEscapeToBackButton(): void {
  BackHandler.addEventListener = (type, listener) => {
    function handleKeyUp({ key, timeStamp }: KeyboardEvent): void {
      if (key === 'Escape') {
        listener({ type, timeStamp });
      }
    }
    document.addEventListener('keyup', handleKeyUp);
    return { remove: () => document.removeEventListener('keyup', handleKeyUp) };
  };
}
