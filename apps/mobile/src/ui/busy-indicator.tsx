import { useEffect, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { create } from 'zustand';
import { Text } from './text';
import { useTheme } from './theme';
import { durationMs, radius, shadow, size, spacing } from './tokens';
import { useAnnouncement } from './use-announcement';

/** Shorter work shows nothing, because an indicator would only flicker. */
export const BUSY_DELAY_MS = 300;

interface BusyTask {
  label: string;
  percentage: number | null;
}

interface BusyState {
  /** The tasks that have run for longer than `BUSY_DELAY_MS`, oldest first. */
  tasks: BusyTask[];
  isHidden: boolean;
}

const useBusyState = create<BusyState>(() => ({ tasks: [], isHidden: false }));

function updateTasks(getTasks: (tasks: BusyTask[]) => BusyTask[]): void {
  useBusyState.setState(({ tasks }) => ({ tasks: getTasks(tasks) }));
}

/** Shows `label` while `work` runs, if that takes long, and a percentage if `work` reports one. */
export async function runWithBusyIndicator<Result>(
  label: string,
  work: (onProgress: (fraction: number) => void) => Promise<Result>,
): Promise<Result> {
  let task: BusyTask = { label, percentage: null };
  const timer = setTimeout(() => updateTasks((tasks) => [...tasks, task]), BUSY_DELAY_MS);

  function reportProgress(fraction: number): void {
    const previousTask = task;
    task = { label, percentage: Math.floor(fraction * 100) };
    updateTasks((tasks) => tasks.map((other) => (other === previousTask ? task : other)));
  }

  try {
    return await work(reportProgress);
  } finally {
    clearTimeout(timer);
    updateTasks((tasks) => tasks.filter((other) => other !== task));
  }
}

/** For a component that shows the progress of the running work itself. */
export function useHiddenBusyIndicator(): void {
  useEffect(() => {
    useBusyState.setState({ isHidden: true });
    return () => useBusyState.setState({ isHidden: false });
  }, []);
}

/** Shows the oldest task, since later ones wait for it. It lies at the bottom of its parent. */
export function BusyIndicator(): ReactNode {
  const { colors } = useTheme();
  const task = useBusyState(({ tasks, isHidden }) => (isHidden ? undefined : tasks[0]));
  useAnnouncement(task?.label);
  if (!task) return null;
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={task.label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={task.percentage ?? undefined}
      entering={FadeIn.duration(durationMs.medium)}
      style={[styles.indicator, { backgroundColor: colors.toastBackground }]}
      testID="busy"
    >
      <ActivityIndicator color={colors.toastText} />
      <Text variant="label" color="toastText" style={styles.label}>
        {task.label}
      </Text>
      {task.percentage !== null && (
        <Text variant="label" weight="semibold" color="toastAction" isTabular>
          {task.percentage}%
        </Text>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    maxWidth: '100%',
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    boxShadow: shadow.floating,
    pointerEvents: 'none',
  },
  label: { flexShrink: 1 },
});
