// What may be kept of an error. Its message can quote a name, a note, an amount or a file, so none of it is copied:
// it is only searched for the fixed phrases below.

/** In the words of SQLite, the phones, Hermes, React and the libraries. */
const KNOWN_CAUSES = [
  'damagedDatabase',
  'database or disk is full',
  'disk I/O error',
  'database is locked',
  'database disk image is malformed',
  'file is not a database',
  'unable to open database',
  'readonly database',
  'UNIQUE constraint failed',
  'FOREIGN KEY constraint failed',
  'NOT NULL constraint failed',
  'CHECK constraint failed',
  'cannot store',
  'no such table',
  'no such column',
  'syntax error',
  'too many SQL variables',
  'integer overflow',
  'within a transaction',
  'Access to closed resource',
  'No space left on device',
  'No such file',
  'Permission denied',
  'out of memory',
  'Could not decrypt',
  'Could not encrypt',
  'accessing the keystore',
  'User interaction is not allowed',
  'Maximum call stack size exceeded',
  'Maximum update depth exceeded',
  'Too many re-renders',
  'Cannot read propert',
  'is not a function',
  'JSON Parse error',
  'Invalid time value',
  'index out of bounds',
];

const MAX_FRAMES = 12;
const CLASS_NAME = /^[A-Za-z]{0,40}(Error|Exception)$/;
const NATIVE_CODE = /^(ERR|SQLITE)_[A-Z_]{1,60}$/;
/** A function and its place in a script, as Hermes and V8 write them. The script's path is left out. */
const FRAME = /^ +at (?:async |new )?(?:([\w$.<>]{1,80}) )?.*(?:bundle|\.[jt]sx?)(?:\?\S*)?:(\d+:\d+)\)?$/;
const MAX_FRAME_LENGTH = 500;

function framesOf(stack: string, message: string): string[] {
  // A stack begins with the message, which may run over several lines.
  return stack
    .split('\n')
    .slice(message.split('\n').length)
    .flatMap((line) => {
      const frame = line.length <= MAX_FRAME_LENGTH && FRAME.exec(line);
      return frame ? [`  at ${frame[1] ?? 'anonymous'} ${frame[2]}`] : [];
    })
    .slice(0, MAX_FRAMES);
}

const textOf = (value: unknown) => (typeof value === 'string' ? value : '');

/** The kind of an error and where in the code it was thrown, with nothing of the shop in it. */
export function errorTrace(error: unknown): string {
  const { name, code, message = error, stack }: Record<string, unknown> = Object(error);
  const kind = [
    CLASS_NAME.exec(textOf(name))?.[0] ?? `Thrown ${typeof error}`,
    NATIVE_CODE.exec(textOf(code))?.[0],
    ...KNOWN_CAUSES.filter((cause) => textOf(message).includes(cause)),
  ];
  return [kind.filter(Boolean).join(', '), ...framesOf(textOf(stack), textOf(message))].join('\n');
}
