// What is kept beside the books, as JSON under a key.
import type { z } from 'zod';
import type { Tables } from '../types/storage';

function parsed(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Null if nothing is stored, or nothing that fits the schema. */
export async function readState<Value>(
  tables: Tables,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  const text = await tables.getState(key);
  return text === null ? null : (schema.safeParse(parsed(text)).data ?? null);
}

export const writeState = (tables: Tables, key: string, value: unknown) =>
  tables.putState(key, value === null ? null : JSON.stringify(value));
