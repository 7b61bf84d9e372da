import { createSemanticDefDraft } from '../attributes/semantic-defs';
import type { AttributeDefDraft } from './drafts';
import type { Template } from './types';

export function getTemplateAttributeDefs(
  template: Template,
  currencyCode: string,
): AttributeDefDraft[] {
  const category: AttributeDefDraft = { id: 'category', name: 'Category', type: 'text' };
  const quantity = createSemanticDefDraft('quantity', currencyCode);
  switch (template) {
    case 'blank':
      return [];
    case 'shopping':
      return [{ id: 'aisle', name: 'Aisle', type: 'text' }, category, quantity];
    case 'travel':
      return [
        { id: 'date', name: 'Date', type: 'date' },
        { id: 'place', name: 'Place', type: 'text' },
        quantity,
      ];
    case 'brain':
      return [
        category,
        { id: 'priority', name: 'Priority', type: 'choice', options: ['High', 'Medium', 'Low'] },
      ];
    case 'bom':
      return [
        quantity,
        createSemanticDefDraft('unit', currencyCode),
        createSemanticDefDraft('price', currencyCode),
        { id: 'store', name: 'Store', type: 'text' },
      ];
  }
}
