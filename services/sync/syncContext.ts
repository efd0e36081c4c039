import type { AxiosInstance } from 'axios';

import type { Database } from '@/services/database/database';

/** What every step of a sync run needs. */
export type SyncContext = {
  database: Database;
  http: AxiosInstance;
  userId: string;
};
