import { connect } from '../../support/sqlite';
import { phone } from './phone';

/** Like iOS, better-sqlite3 binds every number as a float. */
export const openDatabaseAsync = async () => (phone.database ??= connect(':memory:'));
