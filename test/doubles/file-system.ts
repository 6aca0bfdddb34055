// expo-file-system ships an in-memory disk for Jest. This adds the phones' ways that it leaves out.
import { Directory, File, Paths } from 'expo-file-system';
import { freshState, isIos, later } from './native';

const ROOT = 'file:///mock';

const state = freshState(() => {
  for (const name of ['document', 'cache', 'groups', 'user', 'tmp']) {
    new Directory(ROOT, name).create({ intermediates: true, overwrite: true });
  }
  return {
    appGroups: ['group.app.tearoff'],
    /** What the user chooses in the file picker. Null cancels. */
    fileToPick: null as { uri: string; name: string } | null,
  };
});

function filesUnder(folder): string[] {
  return folder.list().flatMap(entry => (entry instanceof File ? entry.uri : filesUnder(entry)));
}

export const disk = Object.assign(state, {
  /** Paths start at 'document/', 'cache/', 'groups/', 'tmp/' or 'user/'. Gives the file's URI. */
  write(path, content) {
    const file = new File(ROOT, path);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    return file.uri;
  },
  text: path => new File(ROOT, path).textSync(),
  paths: (under: string) =>
    filesUnder(new Directory(ROOT, under))
      .map(uri => decodeURIComponent(uri.slice(ROOT.length + 1)))
      .sort(),

  /** iOS gives a copy. Android gives the user's own file, under a URI that doesn't hold its name. */
  offerInPicker(name, content) {
    const uri = disk.write(isIos ? `tmp/Inbox/${name}` : 'user/msf:1000000042', content);
    state.fileToPick = { uri, name };
    return uri;
  },
});

File.prototype.move = async function (destination, options) {
  await later();
  this.moveSync(destination, options);
};

File.prototype.copy = async function (destination, options) {
  await later();
  const name = this.uri === state.fileToPick?.uri ? state.fileToPick.name : this.name;
  this.copySync(destination instanceof File ? destination : new File(destination, name), options);
};

File.pickFileAsync = async () =>
  state.fileToPick
    ? { canceled: false, result: new File(state.fileToPick.uri) }
    : { canceled: true, result: null };

Object.defineProperty(Paths, 'appleSharedContainers', {
  get: () =>
    Object.fromEntries(
      (isIos ? state.appGroups : []).map(group => [group, new Directory(ROOT, 'groups', group)]),
    ),
});

jest.doMock('expo-file-system/legacy', () => ({
  readDirectoryAsync: async uri => new Directory(uri).list().map(entry => entry.name),
}));
