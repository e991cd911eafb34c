import { string } from 'yup';

/** Optional text of at most `maxLength` code points. */
export function createTextSchema(maxLength) {
  return (
    string()
      .typeError('Must be text')
      // The phone's SQLite binding truncates text at a NUL character.
      .transform(text =>
        typeof text === 'string' ? text.replaceAll('\0', '') : text,
      )
      .ensure()
      .test(
        'maxLength',
        `Use at most ${maxLength} characters`,
        text => Array.from(text).length <= maxLength,
      )
  );
}
