/**
 * The sharer's permissions, in the order of their prompts. `denialPolicy` says
 * what a denial does: `block` stops the set-up, `warn` lets the user continue
 * after an explanation, and `skip` continues at once.
 */
export const PERMISSION_STEPS = [
  { name: 'receiveSms', icon: 'message-text-outline', denialPolicy: 'block' },
  { name: 'sendSms', icon: 'send-outline', denialPolicy: 'block' },
  { name: 'phoneState', icon: 'sim-outline', denialPolicy: 'warn' },
  { name: 'contacts', icon: 'account-outline', denialPolicy: 'skip' },
  { name: 'notifications', icon: 'bell-outline', denialPolicy: 'skip' },
];

/** Returns the first step that is neither granted nor in `skippedNames`. */
export function findCurrentStep(statuses, skippedNames) {
  return PERMISSION_STEPS.find(
    ({ name }) => statuses[name] !== 'granted' && !skippedNames.includes(name),
  );
}

/** Returns true when only the system settings can grant a permission in `status`. */
export function isBlockedStatus(status) {
  return status === 'blocked' || status === 'restricted';
}

/** Returns true when the current `step` was refused and needs an explanation. */
export function isDenialShown(step, status) {
  return step.denialPolicy !== 'skip' && status !== 'undetermined';
}
