/** How long each kind of wait on the database may last, in milliseconds. The app gives up on a call after 30 seconds. */
export const DEADLINES = {
  /** For a turn at a connection, or at SQLite's one writer. */
  turn: 15_000,
  connect: 10_000,
  /** For a lock that another transaction or process holds. */
  lock: 8000,
  /** PostgreSQL ends a transaction whose server has gone quiet, which frees a frozen server's locks. */
  idleTransaction: 10_000,
  statement: 20_000,
  /** For an answer that should be immediate, or past a statement's deadline. After it the connection counts as dead. */
  silence: 5000,
};
