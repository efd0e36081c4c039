import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/types/records';

import { FakeApiError, type FakeRequest, type Handler } from './fakeHttp';
import type { createFakeRecords } from './fakeRecords';

type Member = Schemas['MemberResponse'];
type Credentials = Schemas['AuthResponse'];

export const FAKE_PASSWORD = 'correct horse';

/** The members of one company, and their tokens. */
export function createFakeAccounts(records: ReturnType<typeof createFakeRecords>) {
  const companyId = randomUUID();
  const members = new Map<string, Member>();
  const userIdsByAccessToken = new Map<string, string>();
  const userIdsByRefreshToken = new Map<string, string>();

  function issueTokens(member: Member): Credentials {
    const credentials = { access_token: randomUUID(), refresh_token: randomUUID(), member };
    userIdsByAccessToken.set(credentials.access_token, member.user_id);
    userIdsByRefreshToken.set(credentials.refresh_token, member.user_id);
    return credentials;
  }

  /** Adds a member, or changes the one with `fields.user_id`. */
  function saveMember(fields: Partial<Member> = {}): Credentials {
    const member: Member = {
      user_id: randomUUID(),
      company_id: companyId,
      role: 'admin',
      display_name: 'Olivia Hart',
      email: `member${members.size + 1}@example.com`,
      ...members.get(fields.user_id ?? ''),
      ...fields,
    };
    const { user_id, role, display_name, email } = member;
    members.set(user_id, member);
    records.saveEntity('member', { id: user_id, role, display_name, email });
    return issueTokens(member);
  }

  function saveCompany(name: string): void {
    const settings = { triangle_points_to: 'handle', default_view_side: 'internal' } as const;
    records.saveEntity('company', { id: companyId, name, ...settings });
  }

  function authenticate(request: FakeRequest): Member {
    const token = String(request.headers.Authorization).replace('Bearer ', '');
    const member = members.get(userIdsByAccessToken.get(token) ?? '');
    if (!member) throw new FakeApiError(401, 'unauthorized');
    return member;
  }

  const findMember = (email: string) => [...members.values()].find((m) => m.email === email);

  const handlers: Record<string, Handler> = {
    'POST /auth/signup': ({ body }) => {
      const { email, display_name, company_name } = body as Schemas['SignupRequest'];
      if (findMember(email)) throw new FakeApiError(409, 'email_taken');
      if (company_name) saveCompany(company_name);
      return {
        data: saveMember({ email, display_name, role: company_name ? 'admin' : 'surveyor' }),
      };
    },
    'POST /auth/login': ({ body }) => {
      const { email, password } = body as Schemas['LoginRequest'];
      const member = findMember(email);
      if (!member || password !== FAKE_PASSWORD) throw new FakeApiError(401, 'invalid_credentials');
      return { data: issueTokens(member) };
    },
    'POST /auth/refresh': ({ body }) => {
      const member = members.get(
        userIdsByRefreshToken.get((body as Credentials).refresh_token) ?? '',
      );
      if (!member) throw new FakeApiError(401, 'invalid_refresh_token');
      return { data: issueTokens(member) };
    },
    'POST /auth/logout': ({ body }) => {
      userIdsByRefreshToken.delete((body as Credentials).refresh_token);
      return { status: 204 };
    },
    'DELETE /account': (request) => {
      const { user_id } = authenticate(request);
      const hasOtherAdmin = [...members.values()].some(
        (member) => member.role === 'admin' && member.user_id !== user_id,
      );
      if (!hasOtherAdmin && !request.params.confirm_company_deletion) {
        throw new FakeApiError(409, 'confirmation_required');
      }
      members.delete(user_id);
      return { status: 204 };
    },
  };

  saveCompany('Northside Windows');
  return {
    handlers,
    members,
    saveMember,
    authenticate,
    expireAccessTokens: () => userIdsByAccessToken.clear(),
    revokeRefreshTokens: () => userIdsByRefreshToken.clear(),
  };
}
