// Installs Expo's own globals, which must happen before the assignment below.
import 'expo';

import { TextDecoder } from '@exodus/bytes/encoding.js';

// Expo's TextDecoder supports only UTF-8, and fast-png constructs one for Latin-1 on import.
globalThis.TextDecoder = TextDecoder;
