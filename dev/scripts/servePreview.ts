// Starts the servers that the browser tests use.
import { BUILD_SERVER_PORT } from '../ports';
import { startPdfServer } from './pdfServer';
import { startPreviewServer } from './previewServer';

void startPdfServer(BUILD_SERVER_PORT).then(startPreviewServer);
