import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useMemo, useState } from 'react';

import type { Work } from '@/services/rules';

// Half a frame, so that a tap or keystroke gets its turn.
const SLICE_MS = 8;
// Drawing the screen after every slice would take longer than the work.
const SLICES_PER_REPORT = 16;

type Step<Result> = IteratorResult<number, Result>;

/** Runs once what has been rendered is drawn, which a timer alone does not wait for. Gives the way to cancel. */
function afterFrame(run: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const frame = requestAnimationFrame(() => (timer = setTimeout(run)));
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}

function doSlice<Result>(work: Work<Result>): Step<Result> {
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
export function useWork<Result>(start: () => Work<Result> | undefined): {
  result?: Result;
  progress: number;
} {
  const begun = useMemo(() => {
    const work = start();
    return { work, step: work && doSlice(work) };
  }, [start]);
  const [latest, setLatest] = useState(begun);
  const { work, step } = latest.work === begun.work ? latest : begun;
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    if (!step || step.done) return undefined;
    let cancel = afterFrame(() => goOn(1));
    function goOn(slices: number): void {
      if (navigation?.isFocused() === false) {
        cancel = navigation.addListener('focus', () => {
          cancel();
          cancel = afterFrame(() => goOn(slices));
        });
        return;
      }
      try {
        const next = doSlice(work!);
        if (next.done || slices === SLICES_PER_REPORT) return setLatest({ work, step: next });
        const timer = setTimeout(goOn, 0, slices + 1);
        cancel = () => clearTimeout(timer);
      } catch (error) {
        // Thrown from an update, it reaches the error boundary.
        setLatest(() => {
          throw error;
        });
      }
    }
    return () => cancel();
  }, [work, step, navigation]);

  return step?.done ? { result: step.value, progress: 1 } : { progress: step?.value ?? 0 };
}
