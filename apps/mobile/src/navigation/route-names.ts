const ITEM_ROUTE_NAME = 'items/[itemId]';

interface StackRoute {
  name: string;
  params?: object;
}

export function isSheetRoute({ name }: StackRoute): boolean {
  return name.startsWith('sheets/');
}

/** Returns undefined unless `route` is an item's page. */
export function getRouteItemId({ name, params }: StackRoute): string | undefined {
  return name === ITEM_ROUTE_NAME ? (params as { itemId?: string }).itemId : undefined;
}
