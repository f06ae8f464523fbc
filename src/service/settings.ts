import { ONE } from '../rules/money';
import { checked } from '../rules/refusal';
import * as schemas from '../rules/schemas';
import type { Settings } from '../types/records';
import type { Tables } from '../types/storage';
import type { Context } from './context';

export const DEFAULT_SETTINGS = { currency: '₺', defaultLowStock: 5 * ONE, language: 'en' } as const;

export async function readState<Value>(tables: Tables, key: string): Promise<Value | null> {
  return JSON.parse((await tables.getState(key)) ?? 'null') as Value | null;
}

export const writeState = (tables: Tables, key: string, value: unknown) =>
  tables.putState(key, JSON.stringify(value));

/** Null until the first run is done. */
export const getSettings = ({ tables }: Pick<Context, 'tables'>) => readState<Settings>(tables, 'settings');

export const putSettings = (tables: Tables, settings: Settings) => writeState(tables, 'settings', settings);

export const preferences = async (context: Context) => (await getSettings(context)) ?? DEFAULT_SETTINGS;

export async function saveSettings(context: Context, changes: Partial<Omit<Settings, 'createdAt'>>) {
  const saved = await getSettings(context);
  const settings: Settings = {
    ...checked(schemas.settings, { ...DEFAULT_SETTINGS, ...saved, ...changes }),
    createdAt: saved?.createdAt ?? context.stamp.createdAt,
  };
  await putSettings(context.tables, settings);
  return settings;
}
