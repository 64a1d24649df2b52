export interface JobTables {
  jobs: {
    name: string;
    /** When the last run that succeeded began; 0 before the first. */
    last_run_at: number;
    /** The server process that last took the job. */
    runner: string;
    /** No other run begins before this time. */
    leased_until: number;
  };
}
