import { createContext, useContext } from 'react';
import type { App } from '@/services/create-app';

export interface RunningApp extends App {
  /** Ends this run and launches the app afresh. */
  restart(): void;
}

export const AppContext = createContext<RunningApp | null>(null);

/** The stores and services. Read a store with zustand's `useStore(app.tasks, selector)`. */
export function useApp(): RunningApp {
  const app = useContext(AppContext);
  if (!app) throw new Error('useApp needs the root component above it');
  return app;
}
