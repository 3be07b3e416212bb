import { Asset } from 'expo-asset';

import type { DocumentService, SavedDocument } from '@/services/documents/documentService';
import { addPageRule } from '@/services/documents/pageLayout';

import { recordSystemEvent, useDeviceStore } from '../device/deviceStore';

function saveDocument(file: Omit<SavedDocument, 'uri'>, blob: Blob, content: string | null) {
  const savedDocument = { ...file, uri: URL.createObjectURL(blob) };
  useDeviceStore.setState(({ documents }) => ({
    documents: [
      ...documents.filter(({ fileName }) => fileName !== file.fileName),
      { ...savedDocument, content },
    ],
  }));
  return savedDocument;
}

/** A browser cannot render HTML to a PDF file, so the "PDF" stays HTML until it is printed. */
export const documentStandIn: DocumentService = {
  async savePdf({ fileName, html }) {
    const content = addPageRule(html);
    const blob = new Blob([content], { type: 'text/html;charset=utf-8' });
    return saveDocument({ fileName, mimeType: 'application/pdf' }, blob, content);
  },
  async saveBundledPdf({ fileName, assetModule }) {
    const response = await fetch(Asset.fromModule(assetModule).uri);
    const blob = new Blob([await response.blob()], { type: 'application/pdf' });
    return saveDocument({ fileName, mimeType: 'application/pdf' }, blob, null);
  },
  async saveJson({ fileName, json }) {
    const blob = new Blob([json], { type: 'application/json' });
    return saveDocument({ fileName, mimeType: 'application/json' }, blob, json);
  },
  shareDocument: async ({ fileName }) => recordSystemEvent({ type: 'share', detail: fileName }),
  printDocument: async ({ fileName }) => recordSystemEvent({ type: 'print', detail: fileName }),
  deleteAllDocuments: async () => useDeviceStore.setState({ documents: [] }),
};
