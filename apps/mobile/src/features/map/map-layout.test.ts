import type { ItemLink } from '@planner/client/queries/links';
import type { MapGraph, MapItem } from '@planner/client/queries/map';
import { LINK_KINDS, type LinkKind } from '@planner/core/model/types';
import * as fc from 'fast-check';
import { type Frame, getBoundingFrame, isOverlapping, type Point } from './geometry';
import type { MapEdge } from './map-edges';
import { computeMapLayout, type MapLayout } from './map-layout';
import { createMapTree } from './map-nodes';

function createItem(id: string, children: MapItem[] = [], fields: Partial<MapItem> = {}): MapItem {
  const childCount = children.length;
  return {
    id,
    title: id,
    checked: false,
    quantity: null,
    unit: null,
    childCount,
    children,
    ...fields,
  };
}

/** Returns the link as the query does: once from each end. */
function createLinks(fromId: string, kind: LinkKind, toId: string): ItemLink[] {
  const link = {
    id: `${fromId}.${kind}.${toId}`,
    fromId,
    toId,
    kind,
    rootId: 'Top',
    toRootId: 'Top',
    role: 'owner',
    otherRootId: 'Top',
    otherListTitle: 'Top',
    isOtherChecked: false,
  } as const;
  return [
    { ...link, direction: 'outgoing', itemId: fromId, otherId: toId, otherTitle: toId },
    { ...link, direction: 'incoming', itemId: toId, otherId: fromId, otherTitle: fromId },
  ];
}

function getLayout(topItem: MapItem, links: MapGraph['links'] = []): MapLayout {
  return computeMapLayout(createMapTree({ rootId: 'Top', topItem, links }, 'en-US'));
}

function getNodeTexts({ nodes }: MapLayout): string[] {
  return nodes.map(({ node }) => [node.caption, node.text].filter(Boolean).join(': '));
}

test('lists nodes in preorder with their quantities', () => {
  const shelf = createItem('Shelf', [createItem('Screw', [], { quantity: 4 })], { quantity: 2 });
  const layout = getLayout(createItem('Top', [shelf, createItem('Oil', [], { quantity: 1 })]));
  expect(getNodeTexts(layout)).toEqual(['Top', 'Shelf ×2', 'Screw ×4', 'Oil']);
});

test('adds a node for the children that are left out', () => {
  const layout = getLayout(createItem('Top', [createItem('Idea')], { childCount: 300 }));
  expect(getNodeTexts(layout)).toEqual(['Top', 'Idea', '+299 more']);
});

test('words a link to an item outside the tree from the side of the tree', () => {
  const links = [...createLinks('Top', 'uses', 'Saw'), ...createLinks('Job', 'needs', 'Top')];
  expect(getNodeTexts(getLayout(createItem('Top'), links))).toEqual([
    'Top',
    'uses: Saw',
    'needed by: Job',
  ]);
});

test('draws a link within the tree as one labelled arrow', () => {
  const topItem = createItem('Top', [createItem('Frame'), createItem('Shelf')]);
  const { labels, edges } = getLayout(topItem, createLinks('Shelf', 'dependsOn', 'Frame'));
  expect(labels).toMatchObject([{ text: 'depends on' }]);
  expect(edges.filter((edge) => edge.arrowPath)).toMatchObject([{ kind: 'link' }]);
});

test("includes a node's parent and links in its accessibility label", () => {
  const topItem = createItem('Top', [createItem('Frame'), createItem('Shelf')]);
  const { nodes } = getLayout(topItem, createLinks('Shelf', 'dependsOn', 'Frame'));
  expect(nodes[2]?.node.accessibilityLabel).toBe('Shelf, in Top, depends on Frame');
});

test('names the target of a link in its label when the target is far away', () => {
  const items = Array.from({ length: 20 }, (_, index) => createItem(`Step ${index}`));
  const links = createLinks('Step 19', 'dependsOn', 'Step 0');
  expect(getLayout(createItem('Top', items), links).labels).toMatchObject([
    { text: 'depends on', targetText: 'Step 0' },
  ]);
});

test('draws a link between the first and the last column as a node at each end', () => {
  const topItem = createItem('Top', [createItem('Frame', [createItem('Leg')])]);
  expect(getNodeTexts(getLayout(topItem, createLinks('Top', 'needs', 'Leg')))).toEqual([
    'Top',
    'Frame',
    'Leg',
    'needed by: Top',
    'needs: Leg',
  ]);
});

test("groups the digits of a leaf's hidden child count", () => {
  const leaf = createItem('Box', [], { childCount: 1200 });
  const { nodes } = getLayout(createItem('Top', [createItem('Attic', [leaf])]));
  expect(nodes[2]?.node.hiddenCountText).toBe('+1,200');
});

const layoutArbitrary = fc
  .record({
    branches: fc.array(fc.array(fc.string({ maxLength: 40 }), { maxLength: 5 }), { maxLength: 8 }),
    links: fc.array(fc.tuple(fc.nat(), fc.constantFrom(...LINK_KINDS), fc.nat()), {
      maxLength: 30,
      size: 'max',
    }),
  })
  .map(({ branches, links }) => {
    const children = branches.map((titles, index) =>
      createItem(
        `${index}`,
        titles.map((title, leafIndex) => createItem(`${index}-${leafIndex}`, [], { title })),
      ),
    );
    const items = children.flatMap((child) => [child, ...child.children]);
    const ids = ['Top', 'Outside 1', 'Outside 2', ...items.map((item) => item.id)];
    const itemLinks = links
      .flatMap(([from, kind, to]) =>
        createLinks(ids[from % ids.length]!, kind, ids[to % ids.length]!),
      )
      .filter((link) => link.fromId !== link.toId);
    const linksByKey = new Map(itemLinks.map((link) => [link.direction + link.id, link]));
    return getLayout(createItem('Top', children), [...linksByKey.values()]);
  });

const RUN_PARAMETERS = { seed: 20270110, numRuns: 300 };

test('no two nodes or labels overlap in random graphs', async () => {
  const property = fc.asyncProperty(layoutArbitrary, ({ nodes, labels }) => {
    const frames = [...nodes, ...labels].map(({ frame }) => frame);
    const overlappingFrames = frames.filter((frame) =>
      frames.some((other) => other !== frame && isOverlapping(frame, other)),
    );
    expect(overlappingFrames).toEqual([]);
  });
  await fc.assert(property, RUN_PARAMETERS);
});

test('every node and label is within the bounds of the map in random graphs', async () => {
  const property = fc.asyncProperty(layoutArbitrary, ({ nodes, labels, width, height }) => {
    const outlyingElements = [...nodes, ...labels].filter(
      ({ frame }) =>
        frame.x < 0 ||
        frame.y < 0 ||
        frame.x + frame.width > width ||
        frame.y + frame.height > height,
    );
    expect(outlyingElements).toEqual([]);
  });
  await fc.assert(property, RUN_PARAMETERS);
});

/** Returns the bounding frame of each straight segment of the edges of one kind. */
function getSegmentFrames(edges: MapEdge[], kind: MapEdge['kind']): Frame[] {
  const parseEndPoint = (command: string): Point => {
    const [x, y] = command.slice(1).split(' ').at(-1)!.split(',').map(Number);
    return { x: x!, y: y! };
  };
  return edges
    .filter((edge) => edge.kind === kind)
    .flatMap(({ path }) => {
      const commands = path.split(/(?=[MLQC])/);
      const points = commands.map(parseEndPoint);
      return commands.flatMap((command, index) =>
        command.startsWith('L') ? getBoundingFrame(points.slice(index - 1, index + 1)) : [],
      );
    });
}

function isRunningAlong(first: Frame, second: Frame): boolean {
  const overlapWidth =
    Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x);
  const overlapHeight =
    Math.min(first.y + first.height, second.y + second.height) - Math.max(first.y, second.y);
  return Math.max(overlapWidth, overlapHeight) > 1 && Math.min(overlapWidth, overlapHeight) > -3;
}

test('no link runs along a nesting edge in random graphs', async () => {
  const property = fc.asyncProperty(layoutArbitrary, ({ edges }) => {
    const nestingSegments = getSegmentFrames(edges, 'nesting');
    const overlappingSegments = getSegmentFrames(edges, 'link').filter((segment) =>
      nestingSegments.some((other) => isRunningAlong(segment, other)),
    );
    expect(overlappingSegments).toEqual([]);
  });
  await fc.assert(property, RUN_PARAMETERS);
});

test('no link passes through a node in random graphs', async () => {
  const property = fc.asyncProperty(layoutArbitrary, ({ nodes, edges }) => {
    const interiors = nodes.map(({ frame: { x, y, width, height } }) => ({
      x: x + 1,
      y: y + 1,
      width: width - 2,
      height: height - 2,
    }));
    const crossingSegments = getSegmentFrames(edges, 'link').filter((segment) =>
      interiors.some((interior) => isOverlapping(segment, interior)),
    );
    expect(crossingSegments).toEqual([]);
  });
  await fc.assert(property, RUN_PARAMETERS);
});
