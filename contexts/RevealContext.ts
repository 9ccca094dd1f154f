import { createContext } from 'react';
import type { HostInstance } from 'react-native';

/** Scrolls the form so that a part of it is in view. */
export const RevealContext = createContext<(part: HostInstance) => void>(() => {});
