/** A closed page cannot be woken without a push service, so in a browser the reminder is a calendar entry. */
export const CAN_REMIND: boolean = false;

export async function allowReminders(): Promise<boolean> {
  return false;
}

export async function setReminders(): Promise<void> {}
