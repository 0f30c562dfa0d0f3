import { createZip } from '../../../dev/zipBytes';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { readComponentPackage } from './ReadComponentPackageUseCase';

const MANIFEST = '{"name": "Clock"}';
const SOURCES = { html: '<p></p>', css: 'p { color: red }', js: 'root.id' };
const ZIP_ENTRIES = {
  'manifest.json': MANIFEST,
  'index.html': SOURCES.html,
  'style.css': SOURCES.css,
  'script.js': SOURCES.js,
};
const EXPECTED_COMPONENT = { name: 'Clock', ...SOURCES, sql: '' };

function readFile(name, content, services = createFakeServices()) {
  return readComponentPackage(services, services.files.addFile(name, content));
}

const readJson = fields => readFile('clock.json', JSON.stringify(fields));
const readZip = entries => readFile('clock.zip', createZip(entries));

function prefixPaths(prefix) {
  return Object.fromEntries(
    Object.entries(ZIP_ENTRIES).map(([path, text]) => [prefix + path, text]),
  );
}

describe('a JSON package', () => {
  it.each([
    ['in a manifest', { manifest: { name: 'Clock', version: 2 } }],
    ['at the top level', { name: 'Clock' }],
    ['with surrounding white space', { name: '\u00A0Clock\n' }],
  ])('has its name %s', async (_description, fields) => {
    const { component } = await readJson({ ...fields, ...SOURCES });

    expect(component).toEqual(EXPECTED_COMPONENT);
  });

  it('needs no CSS or JS', async () => {
    const { component } = await readJson({
      name: 'Rule',
      html: '<hr>',
      css: null,
    });

    expect(component).toMatchObject({ css: '', js: '' });
  });

  it('may start with a byte order mark', async () => {
    const services = createFakeServices();
    services.files.readText = async () => '\uFEFF{"name": "Rule", "html": ""}';

    const { component } = await readFile('rule.json', '', services);

    expect(component.name).toBe('Rule');
  });

  it.each([
    ['notJsonObject', []],
    ['invalidName', SOURCES],
    ['invalidName', { ...SOURCES, name: '  ' }],
    ['invalidName', { ...SOURCES, name: '{{clock}}' }],
    ['invalidName', { ...SOURCES, name: 'Clock\0' }],
    ['missingHtml', { name: 'Clock' }],
    ['notText', { ...SOURCES, name: 'Clock', css: ['p {}'] }],
    ['sourceTooLarge', { name: 'Clock', html: 'x'.repeat(256 * 1024 + 1) }],
  ])('is refused with %s (case %#)', async (reason, fields) => {
    await expect(readJson(fields)).rejects.toMatchObject({ reason });
  });

  it('is refused when it is truncated', async () => {
    await expect(readFile('clock.json', '{"name": "Cl')).rejects.toMatchObject({
      reason: 'invalidJson',
      subject: expect.stringContaining('clock.json'),
    });
  });

  it.each(['latin1', 'utf16le'])(
    'is refused in the encoding %s',
    async encoding => {
      const bytes = Buffer.from('{"name": "Café", "html": ""}', encoding);

      await expect(readFile('cafe.json', bytes)).rejects.toMatchObject({
        reason: 'notUtf8',
      });
    },
  );

  it('is refused above 5 MB', async () => {
    const bytes = new Uint8Array(5 * 1024 * 1024 + 1);

    await expect(readFile('clock.json', bytes)).rejects.toMatchObject({
      reason: 'tooLarge',
    });
  });
});

describe('a zip package', () => {
  it.each([
    ['its files at the root', ZIP_ENTRIES],
    ['one top-level directory', prefixPaths('clock/')],
    [
      'macOS metadata',
      {
        ...prefixPaths('__MACOSX/clock/._'),
        ...prefixPaths('clock/'),
        '.DS_Store': '',
      },
    ],
    [
      'a byte order mark',
      { ...ZIP_ENTRIES, 'manifest.json': `\uFEFF${MANIFEST}` },
    ],
    [
      'a manifest that chooses between files',
      {
        ...ZIP_ENTRIES,
        'manifest.json': '{"name": "Clock", "html": "./index.html"}',
        'demo.html': '<h1>Demo</h1>',
      },
    ],
  ])('may have %s', async (_description, entries) => {
    expect((await readZip(entries)).component).toEqual(EXPECTED_COMPONENT);
  });

  it('lists a file that is not imported', async () => {
    const { files } = await readZip({ ...ZIP_ENTRIES, 'README.md': '' });

    expect(files).toContainEqual({ path: 'README.md', part: null });
  });

  it.each([
    ['missingFile', 'manifest.json', { 'index.html': '' }],
    [
      'missingFile',
      'main.js',
      { ...ZIP_ENTRIES, 'manifest.json': '{"name": "A", "js": "main.js"}' },
    ],
    [
      'notJsonObject',
      'manifest.json',
      { ...ZIP_ENTRIES, 'manifest.json': '"Clock"' },
    ],
    ['ambiguousFile', 'css', { ...ZIP_ENTRIES, 'print.css': '' }],
    ['missingHtml', '', { 'manifest.json': MANIFEST }],
  ])('is refused with %s %s', async (reason, subject, entries) => {
    await expect(readZip(entries)).rejects.toMatchObject({ reason, subject });
  });

  it('is refused with 51 entries', async () => {
    const notes = Array.from({ length: 47 }, (_, index) => [
      `${index}.txt`,
      '',
    ]);

    await expect(
      readZip({ ...ZIP_ENTRIES, ...Object.fromEntries(notes) }),
    ).rejects.toMatchObject({ reason: 'tooManyEntries' });
  });

  it('is refused above 5 MB before anything is unpacked', async () => {
    const services = createFakeServices();
    jest.spyOn(services.archives, 'readTextEntries');
    const bytes = createZip({
      ...ZIP_ENTRIES,
      'data.txt': ' '.repeat(5 * 1024 * 1024),
    });

    await expect(readFile('clock.zip', bytes, services)).rejects.toMatchObject({
      reason: 'tooLarge',
    });
    expect(services.archives.readTextEntries).not.toHaveBeenCalled();
  });

  it('is refused when it is truncated', async () => {
    const bytes = createZip(ZIP_ENTRIES).slice(0, 100);

    await expect(readFile('clock.zip', bytes)).rejects.toMatchObject({
      reason: 'unreadable',
    });
  });
});
