import {sql} from 'kysely';

import type {Document} from '../api/types';
import type {LocalDocument} from '../domain/document';
import type {Database} from './schema';

export function listDocuments(db: Database): Promise<LocalDocument[]> {
  return db.selectFrom('documents').selectAll().orderBy('id').execute();
}

export async function isProductAttachment(db: Database, documentId: string): Promise<boolean> {
  const product = await db
    .selectFrom('products')
    .select('id')
    .where(sql<boolean>`instr(attachmentIds, ${documentId})`)
    .limit(1)
    .executeTakeFirst();
  return product !== undefined;
}

/** Records the versions that the user saw. A version that has arrived since stays unseen. */
export async function markDocumentsSeen(db: Database, documents: Document[]): Promise<void> {
  await db.transaction().execute(async transaction => {
    for (const {id, version} of documents) {
      await transaction
        .updateTable('documents')
        .set({seenVersion: sql`max(ifnull(seenVersion, 0), ${version})`})
        .where('id', '=', id)
        .execute();
    }
  });
}

/** Marks the unannounced versions as announced and returns them, so only one caller gets each. */
export function claimUnannouncedDocuments(db: Database): Promise<LocalDocument[]> {
  return db
    .updateTable('documents')
    .set({notifiedVersion: sql`version`})
    .where(sql<boolean>`ifnull(notifiedVersion, 0) < version`)
    .returningAll()
    .execute();
}

export async function clearLocalCopy(db: Database, localPath: string): Promise<void> {
  await db
    .updateTable('documents')
    .set({localPath: null, localVersion: null})
    .where('localPath', '=', localPath)
    .execute();
}
