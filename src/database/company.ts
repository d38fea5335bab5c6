import type {Company} from '../api/types';
import {parseJson} from './columns';
import type {Database} from './schema';

export async function getCompany(db: Database): Promise<Company> {
  const row = await db.selectFrom('company').selectAll().executeTakeFirstOrThrow();
  return {
    ...row,
    allowDiscountEdit: row.allowDiscountEdit === 1,
    currencies: parseJson(row.currencies),
    clientFieldDefs: parseJson(row.clientFieldDefs),
  };
}
