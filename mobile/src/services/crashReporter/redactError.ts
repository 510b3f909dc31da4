const TYPE_NAME_PATTERN = /^[A-Za-z]{1,60}$/;
const STACK_FRAME_PATTERN = /^ {4}at .+(:\d+:\d+\)?|\(native\))$/;

/** Returns an error with only the type and stack frames of `error`. A message can hold health data. */
export function redactError(error: unknown): Error {
  const { name, message, stack } =
    error instanceof Error ? error : { name: 'NonError', message: '', stack: new Error().stack };
  const typeName = TYPE_NAME_PATTERN.test(name) ? name : 'Error';
  // The stack starts with the message, whose own lines can look like frames.
  const frames = String(stack)
    .replace(message, '')
    .split('\n')
    .filter((line) => STACK_FRAME_PATTERN.test(line));

  return Object.assign(new Error(typeName), {
    name: typeName,
    stack: [typeName, ...frames].join('\n'),
  });
}
