import type { TFunction } from 'i18next';

import type { Option } from '@/components/overlay/OptionRow';
import { listEncodingPreviews } from '@/core/formats/import/encodings';
import type { ImportSource } from '@/types/import.types';

/** Returns each plausible encoding with an excerpt of `source` decoded in it. */
export function listEncodingOptions(source: ImportSource, t: TFunction): Option<string>[] {
  if (source.kind !== 'file') return [];
  return listEncodingPreviews(source.bytes).map(({ label, script, excerpt }) => ({
    value: label,
    label: t(`importing.encodings.${script}`),
    description: excerpt,
  }));
}
