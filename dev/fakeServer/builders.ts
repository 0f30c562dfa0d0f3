/** Builds each kind of object from its creation request, with the server's defaults. */
import { randomUUID } from 'node:crypto';
import type { Schemas } from '../../src/api/types';

const MEGABYTE = 1024 * 1024;
const BASE_URL = 'https://rowpress.example';

export function getTimestamp(): string {
  return new Date().toISOString();
}

export function buildDatabase(
  ownerId: string,
  body: Schemas['DatabaseRequest'],
): Schemas['Database'] {
  return {
    id: randomUUID(),
    ownerId,
    description: '',
    plan: 'free',
    role: 'owner',
    timeZone: 'UTC',
    locale: 'en-US',
    revision: 0,
    tableCount: 0,
    rowCount: 0,
    storageBytes: 0,
    limits: {
      tableCount: 20,
      rowCount: 10_000,
      storageBytes: 50 * MEGABYTE,
      fileBytes: 5 * MEGABYTE,
    },
    createdAt: getTimestamp(),
    updatedAt: getTimestamp(),
    ...body,
  };
}

export function buildMember(
  body: Schemas['NewMemberRequest'],
): Schemas['Membership'] {
  return {
    id: randomUUID(),
    userId: null,
    displayName: null,
    status: 'pending',
    ...body,
  };
}

export function buildColumn({
  reference,
  ...definition
}: Schemas['ColumnDefinitionRequest']): Schemas['Column'] {
  return {
    id: randomUUID(),
    required: false,
    unique: false,
    defaultValue: null,
    defaultGenerator: null,
    options: {},
    reference: reference ? { labelColumnId: null, ...reference } : null,
    customTypeId: null,
    ...definition,
  };
}

export function buildTable({
  columns,
  ...body
}: Schemas['TableCreationRequest']): Schemas['Table'] {
  return {
    id: randomUUID(),
    columns: columns.map(buildColumn),
    customHtml: '',
    customCss: '',
    customJs: '',
    version: 1,
    dataRevision: 0,
    rowCount: 0,
    updatedAt: getTimestamp(),
    ...body,
  };
}

export function buildCustomType(
  body: Schemas['CustomTypeRequest'],
): Schemas['CustomType'] {
  return { id: randomUUID(), inputHtml: '', ...body };
}

export function buildQuery(
  body: Schemas['SavedQueryRequest'],
): Schemas['SavedQuery'] {
  return {
    id: randomUUID(),
    isScript: false,
    updatedAt: getTimestamp(),
    ...body,
  };
}

export function buildFunction(
  body: Schemas['CustomFunctionRequest'],
): Schemas['CustomFunction'] {
  return { id: randomUUID(), params: [], updatedAt: getTimestamp(), ...body };
}

export function buildComponent({
  form,
  ...body
}: Schemas['ComponentRequest']): Schemas['Component'] {
  const embedKey = randomUUID();
  return {
    id: randomUUID(),
    html: '',
    css: '',
    js: '',
    queryId: null,
    form: form ? { successMessage: '', notifyOwner: false, ...form } : null,
    source: 'user',
    status: 'draft',
    embedKey,
    snippet: `<script async src="${BASE_URL}/embed.js" data-embed-key="${embedKey}"></script>`,
    deployedAt: null,
    hasUnpublishedChanges: false,
    publishedSites: [],
    renderErrors: [],
    updatedAt: getTimestamp(),
    ...body,
  };
}

export function buildPages(
  siteId: string,
  pages: Schemas['PageRequest'][],
): Schemas['Page'][] {
  return pages.map(page => ({
    id: randomUUID(),
    siteId,
    path: '/',
    title: '',
    html: '',
    ...page,
  }));
}

export function buildSite({
  pages = [{}],
  ...body
}: Schemas['SiteRequest']): Schemas['Site'] {
  const id = randomUUID();
  return {
    id,
    css: '',
    headHtml: '',
    pages: buildPages(id, pages),
    status: 'draft',
    publishedAt: null,
    url: `${BASE_URL}/s/${body.slug}`,
    hasUnpublishedChanges: false,
    renderErrors: [],
    updatedAt: getTimestamp(),
    ...body,
  };
}

export function buildDirectory(
  body: Schemas['DirectoryRequest'],
): Schemas['Directory'] {
  return { id: randomUUID(), ...body };
}

export function buildFile(
  fields: Pick<
    Schemas['FileEntry'],
    'databaseId' | 'path' | 'mimeType' | 'sizeBytes'
  >,
): Schemas['FileEntry'] {
  const storageId = randomUUID();
  return {
    id: randomUUID(),
    storageId,
    isImage: fields.mimeType.startsWith('image/'),
    isText: fields.mimeType.startsWith('text/'),
    width: null,
    height: null,
    url: `${BASE_URL}/${storageId}`,
    thumbnailUrl: null,
    createdAt: getTimestamp(),
    updatedAt: getTimestamp(),
    ...fields,
  };
}

export function buildKey(body: Schemas['ApiKeyRequest']): Schemas['ApiKey'] {
  return {
    id: randomUUID(),
    label: 'Phone',
    scope: 'read',
    tableIds: null,
    prefix: 'rp_',
    revoked: false,
    lastUsedAt: null,
    createdAt: getTimestamp(),
    ...body,
  };
}
