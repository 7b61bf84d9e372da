import { formatNumber } from '@planner/core/numbers/format-number';

export function formatChangeCount(operationCount: number, locale: string): string {
  return `${formatNumber(operationCount, locale)} ${operationCount === 1 ? 'change' : 'changes'}`;
}
