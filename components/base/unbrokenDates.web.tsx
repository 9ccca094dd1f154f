import type { ReactNode } from 'react';

const UNBROKEN = { whiteSpace: 'nowrap' } as const;

/** A browser would break a line at a date's hyphens. */
export function withUnbrokenDates(text: ReactNode): ReactNode {
  const parts = typeof text === 'string' ? text.split(/(\d{4}-\d\d-\d)/) : [];
  return parts.length < 2
    ? text
    : parts.map((part, index) =>
        index % 2 ? (
          <span key={index} style={UNBROKEN}>
            {part}
          </span>
        ) : (
          part
        ),
      );
}
