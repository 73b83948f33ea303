import { roundCoordinate } from '@/core/chart/paths';
import type { ChartPath, ChartText, Drawing, Point, Rect, Size } from '@/types/chart.types';
import type { FontFamily } from '@/types/project.types';

type Attributes = Record<string, string | number | undefined>;

// System fonts, because neither platform waits for an embedded font before it prints or draws.
const FONT_STACKS: Record<FontFamily, string> = {
  sans: '-apple-system, Roboto, Helvetica Neue, Arial, sans-serif',
  serif: 'Georgia, Noto Serif, serif',
  mono: 'Menlo, Roboto Mono, monospace',
};
const TEXT_ANCHORS = {
  left: { name: undefined, widthFraction: 0 },
  center: { name: 'middle', widthFraction: 0.5 },
  right: { name: 'end', widthFraction: 1 },
};
/** The distance from the middle of a line to its baseline, in em. */
const BASELINE_OFFSET = 0.35;

const SPECIAL_CHARACTER_PATTERN = /[&<>"]/g;
const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };
/** One of these anywhere makes an XML parser reject the whole image. */
const INVALID_XML_CHARACTER_PATTERN = /[^\t\n\r\u0020-\ufffd]/g;
/** Matches what either of the patterns above matches. One test costs less than two replacements. */
const UNSAFE_CHARACTER_PATTERN = /[^\t\n\r !#-%'-;=?-\ufffd]/;

/** Makes `text` safe as element content or as a double-quoted attribute, in SVG and HTML. */
export function escapeMarkup(text: string): string {
  if (!UNSAFE_CHARACTER_PATTERN.test(text)) return text;
  return text
    .replace(INVALID_XML_CHARACTER_PATTERN, ' ')
    .replace(SPECIAL_CHARACTER_PATTERN, (character) => ENTITIES[character]);
}

/** Escapes the attribute values. `content` must already be markup. */
function renderElement(tagName: string, attributes: Attributes, content = ''): string {
  let markup = `<${tagName}`;
  for (const name in attributes) {
    const value = attributes[name];
    if (value === undefined) continue;
    markup += ` ${name}="${typeof value === 'number' ? roundCoordinate(value) : escapeMarkup(value)}"`;
  }
  return `${markup}>${content}</${tagName}>`;
}

function renderPath(path: ChartPath): string {
  return renderElement('path', {
    d: path.d,
    fill: path.fill,
    'fill-opacity': path.fillOpacity,
    stroke: path.stroke,
    'stroke-width': path.strokeWidth,
    'stroke-dasharray': path.strokeDasharray,
    'stroke-linecap': path.strokeLinecap,
  });
}

function renderText(text: ChartText): string {
  if (text.text === '') return '';
  const anchor = TEXT_ANCHORS[text.alignment];
  const attributes = {
    x: text.x + text.width * anchor.widthFraction,
    y: text.y + text.height / 2 + text.fontSize * BASELINE_OFFSET,
    fill: text.color,
    'font-size': text.fontSize,
    'font-family': text.fontFamily === 'sans' ? undefined : FONT_STACKS[text.fontFamily],
    'font-weight': text.isBold ? 700 : undefined,
    'text-anchor': anchor.name,
  };
  return renderElement('text', attributes, escapeMarkup(text.text));
}

export function renderDrawing({ paths = [], texts = [] }: Partial<Drawing>): string {
  return paths.map(renderPath).join('') + texts.map(renderText).join('');
}

/** Moves the zero of `content` to `origin`. */
export function translateMarkup(origin: Point, content: string): string {
  const transform = `translate(${roundCoordinate(origin.x)} ${roundCoordinate(origin.y)})`;
  return renderElement('g', { transform }, content);
}

/** Moves the zero of `content` to the corner of the rectangle, and hides what lies outside it. */
export function clipMarkup({ x, y, width, height }: Rect, content: string): string {
  return renderElement('svg', { x, y, width, height }, content);
}

export function renderSvgDocument(
  { width, height }: Size,
  language: string,
  content: string,
): string {
  const attributes = {
    xmlns: 'http://www.w3.org/2000/svg',
    'xml:lang': language,
    width,
    height,
    viewBox: `0 0 ${roundCoordinate(width)} ${roundCoordinate(height)}`,
    'font-family': FONT_STACKS.sans,
    'text-rendering': 'geometricPrecision',
  };
  return renderElement('svg', attributes, content);
}
