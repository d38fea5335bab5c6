import type {Tag} from '../api/types';
import type {Database} from './schema';

/** Returns the tags in order of creation, which is the order of their UUIDv7 ids. */
export function listTags(db: Database): Promise<Tag[]> {
  return db.selectFrom('tags').selectAll().orderBy('id').execute();
}
