/** Props that let the digit keys answer an item. A phone has no such keys. */
export function digitKeys(_onDigit: (digit: number) => void): object {
  return {};
}

/** Whether a form opens with the focus on its first item. On a phone that would open the keypad over the photo. */
export const STARTS_FOCUSED: boolean = false;
