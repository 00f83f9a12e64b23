import { z } from 'zod';
import { JOURNAL_COLORS, JOURNAL_ICONS } from '../../constants/journalStyles';
import { MAX_JOURNAL_NAME_LENGTH } from '../../constants/limits';
import { countCharacters } from '../../utils/text';

/** Each issue's message is an error code. */
export const journalFieldsSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'journal_name_empty')
    .refine(
      name => countCharacters(name) <= MAX_JOURNAL_NAME_LENGTH,
      'journal_name_too_long',
    ),
  icon: z.enum(JOURNAL_ICONS, 'invalid_request'),
  color: z.enum(Object.values(JOURNAL_COLORS), 'invalid_request'),
});
