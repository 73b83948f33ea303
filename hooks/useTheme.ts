import { use } from 'react';

import type { Theme } from '@/constants/theme';
import { ThemeContext } from '@/contexts/ThemeContext';

export function useTheme(): Theme {
  return use(ThemeContext);
}
