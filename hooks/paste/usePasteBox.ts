import { useEffect, useState } from 'react';

import { openList, type ListKind, type PastedList } from '@/services/rules';

import { usePasteOptions } from './usePaste';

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
export function usePasteBox(kind: ListKind, onRead: (list: PastedList) => void): PasteBoxForm {
  const options = usePasteOptions();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const [unread, setUnread] = useState<string>();

  useEffect(() => {
    if (unread === undefined) return undefined;
    // Lets the sign be drawn before a long list is split.
    const timer = setTimeout(() => {
      const list = openList(kind, unread, options);
      if (list.ok) return onRead(list.value);
      setError(list.message);
      setUnread(undefined);
    });
    return () => clearTimeout(timer);
  }, [unread, kind, options, onRead]);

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
