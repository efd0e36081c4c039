import type { AxiosInstance } from 'axios';

import type { Role, Schemas } from '@/types/records';

export type Invite = Schemas['InviteResponse'];

export async function changeRole(http: AxiosInstance, userId: string, role: Role): Promise<void> {
  await http.patch(`/members/${userId}`, { role });
}

export async function removeMember(http: AxiosInstance, userId: string): Promise<void> {
  await http.delete(`/members/${userId}`);
}

/** Returns the invites that are neither used nor expired. */
export async function listInvites(http: AxiosInstance): Promise<Invite[]> {
  return (await http.get<Invite[]>('/invites')).data;
}

export async function createInvite(http: AxiosInstance, role: Role): Promise<Invite> {
  return (await http.post<Invite>('/invites', { role })).data;
}

export async function mailInvite(
  http: AxiosInstance,
  code: string,
  request: Schemas['InviteMailRequest'],
): Promise<void> {
  await http.post(`/invites/${code}/email`, request);
}

export async function revokeInvite(http: AxiosInstance, code: string): Promise<void> {
  await http.delete(`/invites/${code}`);
}
