import {spawn, type ChildProcess} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {createInterface} from 'node:readline';

import type {Fetch} from '../../dev/standIns/FakeNetwork';
import {PASSWORD} from '../server/users';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');

export type TestUser = {id: string; email: string};

type CompanyRecords = Record<'salesperson' | 'otherSalesperson' | 'admin', TestUser> & {
  id: string;
  productId: string;
  skuId: string;
};

export type RealCompany = Awaited<ReturnType<RealServer['createCompany']>>;

/** The Flask server on a temporary PostgreSQL database; see server/tests/control_server.py. */
export class RealServer {
  private baseUrl = '';
  private process: ChildProcess | null = null;

  async start() {
    const serverProcess = spawn('poetry', ['run', 'python', '-m', 'tests.control_server'], {
      cwd: SERVER_DIRECTORY,
      stdio: ['pipe', 'pipe', 'inherit'],
    });
    this.baseUrl = await new Promise((resolve, reject) => {
      createInterface(serverProcess.stdout).once('line', resolve);
      serverProcess.once('error', reject);
      serverProcess.once('exit', code => reject(new Error(`The server exited with code=${code}`)));
    });
    this.process = serverProcess;
  }

  async stop() {
    if (this.process?.exitCode === null) {
      this.process.stdin?.end();
      await once(this.process, 'exit');
    }
  }

  /** Ignores the abort signal, as a server does for a request that has already left the device. */
  fetch: Fetch = async request => {
    const {pathname, search} = new URL(request.url);
    const response = await fetch(this.baseUrl + pathname + search, {
      method: request.method,
      headers: request.headers,
      body: request.body && (await request.blob()),
    });
    return new Response(response.status === 204 ? null : await response.arrayBuffer(), response);
  };

  /** Creates a company with three users and one product, and returns its administrator's actions. */
  async createCompany() {
    const {id, ...records} = await this.runAction<CompanyRecords>('create_company', PASSWORD);
    return {
      ...records,
      fetch: this.fetch,
      setDiscountPermission: (isAllowed: boolean) =>
        this.runAction('set_discount_permission', id, isAllowed),
      importProducts: (productCount: number) =>
        this.runAction<string[]>('import_products', id, productCount),
      deleteProduct: (productId: string) => this.runAction('delete_product', id, productId),
      assignClient: (clientId: string, ownerId: string) =>
        this.runAction('assign_client', clientId, ownerId),
      appendToContact: (clientId: string, text: string) =>
        this.runAction('append_to_contact', clientId, text),
      acceptQuotation: (quotationId: string) =>
        this.runAction('accept_quotation', quotationId, records.admin.id),
      revokeTokens: (userId: string) => this.runAction('revoke_tokens', userId),
      /** Reads PostgreSQL directly. */
      listIds: (tableName: 'clients' | 'quotations') =>
        this.runAction<string[]>('list_ids', tableName, id),
    };
  }

  private async runAction<Result = unknown>(name: string, ...actionArguments: unknown[]) {
    const response = await fetch(`${this.baseUrl}/control/${name}`, {
      method: 'POST',
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify(actionArguments),
    });
    if (!response.ok) {
      throw new Error(`Action name=${name} failed: ${await response.text()}`);
    }
    return (await response.json()) as Result;
  }
}
