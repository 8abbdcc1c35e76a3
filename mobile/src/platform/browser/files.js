import { DOCUMENT_FILE_TYPES } from '@outturn/domain/documents/rules';
import { getDocumentAsync } from 'expo-document-picker';

async function choose(type) {
  const { assets } = await getDocumentAsync({ type, base64: false });
  const file = assets?.[0].file;
  return file && { name: file.name, size: file.size, part: file };
}

export const files = {
  documentSources: { file: () => choose(DOCUMENT_FILE_TYPES) },
  chooseFeed: () => choose(['.csv', '.tsv', '.txt', '.json']),

  async open({ fileName, fileType }, download) {
    // A browser lets a tab open only during the click, before the file has arrived.
    const tab = window.open();
    try {
      const url = URL.createObjectURL(new File([await download()], fileName, { type: fileType }));
      tab.location.replace(url);
    } catch (error) {
      tab?.close();
      throw error;
    }
  },
};
