export interface SavedDocument {
  uri: string;
  fileName: string;
  mimeType: 'application/pdf' | 'application/json';
}

/** Files saved inside the app. Saving again under the same `fileName` replaces the file. */
export interface DocumentService {
  /** Renders self-contained `html` on A4 pages. The adapter sets the page margins. */
  savePdf(options: { fileName: string; html: string }): Promise<SavedDocument>;
  /** `assetModule` is the value of an imported PDF asset. */
  saveBundledPdf(options: { fileName: string; assetModule: number }): Promise<SavedDocument>;
  saveJson(options: { fileName: string; json: string }): Promise<SavedDocument>;
  /** Opens the share sheet. Dismissing it is not an error. */
  shareDocument(document: SavedDocument): Promise<void>;
  /** Opens the print dialog for a PDF. Dismissing it is not an error. */
  printDocument(document: SavedDocument): Promise<void>;
  deleteAllDocuments(): Promise<void>;
}
