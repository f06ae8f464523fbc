import type { z } from 'zod';
import { PROBLEMS, type Problem } from '../types/problems';

/** The rules said no. Any other error is a failure of the phone or the app. */
export class Refusal extends Error {
  constructor(
    readonly problem: Problem,
    /** The product, cell or line that it is about. */
    readonly subject?: string,
  ) {
    super(subject ? `${problem}: ${subject}` : problem);
  }
}

export const isRefusal = (error: unknown, problem: Problem): boolean =>
  error instanceof Refusal && error.problem === problem;

export function ensure(condition: unknown, problem: Problem, subject?: string): asserts condition {
  if (!condition) throw new Refusal(problem, subject);
}

/** A schema's message is a problem's code, unless the value had the wrong shape altogether. */
export const asProblem = (message: string | undefined): Problem =>
  PROBLEMS.find((problem) => problem === message) ?? 'invalid';

export function checked<Schema extends z.ZodType>(schema: Schema, value: unknown, subject?: string) {
  const result = schema.safeParse(value);
  if (!result.success) throw new Refusal(asProblem(result.error.issues[0]?.message), subject);
  return result.data;
}

/** Runs a rule for a live preview, where a refusal is an answer like any other. */
export function attempt<Value>(rule: () => Value): Value | Refusal {
  try {
    return rule();
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}
