import type { ScreenState } from '../support/screenStates';

export const states: ScreenState[] = [
  { name: 'start-launch', arrange: preview => preview.open({ faults: { databaseStall: true } }) },
];
