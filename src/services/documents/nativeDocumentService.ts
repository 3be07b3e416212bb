import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

import { hasErrorCode } from '../errorCode';
import { deleteIfExists, saveFile } from '../nativeFiles';
import type { DocumentService, SavedDocument } from './documentService';
import { addPageRule, PAGE_MARGIN_PT, PAGE_SIZE } from './pageLayout';

const PAGE_MARGINS = {
  top: PAGE_MARGIN_PT,
  right: PAGE_MARGIN_PT,
  bottom: PAGE_MARGIN_PT,
  left: PAGE_MARGIN_PT,
};
const UNIFORM_TYPE_IDENTIFIERS = {
  'application/pdf': 'com.adobe.pdf',
  'application/json': 'public.json',
};

const getDirectory = () => new Directory(Paths.document, 'documents');

async function saveDocument(
  requestedName: string,
  mimeType: SavedDocument['mimeType'],
  content: File | string,
): Promise<SavedDocument> {
  // A name can contain an item's name, and so any character.
  const fileName = requestedName.replace(/[\s/\\:*?"<>|#%[\]^`{}]+/g, '-');
  const file = new File(getDirectory(), fileName);
  await saveFile(file, content);
  return { uri: file.uri, fileName, mimeType };
}

export const nativeDocumentService: DocumentService = {
  async savePdf({ fileName, html }) {
    const { uri } = await Print.printToFileAsync({
      html: addPageRule(html),
      ...PAGE_SIZE,
      margins: PAGE_MARGINS,
    });
    const renderedFile = new File(uri);
    return saveDocument(fileName, 'application/pdf', renderedFile).finally(() =>
      deleteIfExists(renderedFile),
    );
  },
  async saveBundledPdf({ fileName, assetModule }) {
    const asset = await Asset.fromModule(assetModule).downloadAsync();
    return saveDocument(fileName, 'application/pdf', new File(asset.localUri ?? asset.uri));
  },
  saveJson: ({ fileName, json }) => saveDocument(fileName, 'application/json', json),
  shareDocument: ({ uri, mimeType }) =>
    Sharing.shareAsync(uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType] }),
  async printDocument({ uri }) {
    try {
      await Print.printAsync({ uri });
    } catch (error) {
      // iOS rejects when the dialog is dismissed.
      if (!hasErrorCode(error, 'ERR_PRINT_INCOMPLETE')) throw error;
    }
  },
  deleteAllDocuments: async () => deleteIfExists(getDirectory()),
};
