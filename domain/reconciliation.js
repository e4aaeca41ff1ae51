import { z } from 'zod';

const NOTE_MESSAGE = 'Say what caused the difference and what was done';

export const resolutionSchema = z.object({
  note: z
    .string(NOTE_MESSAGE)
    .trim()
    .min(1, NOTE_MESSAGE)
    .max(500, 'Keep the note to 500 characters'),
});
