import { z } from 'zod';
import { DEFAULT_SETTINGS } from '../rules/blanks';
import { checked } from '../rules/refusal';
import * as schemas from '../rules/schemas';
import type { Settings } from '../types/settings';
import type { Tables } from '../types/storage';
import type { Context } from './context';
import { readState, writeState } from './state';

const { shape } = schemas.settings;

/** A setting that is missing or unreadable falls back by itself, so a shop never looks like a new one. */
const storedSettings: z.ZodType<Settings> = z.preprocess(
  (value) => ({ ...(value as object) }),
  z.object({
    shopName: shape.shopName.catch('?'),
    currency: shape.currency.catch(DEFAULT_SETTINGS.currency),
    defaultLowStock: shape.defaultLowStock.catch(DEFAULT_SETTINGS.defaultLowStock),
    language: shape.language.catch(DEFAULT_SETTINGS.language),
    shopDetails: shape.shopDetails.catch(DEFAULT_SETTINGS.shopDetails),
    scaleLabels: shape.scaleLabels.catch(DEFAULT_SETTINGS.scaleLabels),
    categoryColours: shape.categoryColours.catch(DEFAULT_SETTINGS.categoryColours),
    createdAt: z.iso.datetime().catch(new Date(0).toISOString()),
  }),
);

/** Null until the first run is done. */
export const getSettings = ({ tables }: Pick<Context, 'tables'>) =>
  readState(tables, 'settings', storedSettings);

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
