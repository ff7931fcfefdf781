import type { Api } from '@termite/domain';
import { createContext, use, useState } from 'react';
import type { Context, Device } from '../services/context';

export interface Runtime {
  device: Device;
  api: Api;
}

export const RuntimeContext = createContext<Runtime | null>(null);
export const ServicesContext = createContext<Context | null>(null);

function provided<Value>(value: Value | null): Value {
  if (value === null) throw new Error('This screen was rendered outside its provider');
  return value;
}

export function useRuntime(): Runtime {
  return provided(use(RuntimeContext));
}

/** The device as the signed-in inspector sees it: the first argument of every service. */
export function useServices(): Context {
  return provided(use(ServicesContext));
}

/** The id of the record being edited, or one made as the form opens, so that saving twice makes one record. */
export function useRecordId(existing?: string): string {
  const { newId } = useServices();
  return useState(() => existing ?? newId())[0];
}
