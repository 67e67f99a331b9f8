import { z } from 'zod';

import { restoreFormValues } from '@/core/forms/restoreFormValues';

const SCHEMA = z.object({ notes: z.string(), rating: z.number().nullable() });
const INITIAL_VALUES = { notes: '', rating: null };

it.each([
  ['is missing', { notes: 'Low corner' }],
  ['is invalid', { notes: 'Low corner', rating: 'good' }],
  ['no longer exists', { notes: 'Low corner', score: 3 }],
])('keeps the text when another stored field %s', (_description, storedValues) => {
  expect(restoreFormValues(SCHEMA, INITIAL_VALUES, storedValues)).toEqual({
    notes: 'Low corner',
    rating: null,
  });
});
