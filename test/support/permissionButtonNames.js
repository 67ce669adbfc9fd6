/** The buttons of the sharer's Permissions screen, in the order of its steps. */
const PERMISSION_BUTTON_NAMES = [
  'Allow receiving SMS',
  'Allow sending SMS',
  'Allow Phone permission',
  'Allow contacts',
  'Allow notifications',
];

module.exports = { PERMISSION_BUTTON_NAMES };
