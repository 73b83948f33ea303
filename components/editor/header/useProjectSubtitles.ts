import { useTranslation } from 'react-i18next';

import { hasTasks } from '@/components/editor/commands/selectors';
import { toCivilDate } from '@/core/calendar/epochDay';
import { useFormatter } from '@/hooks/useFormatter';
import { useProjectSelector } from '@/hooks/useProjectSelector';
import { useToday } from '@/hooks/useToday';
import { joinDetails } from '@/utils/joinDetails';

/** Returns the alternatives for the header's subtitle, from the longest to the shortest. */
export function useProjectSubtitles(): string[] {
  const { t } = useTranslation();
  const today = useToday();
  const dateFormat = useProjectSelector((state) => state.project.dateFormat);
  const { formatDate, formatShortDate, formatPercent } = useFormatter(dateFormat);
  const isEmpty = !useProjectSelector(hasTasks);
  const startDate = useProjectSelector((state) => state.project.startDate);
  const endDate = useProjectSelector((state) => state.schedule.range.end);
  const percent = formatPercent(useProjectSelector((state) => state.schedule.percentDone));
  if (isEmpty) return [t('editor.header.starts', { date: formatDate(startDate) })];

  const progress = t('editor.header.percentDone', { percent });
  const end = t('editor.header.ends', { date: formatDate(endDate) });
  const endsThisYear = toCivilDate(endDate).year === toCivilDate(today).year;
  const shortEnd = endsThisYear ? t('editor.header.ends', { date: formatShortDate(endDate) }) : end;
  return [[end, progress], [shortEnd, progress], [shortEnd, percent], [shortEnd]].map(joinDetails);
}
