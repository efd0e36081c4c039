import type { Role } from '@/types/records';

export type Login = { email: string; password: string; display_name: string };

export const DEMO_COMPANY_NAME = 'Northside Windows';

const password = 'mitreline-demo';

export const DEMO_LOGINS: Record<Role, Login> = {
  admin: { email: 'admin@example.com', password, display_name: 'Alex Morgan' },
  surveyor: { email: 'surveyor@example.com', password, display_name: 'Sofia Ricci' },
  workshop: { email: 'workshop@example.com', password, display_name: 'Walter Ortega' },
};
