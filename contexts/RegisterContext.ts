import { createContext, useContext } from 'react';

import type { Register, RegisterState } from '@/services/register';

export const RegisterContext = createContext<Register | undefined>(undefined);
export const ScreenStateContext = createContext<RegisterState | undefined>(undefined);

export function useRegister(): Register {
  const register = useContext(RegisterContext);
  if (!register) throw new Error('A screen was shown before the register was open');
  return register;
}

export function useRegisterState(): RegisterState {
  const state = useContext(ScreenStateContext);
  if (!state) throw new Error('The register was read outside a screen');
  return state;
}
