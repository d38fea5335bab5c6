import {execFileSync} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {cp, rm} from 'node:fs/promises';
import path from 'node:path';

/** Selects the PostgreSQL server. The tests never open the database that this URL names. */
const clusterUrl = process.env.DATABASE_URL ?? 'postgresql:///postgres';
const maintenanceUrl = getDatabaseUrl('postgres');

function runSql(databaseUrl: string, sql: string) {
  const options = ['--no-psqlrc', '--quiet', '--tuples-only', '--no-align'];
  return execFileSync('psql', [...options, '--command', sql, databaseUrl], {encoding: 'utf8'});
}

export function createDatabaseName() {
  return `samplecase_e2e_${randomUUID().slice(0, 8)}`;
}

export function getDatabaseUrl(databaseName: string) {
  const url = new URL(clusterUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

export function getMediaDirectory(databaseName: string) {
  return path.resolve('out/playwright-media', databaseName);
}

/** Copies the database `sourceName` and its media directory. */
export async function copyServerData(sourceName: string, databaseName: string) {
  runSql(maintenanceUrl, `CREATE DATABASE ${databaseName} TEMPLATE ${sourceName}`);
  await cp(getMediaDirectory(sourceName), getMediaDirectory(databaseName), {recursive: true});
}

export async function deleteServerData(databaseName: string) {
  runSql(maintenanceUrl, `DROP DATABASE ${databaseName} WITH (FORCE)`);
  await rm(getMediaDirectory(databaseName), {recursive: true, force: true});
}

/** Changes synced rows as the back office would, so that devices pull them. */
export function updateSyncedRows(databaseName: string, sql: string) {
  const lockSql = `SELECT lock_sync_group(id, sync_group)
    FROM companies, unnest(ARRAY['catalog', 'clients', 'documents', 'quotations']) AS sync_group`;
  runSql(getDatabaseUrl(databaseName), `${lockSql}; ${sql}`);
}

export function queryRows(databaseName: string, sql: string): Record<string, unknown>[] {
  const jsonSql = `SELECT coalesce(json_agg(result), '[]') FROM (${sql}) AS result`;
  return JSON.parse(runSql(getDatabaseUrl(databaseName), jsonSql));
}
