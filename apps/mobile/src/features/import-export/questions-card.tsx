import type { ImportChoices, ImportQuestion, QuestionId } from '@planner/core/import/types';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/card';
import { SegmentedControl } from '../../ui/segmented-control';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';

interface QuestionsCardProps {
  questions: ImportQuestion[];
  /** Shown at once, while the preview that applies them is still being computed. */
  answers: ImportChoices['answers'];
  onAnswer: (id: QuestionId, value: string) => void;
}

export function QuestionsCard({ questions, answers, onAnswer }: QuestionsCardProps): ReactNode {
  if (questions.length === 0) return null;
  return (
    <Card title="Please check" testID="import.questions">
      {questions.map(({ id, prompt, options, selectedValue }) => (
        <View key={id} style={styles.question}>
          <Text>{prompt}</Text>
          <SegmentedControl
            label={prompt}
            options={options}
            value={answers?.[id] ?? selectedValue}
            onChange={(value) => onAnswer(id, value)}
            testID={`import.question.${id}`}
          />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  question: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
});
