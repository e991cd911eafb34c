import { recordDetailsSchema } from '../../../src/domain/transfer/recordDetails';

test('record details are optional and trimmed', () => {
  expect(recordDetailsSchema.validateSync({ site: ' Barn ' })).toEqual({
    site: 'Barn',
    customer: '',
    technician: '',
    notes: '',
  });
});
