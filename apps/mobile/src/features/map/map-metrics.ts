import type { Size } from './geometry';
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
const MAX_LINE_COUNT = 2;

const WIDE_CHARACTER_PATTERN = /[mwMW@%\u2e80-\u{10ffff}]/u;
const NARROW_CHARACTER_PATTERN = /[ fijlrtI.,:;'!·]/;

function estimateCharacterEms(character: string): number {
  if (WIDE_CHARACTER_PATTERN.test(character)) return 1;
  if (NARROW_CHARACTER_PATTERN.test(character)) return 0.33;
  return character === character.toLowerCase() ? 0.59 : 0.74;
}

/** An upper estimate. Text that turns out wider is truncated, so it never leaves its node. */
function estimateTextWidth(text: string, fontSize: number): number {
  const ems = Array.from(text, estimateCharacterEms).reduce((sum, width) => sum + width, 0);
  return Math.ceil(ems * fontSize);
}

function estimateSingleLineWidth(node: MapNode): number {
  const checkWidth = node.checked ? CHECK_ICON_SIZE + NODE_ADORNMENT_GAP : 0;
  const countWidth = node.hiddenChildCount
    ? estimateTextWidth(`+${node.hiddenChildCount}`, LABEL_FONT_SIZE) + NODE_ADORNMENT_GAP
    : 0;
  const textWidth = estimateTextWidth(node.text, NODE_FONT_SIZE) + checkWidth + countWidth;
  return textWidth + 2 * NODE_HORIZONTAL_PADDING;
}

function estimateNodeWidth(node: MapNode): number {
  const smallLineWidths = [node.caption, node.footnote].map(
    (text = '') => estimateTextWidth(text, LABEL_FONT_SIZE) + 2 * NODE_HORIZONTAL_PADDING,
  );
  return Math.max(estimateSingleLineWidth(node), ...smallLineWidths);
}

/** The nodes of one column share a width, so the gap between two columns is free for edges. */
export function getColumnWidth(nodes: readonly MapNode[]): number {
  return Math.min(Math.max(MIN_NODE_WIDTH, ...nodes.map(estimateNodeWidth)), MAX_NODE_WIDTH);
}

export function getLineCount(node: MapNode): number {
  return estimateSingleLineWidth(node) > MAX_NODE_WIDTH ? MAX_LINE_COUNT : 1;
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

export function getLabelSize(text: string): Size {
  return { width: estimateTextWidth(text, LABEL_FONT_SIZE) + 4, height: LABEL_HEIGHT };
}
