import { useEffect, useState } from 'react';

import { useFigures } from '@/hooks/base/useFigures';
import type { Marks, PastedList, Reading } from '@/services/rules';

// Longer text is not put back into the field, where laying it out would take long.
const LONGEST_SHOWN = 5000;

export type PasteBoxForm = {
  text: string;
  error?: string;
  isReading: boolean;
  change(text: string): void;
  read(): void;
};

/** The field that a list is pasted into. Several lines that arrive at once are read without a further tap. */
export function usePasteBox(
  readText: (text: string, marks: Marks) => Reading<PastedList>,
  onRead: (list: PastedList) => void,
): PasteBoxForm {
  const { marks } = useFigures();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const [unread, setUnread] = useState<string>();

  useEffect(() => {
    if (unread === undefined) return undefined;
    // Lets the sign be drawn before a long list is split.
    const timer = setTimeout(() => {
      const list = readText(unread, marks);
      if (list.ok) return onRead(list.value);
      setError(list.message);
      setUnread(undefined);
    });
    return () => clearTimeout(timer);
  }, [unread, readText, marks, onRead]);

  function change(next: string): void {
    const linesIn = (lines: string): number => lines.trim().split(/\r\n?|\n/).length;
    const isLong = next.length > LONGEST_SHOWN;
    setError(undefined);
    if (!isLong) setText(next);
    if (isLong || (next.length > text.length + 1 && linesIn(next) > Math.max(1, linesIn(text))))
      setUnread(next);
  }

  return { text, error, isReading: unread !== undefined, change, read: () => setUnread(text) };
}
