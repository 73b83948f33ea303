import type { Weekday } from '@/types/project.types';

import { indexKeywords, splitWords } from './text';

/** The shortest prefixes that identify each month in the languages that name their months. */
const MONTH_BY_PREFIX = indexKeywords([
  [1, 'jan, ene, gen, led, tam, sty, янв, oca, ม.ค., มกร'],
  [2, 'feb, fév, úno, hel, lut, фев, şub, ก.พ., กุม'],
  [3, 'mar, mrz, mrt, maa, bře, мар, มี.ค., มีน'],
  [4, 'apr, avr, abr, dub, huh, kwi, апр, nis, เม.ย., เมษ'],
  [5, 'may, mai, maj, mag, mei, kvě, tou, май, мая, พ.ค., พฤษ'],
  [6, 'jun, juin, giu, čvn, červen, června, kes, cze, июн, haz, มิ.ย., มิถ'],
  [7, 'jul, juil, lug, čvc, červenec, července, hei, lip, июл, tem, ก.ค., กรก'],
  [8, 'aug, aoû, ago, srp, elo, sie, авг, ağu, ส.ค., สิง'],
  [9, 'sep, set, zář, syy, wrz, сен, eyl, ก.ย., กัน'],
  [10, 'oct, okt, out, ott, říj, lok, paź, окт, eki, ต.ค., ตุล'],
  [11, 'nov, lis, marras, ноя, kas, พ.ย., พฤศ'],
  [12, 'dec, dez, dic, des, pro, joulu, gru, дек, ara, ธ.ค., ธัน'],
]);

/** Abbreviations by weekday, from Sunday. One abbreviation can name different days by language. */
const WEEKDAY_ABBREVIATIONS = [
  'sun so dim dom ne søn sön su zo nie niedz вс paz 日 일',
  'mon mo lun seg po man mån ma pon пн pzt 月 월',
  'tue di mar ter út tir tis ti wto wt вт sal 火 화',
  'wed mi mer mié qua st ons on ke wo śro śr ср çar 水 수',
  'thu do jeu jue qui čt tor to gio czw чт per 木 목',
  'fri fr ven vie sex pá fre pe vr pią pt пт cum 金 금',
  'sat sa sam sáb so lør lör la za sob сб cmt 土 토',
].map(splitWords);

/** Returns the month, from 1, whose longest known prefix starts `keyword`. */
export function findMonth(keyword: string): number | null {
  for (let prefixLength = keyword.length; prefixLength > 0; prefixLength -= 1) {
    const month = MONTH_BY_PREFIX.get(keyword.slice(0, prefixLength));
    if (month !== undefined) return month;
  }
  return null;
}

export function isWeekdayAbbreviation(keyword: string, weekday: Weekday): boolean {
  return WEEKDAY_ABBREVIATIONS[weekday].includes(keyword);
}
