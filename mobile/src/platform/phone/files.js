import { DOCUMENT_FILE_TYPES } from '@outturn/domain/documents/rules';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import {
  getCameraPermissionsAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';

// "compatible" makes iOS give a JPEG where it keeps a HEIC.
const PHOTO = { mediaTypes: ['images'], quality: 0.9, preferredAssetRepresentationMode: 'compatible' };

const GRANT_READ = 1;
const OPENED = 'documents';

function toFile({ assets }) {
  if (!assets) return null;
  const [{ uri, mimeType, fileName, fileSize, name = fileName ?? 'photo.jpg', size = fileSize }] = assets;
  return {
    name,
    size,
    part: { uri, name, type: mimeType ?? 'application/octet-stream' },
  };
}

async function takePhoto() {
  const { canAskAgain } = await getCameraPermissionsAsync();
  const { granted } = await requestCameraPermissionsAsync();
  if (granted) return toFile(await launchCameraAsync(PHOTO));
  if (!canAskAgain) await Linking.openSettings();
  return null;
}

function clearedFolder(name) {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
  return folder;
}

/** The pickers too keep a copy of each file. */
export const removeCachedFiles = () => [OPENED, 'DocumentPicker', 'ImagePicker'].forEach(clearedFolder);

export const files = {
  documentSources: {
    camera: takePhoto,
    photos: async () => toFile(await launchImageLibraryAsync(PHOTO)),
    file: async () => toFile(await getDocumentAsync({ type: DOCUMENT_FILE_TYPES })),
  },
  chooseFeed: async () => toFile(await getDocumentAsync()),

  async open({ fileName, fileType }, download) {
    const bytes = new Uint8Array(await download());
    const file = new File(clearedFolder(OPENED), fileName.replace(/[^\w.-]+/g, '_'));
    file.create({ intermediates: true });
    file.write(bytes);
    const share = () => shareAsync(file.uri, { mimeType: fileType, dialogTitle: fileName });
    if (Platform.OS !== 'android') await share();
    else
      await startActivityAsync('android.intent.action.VIEW', {
        data: file.contentUri,
        type: fileType,
        flags: GRANT_READ,
      }).catch(share);
  },
};
