import type { ReactNode } from 'react';

const UNBROKEN = { whiteSpace: 'nowrap' } as const;

/** A browser would break a line at a date's hyphens. */
export const withUnbrokenDates = (text: string): ReactNode =>
  text.split(/(\d{4}-\d\d-\d)/).map((part, index) =>
    index % 2 ? (
      <span key={index} style={UNBROKEN}>
        {part}
      </span>
    ) : (
      part
    ),
  );
