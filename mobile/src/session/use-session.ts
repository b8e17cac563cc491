import { createContext } from 'react';
import { useStore } from 'zustand';
import { useRequiredContext } from '../services/services-context';
import type { PlantState } from '../store/plant-store';
import type { PlantSession } from './plant-session';

export const SessionContext = createContext<PlantSession | null>(null);

export function useSession(): PlantSession {
  return useRequiredContext(SessionContext, 'SessionContext');
}

/** `selector` must return a primitive or a stored reference. */
export function usePlantState<Value>(selector: (state: PlantState) => Value): Value {
  return useStore(useSession().store, selector);
}
