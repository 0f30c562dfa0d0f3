import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { exportComponentPackage } from './ExportComponentPackageUseCase';
import { readComponentPackage } from './ReadComponentPackageUseCase';

const component = {
  name: 'Café menu',
  html: '{{#rows}}<p>{{name}}</p>{{/rows}}',
  css: 'p::after { content: "€" }',
  js: '',
  sql: 'SELECT name FROM dishes',
};

it.each(['zip', 'json'])(
  'writes a %s package that imports to the same component',
  async format => {
    const services = createFakeServices();
    let contents;
    services.files.saveFile.mockImplementation(async file => {
      contents = await readComponentPackage(services, file);
      return true;
    });

    await exportComponentPackage(services, component, format);

    expect(contents.component).toEqual(component);
  },
);

it('deletes the temporary file when the dialog is cancelled', async () => {
  const services = createFakeServices();
  services.files.saveFile.mockResolvedValue(false);

  await exportComponentPackage(services, component, 'zip');

  expect(services.files.contentByUri.size).toBe(0);
});
