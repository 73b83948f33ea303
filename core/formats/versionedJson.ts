import { z } from 'zod';

import type { ReadResult } from '@/types/library.types';

/** The two fields that begin every JSON file of the app. */
export interface FileSignature {
  readonly format: string;
  readonly schemaVersion: number;
}

export const JSON_FILE_TYPE = { extension: 'json', mimeType: 'application/json' } as const;

const signatureSchema = z.object({ format: z.string(), schemaVersion: z.int().positive() });

export function parseJson(text: string): ReadResult<unknown> {
  try {
    return { ok: true, value: JSON.parse(text) };
  } catch {
    return { ok: false, cause: 'invalidJson' };
  }
}

/** Checks the signature before `schema`, so that a newer file is never reported as damaged. */
export function validateVersionedJson<Value>(
  json: unknown,
  expectedSignature: FileSignature,
  schema: z.ZodType<Value>,
): ReadResult<Value> {
  const signature = signatureSchema.safeParse(json).data;
  if (signature?.format !== expectedSignature.format) return { ok: false, cause: 'unknownFormat' };
  if (signature.schemaVersion > expectedSignature.schemaVersion) {
    return { ok: false, cause: 'newerVersion' };
  }
  const result = schema.safeParse(json);
  return result.success ? { ok: true, value: result.data } : { ok: false, cause: 'invalidField' };
}
