import { Directory, File } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode as Representation,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import type { Pickers } from '../pickers';
import { ensured, removeIfThere, scratchFolder } from './folders';

/** On Android a file has whatever type the app that stored it chose. */
const ZIP_TYPES =
  Platform.OS === 'ios'
    ? ['application/zip']
    : ['application/zip', 'application/x-zip-compressed', 'application/octet-stream'];

export const pickers: Pickers = {
  async pickImage() {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      // With these two, both platforms copy the file as it is instead of encoding it again.
      quality: 1,
      preferredAssetRepresentationMode: Representation.Current,
    });
    const image = assets?.[0];
    if (!image) return null;
    return { uri: image.uri, width: Math.max(image.width, 0), height: Math.max(image.height, 0) };
  },

  async pickFile() {
    const { result: picked } = await File.pickFileAsync({ mimeTypes: ZIP_TYPES });
    if (!picked) return null;

    // Android hands over the user's own file, under a URI that doesn't hold its name. A copy made
    // into an empty folder is ours to discard, and gets the real name.
    const folder = new Directory(scratchFolder(), 'picked');
    removeIfThere(folder);
    // iOS has made a copy already, in a folder that no sweep or wipe reaches.
    if (Platform.OS === 'ios') await picked.move(ensured(folder));
    else await picked.copy(ensured(folder));
    const [copy] = folder.list();
    if (!copy) throw new Error("The file couldn't be copied.");
    return { uri: copy.uri, name: copy.name };
  },
};
