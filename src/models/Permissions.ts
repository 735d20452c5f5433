/** Locks cannot be enforced without these. */
const REQUIRED_PERMISSIONS = ["usageAccess", "overlay"] as const;
export const PERMISSIONS = [...REQUIRED_PERMISSIONS, "notifications"] as const;

export type Permission = (typeof PERMISSIONS)[number];
export type PermissionState = Record<Permission, boolean>;

export function canEnforceLocks(state: PermissionState): boolean {
  return REQUIRED_PERMISSIONS.every((permission) => state[permission]);
}
