import type { ReactNode } from 'react';
import { BooleanEditor } from './boolean-editor';
import { ChoiceEditor } from './choice-editor';
import { DateEditor } from './date-editor';
import type { EditorProps } from './editor-props';
import { NumberEditor, StepperEditor } from './number-editors';
import { TextEditor } from './text-editor';

export function AttributeEditor(editor: EditorProps): ReactNode {
  if (editor.def.semanticType === 'quantity') return <StepperEditor {...editor} />;
  switch (editor.def.type) {
    case 'text':
      return <TextEditor {...editor} />;
    case 'number':
    case 'currency':
      return <NumberEditor {...editor} />;
    case 'choice':
      return <ChoiceEditor {...editor} />;
    case 'date':
      return <DateEditor {...editor} />;
    case 'boolean':
      return <BooleanEditor {...editor} />;
  }
}
