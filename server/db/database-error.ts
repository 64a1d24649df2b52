export type DatabaseProblem =
  | 'unavailable'
  | 'full'
  /** Another process holds SQLite's write lock. */
  | 'locked'
  /** The row that a write refers to was deleted by another request. */
  | 'parent_deleted'
  | 'unstorable_text';

/** A failure that is no fault of the query, in the same terms for both databases. */
export class DatabaseError extends Error {
  constructor(
    readonly problem: DatabaseProblem,
    cause: Error & { code?: string | undefined },
  ) {
    super(cause.message || cause.code, { cause });
  }
}
