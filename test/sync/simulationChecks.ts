import type {Client} from '../../src/api/types';
import {countUnsentWork} from '../../src/database/unsentWork';
import {selectOfflineReadiness} from '../../src/features/sync/syncSlice';
import {SYNC_TABLE_NAMES} from '../../src/sync/tables';
import {getPdfContent} from '../support/deviceRecords';
import type {TestDevice} from '../support/TestDevice';
import {signInToApi, type ApiUser} from './ApiUser';
import type {Simulation} from './Simulation';

type ServerView = Awaited<ReturnType<ApiUser['pullChanges']>>;

function sortById<Row extends {id: string}>(rows: Row[]) {
  return [...rows].sort((first, second) => first.id.localeCompare(second.id));
}

/** Returns the columns of `deviceRow` that `serverRow` has, converted to the API's types. */
function parseDeviceRow(deviceRow: Record<string, unknown>, serverRow: object) {
  const fields = Object.entries(serverRow).map(([name, serverValue]) => {
    const value = deviceRow[name];
    if (typeof serverValue === 'boolean') {
      return [name, value === 1];
    }
    const isJson = typeof serverValue === 'object' && serverValue !== null;
    return [name, isJson ? JSON.parse(String(value)) : value];
  });
  return Object.fromEntries(fields);
}

/** Each quotation is stored once, with its total, its PDF and the number that the client saw. */
async function checkQuotations({company, expected}: Simulation) {
  const admin = await signInToApi(company.fetch, company.admin);
  const storedQuotations = [];
  for (const row of (await admin.pullChanges()).listRows('quotations')) {
    const {id, total, status, pdfUrl} = row;
    const pdf = pdfUrl && (await (await admin.downloadFile(pdfUrl)).text());
    storedQuotations.push({id, total, status, pdf, number: row.originalNumber ?? row.number});
  }

  expect(sortById(storedQuotations)).toEqual(
    sortById(expected.quotations).map(quotation => ({
      ...quotation,
      pdf: getPdfContent(quotation.id),
    })),
  );
}

/** Each edit is applied or is in a conflict copy, none counts twice, and each note is stored once. */
function checkClient({expected}: Simulation, client: Client) {
  const conflictContacts = client.notes.flatMap(note => note.fieldValues?.contact ?? []);
  const allContacts = [client.contact, ...conflictContacts].join();
  const edits = expected.edits.filter(edit => edit.clientId === client.id);
  expect(edits.filter(edit => !allContacts.includes(edit.marker))).toEqual([]);
  expect(conflictContacts).toEqual([...new Set(conflictContacts)]);
  expect(conflictContacts.filter(contact => client.contact.startsWith(contact))).toEqual([]);

  const storedNotes = client.notes.filter(note => note.kind === 'visit');
  const expectedNotes = expected.notes.filter(note => note.clientId === client.id);
  expect(storedNotes.map(note => note.text).sort()).toEqual(
    expectedNotes.map(note => note.text).sort(),
  );
}

/** The device has exactly the rows that its user can pull, all of its files, and nothing unsent. */
async function checkDevice(device: TestDevice, serverView: ServerView) {
  const {db, services, store} = device;
  for (const tableName of SYNC_TABLE_NAMES) {
    const serverRows = sortById(serverView.listRows(tableName));
    const deviceRows = sortById(await db.selectFrom(tableName).selectAll().execute());
    expect(deviceRows.map(row => row.id)).toEqual(serverRows.map(row => row.id));
    expect(deviceRows.map((row, index) => parseDeviceRow(row, serverRows[index]))).toEqual(
      serverRows,
    );
  }

  const refusals = db
    .selectFrom('quotations')
    .select('submitError')
    .where('submitError', 'is not', null);
  expect(await refusals.execute()).toEqual([]);
  expect(await countUnsentWork(db)).toEqual({clients: 0, quotations: 0, pdfs: 0});

  const mediaFiles = await db.selectFrom('mediaFiles').select('path').execute();
  expect(mediaFiles.filter(({path}) => !services.files.findBlob(path))).toEqual([]);
  expect(selectOfflineReadiness(store.getState())).toBe('ready');
}

export async function checkSimulation(simulation: Simulation) {
  const {company, expected, participants} = simulation;
  expect(simulation.serverErrors).toEqual([]);
  await checkQuotations(simulation);

  const clients = [];
  for (const user of [company.salesperson, company.otherSalesperson]) {
    const serverView = await (await signInToApi(company.fetch, user)).pullChanges();
    const productIds = serverView.listRows('products').map(product => product.id);
    expect(productIds.sort()).toEqual([...expected.productIds].sort());
    clients.push(...serverView.listRows('clients'));
    for (const {device} of participants.filter(participant => participant.user === user)) {
      await checkDevice(device, serverView);
    }
  }
  expect(clients.map(client => client.id).sort()).toEqual([...expected.clientIds].sort());
  clients.forEach(client => checkClient(simulation, client));
}
