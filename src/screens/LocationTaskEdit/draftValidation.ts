import type { AlertWindow, LocationTaskDraft } from '../../domain/locationTask';
import { DETAILS_RULE, PLACE_NAME_RULE, validateText } from '../../domain/textLimits';

/** Returns a message for the user, or null if the window can be saved. */
export function validateAlertWindow({ activeWeekdays }: AlertWindow): string | null {
  return activeWeekdays.length === 0 ? 'Choose at least one day.' : null;
}

export function canSaveDraft(draft: LocationTaskDraft): boolean {
  return [
    validateText(draft.placeName, PLACE_NAME_RULE),
    validateText(draft.details, DETAILS_RULE),
    validateAlertWindow(draft),
  ].every(errorMessage => errorMessage === null);
}
