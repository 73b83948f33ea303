import { runJob } from '@/core/job';

import { decodeTextInChunks } from './encodings';

/** The leading letter puts each multibyte character at an odd offset, across any chunk boundary. */
const LONG_TEXT = `a${'é'.repeat(600_000)}`;

test('decodes a long text in several steps', () => {
  expect([...decodeTextInChunks(Buffer.from(LONG_TEXT))].length).toBeGreaterThan(2);
});

test('keeps a character whose bytes are in two chunks', () => {
  expect(runJob(decodeTextInChunks(Buffer.from(LONG_TEXT)))).toBe(LONG_TEXT);
});

test('marks a character that the end of the file cuts off', () => {
  expect(runJob(decodeTextInChunks(Uint8Array.of(0x61, 0xc3)))).toBe('a\ufffd');
});
