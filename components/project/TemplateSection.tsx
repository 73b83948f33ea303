import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/layout/Section';
import { TEMPLATE_ICONS } from '@/components/library/templateIcons';
import { OptionRow, type Option } from '@/components/overlay/OptionRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { TEMPLATE_DEFINITIONS } from '@/core/templates/templateDefinitions';
import { TEMPLATE_IDS, type TemplateId } from '@/types/project.types';
import { joinDetails } from '@/utils/joinDetails';

interface TemplateSectionProps {
  /** Null is the blank project. */
  readonly value: TemplateId | null;
  readonly onChange: (templateId: TemplateId | null) => void;
}

export function TemplateSection({ value, onChange }: TemplateSectionProps): ReactNode {
  const { t } = useTranslation();
  const options: Option<TemplateId | null>[] = [
    {
      value: null,
      icon: 'note-add',
      label: t('project.blank'),
      description: t('project.blankDescription'),
    },
    ...TEMPLATE_IDS.map((id) => ({
      value: id,
      icon: TEMPLATE_ICONS[id],
      label: t(`templates.titles.${id}`),
      description: joinDetails(
        TEMPLATE_DEFINITIONS[id].map((group) => t(`templates.tasks.${group.key}`)),
      ),
    })),
  ];
  return (
    <Section label={t('project.template')}>
      <RowGroup role="radiogroup" aria-label={t('project.template')}>
        {options.map((option) => (
          <OptionRow
            key={String(option.value)}
            option={option}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
