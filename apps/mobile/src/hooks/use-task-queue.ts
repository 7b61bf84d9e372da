import { useRef } from 'react';

/** Returns a function that starts each task after the previous one has settled. */
export function useTaskQueue(): <Result>(task: () => Promise<Result>) => Promise<Result> {
  const lastTaskRef = useRef<Promise<unknown>>(Promise.resolve());
  return (task) => {
    const result = lastTaskRef.current.then(task, task);
    lastTaskRef.current = result;
    return result;
  };
}
