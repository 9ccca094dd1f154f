import { createContext, useContext, useSyncExternalStore } from 'react';

import type { Register, RegisterState } from '@/services/register';

export const RegisterContext = createContext<Register | undefined>(undefined);

export function useRegister(): Register {
  const register = useContext(RegisterContext);
  if (!register) throw new Error('A screen was shown before the register was open');
  return register;
}

export function useRegisterState(): RegisterState {
  const { subscribe, current } = useRegister();
  return useSyncExternalStore(subscribe, current);
}
