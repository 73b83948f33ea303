// Exports the production build of the browser preview.
import { runExpoCommand } from './expoCli';
import { PREVIEW_DIRECTORY } from './outputDirectories';

runExpoCommand(['export', '--platform', 'web', '--output-dir', PREVIEW_DIRECTORY, 'dev']);
