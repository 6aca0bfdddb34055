import type { PickedFile, Pickers } from '@/native/pickers';
import { measure } from '../phone/blobs';
import type { PhoneFiles } from './files';

/** Gives no files when the user cancels. */
export function chooseFiles(options: { accept?: string; multiple?: boolean }): Promise<File[]> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), options);
    input.type = 'file';
    input.hidden = true;
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(Array.from(input.files ?? []));
    };
    document.body.append(input);
    input.click();
  });
}

export function createPickers(files: PhoneFiles): Pickers {
  const copy = (file: File): PickedFile => ({
    uri: files.addTemporary(file, `${crypto.randomUUID()}-${file.name}`),
    name: file.name,
  });

  return {
    async pickImage() {
      const [file] = await chooseFiles({ accept: 'image/*' });
      return file ? { uri: copy(file).uri, ...(await measure(file)) } : null;
    },
    async pickFile() {
      const [file] = await chooseFiles({});
      return file ? copy(file) : null;
    },
  };
}
