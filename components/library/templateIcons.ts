import type { IconName } from '@/components/ui/Icon';
import type { TemplateId } from '@/types/project.types';

export const TEMPLATE_ICONS: Record<TemplateId, IconName> = {
  renovation: 'home-work',
  launch: 'rocket-launch',
  event: 'celebration',
};
