import { createContext, useContext } from 'react';

export type Question = { title: string; text: string; yes: string; no?: string; dangerous?: boolean };
export type Confirm = (question: Question) => Promise<boolean>;

export const ConfirmContext = createContext<Confirm>(async () => false);

export const useConfirm = (): Confirm => useContext(ConfirmContext);
