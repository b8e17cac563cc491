import { createContext } from 'react';
import { useStore } from 'zustand';
import { useRequiredContext } from '../../services/services-context';
import type { PushRegistration, PushState } from './push-registration';

export const PushContext = createContext<PushRegistration | null>(null);

export function usePushRegistration(): PushRegistration {
  return useRequiredContext(PushContext, 'PushContext');
}

export function usePushState(): PushState {
  return useStore(usePushRegistration().store);
}
