// Starts the servers that the browser tests use.
import { startPdfServer } from './pdfServer';
import { startPreviewServer } from './previewServer';

void startPdfServer().then(startPreviewServer);
