import { TEMPLATES, type Template } from '@planner/core/model/types';
import type { ReactNode } from 'react';
import { Card, CardRow } from '../../ui/card';
import { TemplateIcon } from '../../ui/template-icon';

const TEMPLATE_TEXTS: Record<Template, { title: string; subtitle: string }> = {
  blank: { title: 'Blank', subtitle: 'Start from nothing' },
  shopping: { title: 'Shopping', subtitle: 'Aisle, category, quantity' },
  travel: { title: 'Travel', subtitle: 'Date, place, quantity' },
  brain: { title: 'Brain', subtitle: 'Category, priority' },
  bom: { title: 'BOM', subtitle: 'For a build: quantity, unit, price, store' },
};

interface TemplatePickerProps {
  value: Template;
  onChange: (template: Template) => void;
  /** Each row has the testID `${testID}.${template}`. */
  testID: string;
}

export function TemplatePicker({ value, onChange, testID }: TemplatePickerProps): ReactNode {
  return (
    <Card title="Template" footer="You can add or change attributes later.">
      {TEMPLATES.map((template) => (
        <CardRow
          key={template}
          {...TEMPLATE_TEXTS[template]}
          leading={<TemplateIcon template={template} size={36} />}
          isSelected={template === value}
          onPress={() => onChange(template)}
          testID={`${testID}.${template}`}
        />
      ))}
    </Card>
  );
}
