import type { MemberRoles } from '@/services/api/generated';

// These decide only which actions are shown; the server enforces the same rules.
// Each takes a `Member`, or a `Group`, which holds the current user's roles.

export function isAdmin({ roles }: MemberRoles): boolean {
  return roles.includes('admin');
}

/** Reports whether the member may edit the rules, guides and contacts of `propertyId`. */
export function canManageProperty(member: MemberRoles, propertyId: string): boolean {
  return isAdmin(member) || member.propertyAdminOf.includes(propertyId);
}

/** The `admin` role does not imply this one. */
export function canManageCosts({ roles }: MemberRoles): boolean {
  return roles.includes('financialAdmin');
}
