import { formatIsoDate } from '@/core/calendar/epochDay';
import { escapeMarkup } from '@/core/export/svgMarkup';
import type { EpochDay } from '@/types/project.types';

/** Text elements in document order. A null value leaves its element out. */
export type XmlFields = Readonly<Record<string, string | number | null>>;

/** `children` must already be markup. */
export function renderElement(name: string, ...children: readonly string[]): string {
  return `<${name}>${children.join('')}</${name}>\n`;
}

export function renderFields(fields: XmlFields): string {
  return Object.keys(fields)
    .map((name) => {
      const value = fields[name];
      if (value === null) return '';
      return `<${name}>${typeof value === 'string' ? escapeMarkup(value) : value}</${name}>`;
    })
    .join('');
}

export function formatDateTime(date: EpochDay | null, time: string): string | null {
  return date === null ? null : `${formatIsoDate(date)}T${time}`;
}
