/** Texts that change if they are treated as SQL, a number or JSON. */
export const UNTRUSTED_TEXTS = [
  "'); DROP TABLE profiles; --",
  '? :name $1 %_ \\ "',
  '007',
  'null',
  '储能\r\n🔋',
];
