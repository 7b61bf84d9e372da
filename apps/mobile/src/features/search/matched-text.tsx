import { splitAtMatches, type TextSegment } from '@planner/core/text/fold-text';
import type { ComponentProps, ReactNode } from 'react';
import { Text } from '../../ui/text';

const CONTEXT_LENGTH = 24;

interface MatchedTextProps extends Omit<ComponentProps<typeof Text>, 'children'> {
  text: string;
  searchText: string;
}

/** Shows the matches in bold, and starts shortly before the first one. */
export function MatchedText({ text, searchText, ...textProps }: MatchedTextProps): ReactNode {
  const segments = shortenLeadingText(splitAtMatches(text.replace(/\s+/g, ' '), searchText));
  return (
    <Text {...textProps}>
      {segments.map((segment, index) =>
        segment.isMatch ? (
          <Text key={index} variant={textProps.variant} color={textProps.color} weight="bold">
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}

function shortenLeadingText(segments: TextSegment[]): TextSegment[] {
  const [first, ...rest] = segments;
  const characters = Array.from(first?.text ?? '');
  if (first?.isMatch || rest.length === 0 || characters.length <= 2 * CONTEXT_LENGTH)
    return segments;
  return [{ text: `…${characters.slice(-CONTEXT_LENGTH).join('')}`, isMatch: false }, ...rest];
}
