import type { SqlConnection } from '@/core/dependencies/sqlConnection';

import type { Conditions } from '../conditions';

const SLOW_QUERY_DURATION_MS = 5000;

/** Applies the database condition. Queries of plots are affected, so that the launch completes. */
export function simulateDatabaseFaults(
  connection: SqlConnection,
  conditions: Conditions,
): SqlConnection {
  return {
    ...connection,
    async selectRows(query, parameters) {
      const { database } = conditions.getValue();
      const isPlotQuery = query.includes('FROM plots');
      if (database === 'unopenable' || (database === 'unreadable' && isPlotQuery)) {
        throw new Error('Error code 10: disk I/O error');
      }
      if (database === 'slow' && isPlotQuery) {
        await new Promise((resolve) => setTimeout(resolve, SLOW_QUERY_DURATION_MS));
      }
      return connection.selectRows(query, parameters);
    },
  };
}
