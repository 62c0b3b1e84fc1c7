export interface Lockable {
  locked: boolean;
}

/** The weekly check-in is locked like a catalog item. */
export const CHECKIN_FEATURE: Lockable = { locked: true };

/** The one rule behind every lock in the app. */
export function canAccess(item: Lockable, lifetimeUnlocked: boolean): boolean {
  return lifetimeUnlocked || !item.locked;
}
