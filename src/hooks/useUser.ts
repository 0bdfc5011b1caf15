import { createContext, useContext } from 'react';
import type { User } from '@/services/api/types';

export const UserContext = createContext<User | undefined>(undefined);

/** Returns the signed-in user. */
export function useUser(): User {
  const user = useContext(UserContext);
  if (!user) {
    throw new Error('useUser was called while no user is signed in');
  }
  return user;
}
