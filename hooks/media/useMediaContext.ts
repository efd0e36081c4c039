import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useSession } from '@/contexts/SessionContext';
import type { MediaContext } from '@/services/media/mediaFiles';

export function useMediaContext(): MediaContext {
  const { api, store, member } = useSession();
  return { api, store, deviceServices: useDeviceServices(), userId: member.user_id };
}
