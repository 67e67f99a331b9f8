import type { ServiceDependencies } from '@/core/dependencies/serviceDependencies';
import type { Database } from '@/database/createDatabase';

/** What each service is created from. */
export interface ServiceContext extends ServiceDependencies {
  database: Database;
}
