import { object } from 'yup';
import { createTextSchema } from '../textSchema';

/** What the user adds to a commissioning record. */
export const RECORD_FIELDS = [
  { key: 'site', label: 'Site', maxLength: 120 },
  { key: 'customer', label: 'Customer', maxLength: 120 },
  { key: 'technician', label: 'Technician', maxLength: 120 },
  { key: 'notes', label: 'Notes', maxLength: 1000 },
];

export const recordDetailsSchema = object(
  Object.fromEntries(
    RECORD_FIELDS.map(({ key, maxLength }) => [
      key,
      createTextSchema(maxLength).trim(),
    ]),
  ),
);
