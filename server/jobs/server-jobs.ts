import { deleteExpiredRows } from '../auth/expired-rows';
import { eraseDeletedPositions } from '../positions/deletion';
import type { Services } from '../services';
import type { Job } from './scheduler';

const HOURLY = '0 * * * *';

/** All the scheduled work of `serve`. */
export const serverJobs = ({ db, now }: Services): Job[] => [
  { name: 'delete-expired-rows', schedule: HOURLY, run: () => deleteExpiredRows(db, now()) },
  {
    name: 'erase-deleted-positions',
    schedule: HOURLY,
    run: (signal) => eraseDeletedPositions(db, signal),
  },
];
