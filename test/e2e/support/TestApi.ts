import { randomUUID } from 'node:crypto';
import { receiveSignInCode } from './inbox';
import { API_URL } from './servers';

const MAX_BATCH_SIZE = 100;

export function createUniqueName(prefix: string): string {
  return `${prefix}-${randomUUID().slice(0, 8)}`;
}

/** Calls the real API as one user. Each method returns the parsed body and throws on an error status. */
export class TestApi {
  readonly email: string;
  token = '';
  user?: object;

  private constructor(email: string) {
    this.email = email;
  }

  /** Signs in with a mailed code, which creates the account if it is new. */
  static async signIn(email = `${createUniqueName('user')}@example.com`) {
    const api = new TestApi(email);
    const code = await receiveSignInCode(email, () =>
      api.post('/auth/code', { email }),
    );
    const session = await api.post('/auth/session', {
      email,
      code,
      deviceName: 'API client',
    });
    api.token = session.token;
    api.user = session.user;
    return api;
  }

  /** Returns the response whatever its status. */
  sendRequest(method: string, path: string, body?: object): Promise<Response> {
    const isJson = body !== undefined && !(body instanceof FormData);
    return fetch(API_URL + path, {
      method,
      headers: {
        ...(this.token && { Authorization: `Bearer ${this.token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
  }

  private async requestJson(method: string, path: string, body?: object) {
    const response = await this.sendRequest(method, path, body);
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    }
    return text ? JSON.parse(text) : undefined;
  }

  get = (path: string) => this.requestJson('GET', path);
  post = (path: string, body?: object) => this.requestJson('POST', path, body);
  put = (path: string, body: object) => this.requestJson('PUT', path, body);
  patch = (path: string, body: object) => this.requestJson('PATCH', path, body);
  delete = (path: string) => this.requestJson('DELETE', path);

  createDatabase(name = 'Shop') {
    return this.post('/databases', { name });
  }

  createTable(databaseId: string, name: string, columns: object[]) {
    return this.post('/tables', { databaseId, name, columns });
  }

  /** `rows` are values by column name, with currency in minor units. Returns the row ids. */
  async insertRows(
    table: { id: string; databaseId: string },
    rows: object[],
  ): Promise<string[]> {
    const changes = rows.map(values => ({
      operation: 'insert',
      tableId: table.id,
      rowId: randomUUID(),
      values,
    }));
    for (let offset = 0; offset < changes.length; offset += MAX_BATCH_SIZE) {
      await this.post(`/databases/${table.databaseId}/batch`, {
        batchId: randomUUID(),
        changes: changes.slice(offset, offset + MAX_BATCH_SIZE),
      });
    }
    return changes.map(change => change.rowId);
  }

  /** Returns the values of the table's first page of rows. */
  async listRowValues(table: { id: string; databaseId: string }) {
    const { rows } = await this.get(
      `/databases/${table.databaseId}/tables/${table.id}/rows`,
    );
    return rows.map((row: { values: object }) => row.values);
  }

  uploadFile(databaseId: string, path: string, content: BlobPart) {
    const formData = new FormData();
    formData.append('databaseId', databaseId);
    formData.append('path', path);
    formData.append('file', new Blob([content]), path.split('/').pop());
    return this.post('/files', formData);
  }

  /** Creates a user, invites them to the database and accepts the invitation as them. */
  async addMember(databaseId: string, role: 'editor' | 'viewer') {
    const member = await TestApi.signIn();
    const { id } = await this.post('/members', {
      databaseId,
      invitedEmail: member.email,
      role,
    });
    await member.post(`/invitations/${id}/accept`);
    return member;
  }
}
