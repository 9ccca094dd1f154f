import type { TapGuard } from '@/contexts/TapGuard';

import { afterFrame } from './afterFrame';

/** Shows "Saving…" and takes no other tap until the save has ended. */
export async function whileSaving<Result>(guard: TapGuard, save: () => Promise<Result>): Promise<Result> {
  guard.setSaving(true);
  try {
    // A long command would hold the thread before the sign is drawn.
    await new Promise<void>(afterFrame);
    return await save();
  } finally {
    guard.setSaving(false);
  }
}
