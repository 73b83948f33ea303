import { getChildText, type XmlElement } from './xmlParser';

/** Returns 0 if the child is missing or is not a number. */
export function readNumber(element: XmlElement, name: string): number {
  return Number(getChildText(element, name)) || 0;
}

export function readFlag(element: XmlElement, name: string): boolean {
  return ['1', 'true'].includes(getChildText(element, name).trim());
}
