import type { Member, Role } from '@/types/records';

export const ROLES: readonly Role[] = ['admin', 'surveyor', 'workshop'];

/** Orders by role, then by name. */
export function sortMembers(members: readonly Member[]): Member[] {
  return [...members].sort(
    (first, second) =>
      ROLES.indexOf(first.role) - ROLES.indexOf(second.role) ||
      first.display_name.localeCompare(second.display_name),
  );
}

export function isLastAdmin(members: readonly Member[], userId: string): boolean {
  const admins = members.filter((member) => member.role === 'admin');
  return admins.length === 1 && admins[0]?.id === userId;
}

/** Returns the first letters of the first two words. */
export function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map((word) => [...word][0]?.toUpperCase()).join('');
}
