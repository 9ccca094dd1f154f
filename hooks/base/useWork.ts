import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';

import type { Work } from '@/services/rules';

// Half a frame, so that a tap or keystroke gets its turn.
const SLICE_MS = 8;

function doSlice<Result>(work: Work<Result>): IteratorResult<unknown, Result> {
  const until = Date.now() + SLICE_MS;
  let step = work.next();
  while (!step.done && Date.now() < until) step = work.next();
  return step;
}

/**
 * Does work a slice at a time, and begins again whenever `start` changes, so `start` must be memoized.
 * Short work is done by the first render. There is no result until the current work is done.
 * The rest waits while the screen is out of sight, so that it does not slow the one in use.
 */
export function useWork<Result>(start: () => Work<Result> | undefined): { result?: Result } {
  const begun = useMemo(() => {
    const work = start();
    return { work, step: work && doSlice(work) };
  }, [start]);
  const [latest, setLatest] = useState(begun);
  const { work, step } = latest.work === begun.work ? latest : begun;
  const isInSight = useIsFocused();

  useEffect(() => {
    if (!step || step.done || !isInSight) return undefined;
    let timer: ReturnType<typeof setTimeout>;
    // What has been rendered is drawn first, which a timer alone does not wait for.
    const frame = requestAnimationFrame(() => (timer = setTimeout(resume)));
    function resume(): void {
      try {
        const next = doSlice(work!);
        if (next.done) setLatest({ work, step: next });
        else timer = setTimeout(resume);
      } catch (error) {
        // Thrown from an update, it reaches the error boundary.
        setLatest(() => {
          throw error;
        });
      }
    }
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [work, step, isInSight]);

  return { result: step?.done ? step.value : undefined };
}
