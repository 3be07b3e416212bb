import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

import { nativeDocumentService as documents } from './nativeDocumentService';

jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(), printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function writeCacheFile(content) {
  const file = new File(Paths.cache, 'source.pdf');
  file.write(content);
  return file;
}

const savePdf = (html, fileName = 'label.pdf') => documents.savePdf({ fileName, html });

beforeEach(() => {
  Print.printToFileAsync.mockImplementation(async ({ html }) => ({
    uri: writeCacheFile(html).uri,
  }));
});

test('renders A4 pages with margins for both platforms', async () => {
  await savePdf('<p>Label</p>');
  expect(Print.printToFileAsync).toHaveBeenCalledWith({
    html: expect.stringContaining('margin: 36pt'),
    width: 595,
    height: 842,
    margins: { top: 36, right: 36, bottom: 36, left: 36 },
  });
});

test('saving under the same name replaces the document', async () => {
  await savePdf('first');
  const { uri } = await savePdf('second');
  expect(await new File(uri).text()).toMatch(/^second/);
});

test('leaves no copy of a rendered PDF in the cache', async () => {
  await savePdf('claim');
  expect(Paths.cache.list()).toEqual([]);
});

test('a file name with path separators stays inside the documents directory', async () => {
  const { uri } = await savePdf('claim', '../Ski bag 1/2.pdf');
  expect(uri).toBe(`${Paths.document.uri}documents/..-Ski-bag-1-2.pdf`);
});

test('copies a bundled PDF into the app', async () => {
  const localUri = writeCacheFile('guide').uri;
  Asset.fromModule.mockReturnValue({ downloadAsync: async () => ({ localUri }) });
  const { uri } = await documents.saveBundledPdf({ fileName: 'guide.pdf', assetModule: 1 });
  expect(await new File(uri).text()).toBe('guide');
});

test('shares a JSON export with its type', async () => {
  const document = await documents.saveJson({ fileName: 'export.json', json: '{}' });
  await documents.shareDocument(document);
  expect(Sharing.shareAsync).toHaveBeenCalledWith(document.uri, {
    mimeType: 'application/json',
    UTI: 'public.json',
  });
});

test('dismissing the iOS print dialog is not an error', async () => {
  Print.printAsync.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_PRINT_INCOMPLETE' }));
  await expect(documents.printDocument(await savePdf('label'))).resolves.toBeUndefined();
});

test('a failed print job rejects', async () => {
  Print.printAsync.mockRejectedValue(new Error('Printing job encountered an error'));
  await expect(documents.printDocument(await savePdf('label'))).rejects.toThrow('Printing job');
});

test('deletes every saved document', async () => {
  const { uri } = await savePdf('claim');
  await documents.deleteAllDocuments();
  expect(new File(uri).exists).toBe(false);
});
