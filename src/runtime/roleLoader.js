// A phone and the service worker have the roles in their only bundle.
import * as roles from './roles';

export async function canDeferRoles() {
  return false;
}

export async function loadRoles() {
  return roles;
}
