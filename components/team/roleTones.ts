import type { Tone } from '@/constants/theme';
import type { Role } from '@/types/records';

export const ROLE_TONES: Record<Role, Tone> = {
  admin: 'brand',
  surveyor: 'info',
  workshop: 'success',
};
