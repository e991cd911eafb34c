import { string } from 'yup';

/** Optional text of at most `maxLength` code points. */
export function createTextSchema(maxLength) {
  return (
    string()
      .typeError('Must be text')
      // Starts from `input`, because yup has converted 1.50 to "1.5" by now.
      // The phone's SQLite binding truncates text at a NUL character.
      .transform((_, input) =>
        typeof input === 'string' ? input.replaceAll('\0', '') : input,
      )
      .ensure()
      .test(
        'maxLength',
        `Use at most ${maxLength} characters`,
        text => Array.from(text).length <= maxLength,
      )
  );
}
