import { createContext, use, useContext } from 'react';

import { isWhole, type FirstFigures, type Register, type RegisterState } from '@/services/register';

export const RegisterContext = createContext<Register | undefined>(undefined);
export const ScreenStateContext = createContext<FirstFigures | undefined>(undefined);

export function useRegister(): Register {
  const register = useContext(RegisterContext);
  if (!register) throw new Error('A screen was shown before the register was open');
  return register;
}

/** For what can be shown before the history has been read. */
export function useFirstFigures(): FirstFigures {
  const state = useContext(ScreenStateContext);
  if (!state) throw new Error('The register was read outside a screen');
  return state;
}

// The screen is drawn again when its state changes, so this promise need not resolve.
const NOT_READ = new Promise<void>(() => {});
// React takes a promise with this status as resolved, without suspending.
const READ = Object.assign(Promise.resolve(), { status: 'fulfilled' });

/** The whole register. The component suspends until the history has been read. */
export function useRegisterState(): RegisterState {
  const state = useFirstFigures();
  use<void>(isWhole(state) ? READ : NOT_READ);
  return state as RegisterState;
}
