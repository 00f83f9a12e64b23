import tinycolor from 'tinycolor2';
import { JOURNAL_COLORS } from '../../../constants/journalStyles';
import { getInkColor } from '../bookStyles';

test.each(Object.entries(JOURNAL_COLORS))(
  'the ink of %s contrasts with white by 4.5',
  (_name, color) => {
    expect(
      tinycolor.readability(getInkColor(color), 'white'),
    ).toBeGreaterThanOrEqual(4.5);
  },
);
