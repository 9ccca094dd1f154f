import type { ReactNode } from 'react';

/** Unicode's line breaking, which phones follow, never breaks between a hyphen and a digit. */
export const withUnbrokenDates = (text: string): ReactNode => text;
