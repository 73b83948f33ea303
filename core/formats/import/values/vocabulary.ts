// Model-written terms for cell values in the 21 supported languages.
import type { LinkType } from '@/types/import.types';

import { indexKeywords } from './text';

export type DurationUnit = 'minute' | 'hour' | 'day' | 'elapsedDay' | 'week' | 'month';

export const DURATION_UNITS = indexKeywords<DurationUnit>([
  [
    'day',
    `d, dy, dys, day, days, workday, workdays, working day, working days, business days, wd, t,
    tag, tage, tagen, j, jr, jrs, jour, jours, día, días, den, dny, dní, dnů, dag, dage, dagen,
    dager, dagar, pv, päivä, päivää, g, gg, giorno, giorni, dzień, dniach, dn, д, дн, день, дня,
    дней, дни, gün, ngày, วัน, 日, 日間, 일, 天, 工作日, 个工作日, 営業日, at, arbeitstag,
    arbeitstage, werktage, j ouvrés, jour ouvré, jours ouvrés, día hábil, días hábiles, dia útil,
    dias úteis, giorni lavorativi, werkdagen, dni robocze, dni roboczych, раб. дн., рабочих дней`,
  ],
  ['elapsedDay', 'ed, eday, edays'],
  [
    'hour',
    `h, hr, hrs, hs, hour, hours, std, stunde, stunden, heure, heures, hora, horas, hod, hodin,
    hodiny, timer, timme, timmar, tim, tunti, tuntia, ora, ore, u, uur, uren, godz, godzin,
    godziny, ч, час, часа, часов, часы, saat, giờ, ชั่วโมง, 時間, 시간, 小时, 小時, 工时`,
  ],
  [
    'week',
    `w, wk, wks, week, weeks, woche, wochen, sem, sm, semaine, semaines, semana, semanas, týden,
    týdny, týdnů, uge, uger, uke, uker, vecka, veckor, vk, viikko, viikkoa, settimana, settimane,
    weken, tydz, tydzień, tygodnie, tygodni, нед, неделя, недели, недель, hafta, tuần, สัปดาห์,
    週, 週間, 주, 周`,
  ],
  [
    'month',
    `mo, mon, mons, month, months, monat, monate, mois, mes, meses, měsíc, měsíce, měsíců, måned,
    måneder, månad, månader, kk, mese, mesi, maand, maanden, mies, мес, ay, tháng, เดือน, か月,
    ヶ月, 개월, 个月, 個月`,
  ],
  [
    'minute',
    `m, min, mins, minute, minutes, minuten, minuto, minutos, minuti, minut, minutter, minuter,
    мин, dakika, phút, นาที, 分, 분, 分钟, 分鐘`,
  ],
]);

/** `t` and `u` are German days and Dutch hours, but hours and weeks in the Nordic languages. */
export const NORDIC_DURATION_UNITS: ReadonlyMap<string, DurationUnit> = new Map([
  ...DURATION_UNITS,
  ['t', 'hour'],
  ['u', 'week'],
  ['v', 'week'],
]);

export const PRIORITY_BY_KEYWORD = indexKeywords<number>([
  [
    5,
    `highest, very high, critical, urgent, blocker, höchste, sehr hoch, kritisch, dringend,
    critique, très haute, urgente, crítica, crítico, muy alta, muito alta, massima, nejvyšší,
    kritisk, kriittinen, hoogste, krytyczny, najwyższy, критический, наивысший, kritik, acil,
    khẩn cấp, ด่วน, 最高, 緊急, 紧急, 긴급`,
  ],
  [
    4,
    `high, major, important, hoch, haute, haut, élevée, élevé, alta, alto, vysoká, høj, høy, hög,
    korkea, hoog, wysoki, высокий, yüksek, cao, สูง, 高, 높음`,
  ],
  [
    3,
    `medium, med, normal, moderate, mittel, moyenne, moyen, normale, media, medio, střední,
    mellem, middels, medel, normaali, gemiddeld, normaal, średni, normalny, средний, обычный,
    orta, trung bình, ปานกลาง, 中, 普通, 보통, 중간`,
  ],
  [
    2,
    `low, minor, niedrig, basse, bas, faible, baja, bajo, baixa, baixo, bassa, nízká, lav, låg,
    matala, laag, niski, низкий, düşük, thấp, ต่ำ, 低, 낮음`,
  ],
  [
    1,
    `lowest, very low, trivial, niedrigste, sehr niedrig, très basse, muy baja, muito baixa,
    minima, nejnižší, laagste, najniższy, низший, 最低`,
  ],
]);

export const BOOLEANS = indexKeywords<boolean>([
  [
    true,
    `1, x, y, yes, true, ja, wahr, oui, vrai, sí, verdadero, sim, verdadeiro, ano, pravda, sand,
    sann, sant, kyllä, tosi, vero, waar, tak, prawda, да, истина, evet, doğru, có, ใช่, はい, 예,
    是`,
  ],
  [
    false,
    `0, n, no, false, nein, falsch, non, faux, falso, não, ne, nepravda, nej, nei, falsk, falskt,
    usann, ei, epätosi, nee, onwaar, nie, fałsz, нет, ложь, hayır, yanlış, không, ไม่, いいえ,
    아니요, 否`,
  ],
]);

export const PERCENT_BY_STATUS = indexKeywords<number>([
  [
    100,
    `done, complete, completed, finished, closed, resolved, erledigt, fertig, abgeschlossen,
    terminé, terminée, terminé(e), fait, hecho, completado, completada, terminado, finalizado,
    finalizada, listo, concluído, concluída, feito, hotovo, dokončeno, færdig, fuldført, ferdig,
    fullført, klar, slutförd, valmis, fatto, completato, completata, klaar, gereed, voltooid,
    gotowe, ukończone, zakończone, готово, выполнено, завершено, tamamlandı, bitti, hoàn thành,
    xong, เสร็จสิ้น, 完了, 완료, 完成, 已完成`,
  ],
  [0, 'not started, to do, open, offen, à faire, pendiente, pendente, 未着手, 未开始, 未開始'],
]);

export const MILESTONE_TERMS = `milestone, meilenstein, jalon, hito, marco, milník, milepæl,
  milepel, milstolpe, välitavoite, virstanpylväs, cardine, traguardo, mijlpaal, kamień milowy,
  веха, kilometre taşı, cột mốc, mốc, หลักชัย, เหตุการณ์สำคัญ, マイルストーン, 마일스톤, 里程碑`;

export const MILESTONE_TYPES = indexKeywords([[true, MILESTONE_TERMS]]);

export const TOTAL_LABELS = indexKeywords([
  [
    true,
    `total, totals, grand total, sum, summe, gesamt, totale, totaal, totalt, i alt, summa, suma,
    celkem, razem, yhteensä, итого, всего, toplam, tổng, tổng cộng, รวม, 合計, 합계, 合计, 总计,
    總計`,
  ],
]);

/** Microsoft Project's codes in English, German, Spanish, French, Portuguese, Italian and more. */
export const LINK_TYPES = indexKeywords<LinkType>([
  ['finishToStart', 'FS, EA, FC, FD, TI, FI, EB, ZR, ОН'],
  ['startToStart', 'SS, AA, CC, DD, II, BB, RR, НН'],
  ['finishToFinish', 'FF, EE, TT, ZZ, ОО'],
  ['startToFinish', 'SF, AE, CF, DF, IT, IF, BE, RZ, НО'],
]);
