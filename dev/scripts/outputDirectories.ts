import path from 'node:path';

const BUILD_DIRECTORY = path.resolve(__dirname, '../../build');

export const PREVIEW_DIRECTORY = path.join(BUILD_DIRECTORY, 'preview');
export const NATIVE_BUNDLE_DIRECTORY = path.join(BUILD_DIRECTORY, 'native');
export const SCREENSHOT_DIRECTORY = path.join(BUILD_DIRECTORY, 'screenshots');
export const TEST_RESULT_DIRECTORY = path.join(BUILD_DIRECTORY, 'test-results');
