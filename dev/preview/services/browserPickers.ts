import type {
  LocalFile,
  Pickers,
  PickOptions,
} from '../../../src/services/DeviceServices';
import { registerFile } from './browserFiles';

function openFileChooser(
  accept: string,
  { allowMultiple = false }: PickOptions = {},
): Promise<LocalFile[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = accept;
  input.multiple = allowMultiple;
  input.hidden = true;
  document.body.append(input);

  return new Promise<LocalFile[]>(resolve => {
    input.onchange = () => resolve([...(input.files ?? [])].map(registerFile));
    input.oncancel = () => resolve([]);
    input.click();
  }).finally(() => input.remove());
}

export const browserPickers: Pickers = {
  pickDocuments: options => openFileChooser('', options),
  pickPhotos: options => openFileChooser('image/*', options),
  takePhoto: async () => (await openFileChooser('image/*'))[0] ?? null,
};
