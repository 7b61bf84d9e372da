import type { LinkLabel } from './map-labels';
import type { MapNode } from './map-nodes';

// Node text has a fixed size: the map applies the user's font scale as zoom.
export const NODE_FONT_SIZE = 14;
export const NODE_LINE_HEIGHT = 18;
export const LABEL_FONT_SIZE = 12;
export const LABEL_HEIGHT = 16;
export const NODE_HORIZONTAL_PADDING = 10;
export const NODE_ADORNMENT_GAP = 4;
export const CHECK_ICON_SIZE = 13;

const NODE_VERTICAL_PADDING = 9;
const TOP_NODE_VERTICAL_PADDING = 13;
const LINK_NODE_VERTICAL_PADDING = 5;
const MIN_NODE_WIDTH = 80;
const MAX_NODE_WIDTH = 124;
const MAX_LINE_COUNT = 3;
/** Lines break between words, so a wrapped line holds about this share of its width. */
const WRAPPED_LINE_FILL = 0.9;
const LABEL_HORIZONTAL_PADDING = 2;

const WIDE_CHARACTER_PATTERN = /[MW@%\u2e80-\u{10ffff}]/u;
const NARROW_CHARACTER_PATTERN = /[ fijlrtI.,:;'!·]/;

function estimateCharacterEms(character: string): number {
  if (WIDE_CHARACTER_PATTERN.test(character)) return 1;
  if (character === 'm' || character === 'w') return 0.88;
  if (NARROW_CHARACTER_PATTERN.test(character)) return 0.33;
  return character === character.toLowerCase() ? 0.58 : 0.74;
}

/** An upper estimate. Text that turns out wider is truncated, so it never leaves its node. */
function estimateTextWidth(text: string, fontSize: number): number {
  const ems = Array.from(text, estimateCharacterEms).reduce((sum, width) => sum + width, 0);
  return Math.ceil(ems * fontSize);
}

/** Returns the width of a node without its text: the padding, the check mark and the count. */
function estimateInsetWidth({ checked, hiddenCountText }: MapNode): number {
  const checkWidth = checked ? CHECK_ICON_SIZE + NODE_ADORNMENT_GAP : 0;
  const countWidth = hiddenCountText
    ? estimateTextWidth(hiddenCountText, LABEL_FONT_SIZE) + NODE_ADORNMENT_GAP
    : 0;
  return checkWidth + countWidth + 2 * NODE_HORIZONTAL_PADDING;
}

function estimateNodeWidth(node: MapNode): number {
  const smallLineWidths = [node.caption, node.footnote].map(
    (text = '') => estimateTextWidth(text, LABEL_FONT_SIZE) + 2 * NODE_HORIZONTAL_PADDING,
  );
  const lineWidth = estimateTextWidth(node.text, NODE_FONT_SIZE) + estimateInsetWidth(node);
  return Math.max(lineWidth, ...smallLineWidths);
}

/** The nodes of one column share a width, so the gap between two columns is free for edges. */
export function getColumnWidth(nodes: readonly MapNode[]): number {
  return Math.min(Math.max(MIN_NODE_WIDTH, ...nodes.map(estimateNodeWidth)), MAX_NODE_WIDTH);
}

export function getLineCount(node: MapNode): number {
  const textWidth = estimateTextWidth(node.text, NODE_FONT_SIZE);
  const lineWidth = MAX_NODE_WIDTH - estimateInsetWidth(node);
  if (textWidth <= lineWidth) return 1;
  return Math.min(Math.ceil(textWidth / (lineWidth * WRAPPED_LINE_FILL)), MAX_LINE_COUNT);
}

export function getNodeHeight(node: MapNode): number {
  const smallLineCount = [node.caption, node.footnote].filter(Boolean).length;
  const padding =
    node.kind === 'top'
      ? TOP_NODE_VERTICAL_PADDING
      : smallLineCount > 0
        ? LINK_NODE_VERTICAL_PADDING
        : NODE_VERTICAL_PADDING;
  return getLineCount(node) * NODE_LINE_HEIGHT + smallLineCount * LABEL_HEIGHT + 2 * padding;
}

export function getLabelWidth({ text, targetText = '' }: LinkLabel, columnWidth: number): number {
  const lineWidths = [text, targetText].map((line) => estimateTextWidth(line, LABEL_FONT_SIZE));
  return Math.min(Math.max(...lineWidths) + 2 * LABEL_HORIZONTAL_PADDING, columnWidth);
}

export function getLabelHeight({ targetText }: LinkLabel): number {
  return targetText === undefined ? LABEL_HEIGHT : 2 * LABEL_HEIGHT;
}
