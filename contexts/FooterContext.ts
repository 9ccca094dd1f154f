import { createContext } from 'react';

/** The height of the page's footer, which rides on the keyboard and so hides that much more. */
export const FooterContext = createContext(0);
