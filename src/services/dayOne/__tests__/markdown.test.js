import { convertMarkdown } from '../markdown';

test.each([
  [
    'removes escapes',
    'Done \\(mostly\\)\\. C:\\\\Users',
    'Done (mostly). C:\\Users',
  ],
  ['keeps a backslash before a letter', 'yes\\no', 'yes\\no'],
  ['removes heading marks', '# Title\n## Part\n#tag', 'Title\nPart\n#tag'],
  ['keeps an escaped heading mark', '\\# 1 fan', '# 1 fan'],
  [
    'removes a photo with its line',
    'A\n\n![](dayone-moment://1F)\n\nB',
    'A\n\nB',
  ],
  [
    'removes a recording inside a line',
    'Hear ![](dayone-moment:/audio/1F)this',
    'Hear this',
  ],
  [
    'keeps the text of a link to an entry',
    '[Monday](dayone://view?entryId=1F)',
    'Monday',
  ],
  [
    'keeps a web link',
    '[Map](https://example.com)',
    '[Map](https://example.com)',
  ],
  ['keeps lists and emphasis', '- [ ] \u200B**Milk**\u200B', '- [ ] **Milk**'],
  ['keeps the word breaks of Thai', 'วันนี้\u200Bอากาศดี', 'วันนี้\u200Bอากาศดี'],
  ['unifies line ends', 'A\r\nB\rC\u2028D', 'A\nB\nC\nD'],
])('%s', (_name, markdown, expectedText) => {
  expect(convertMarkdown(markdown)).toBe(expectedText);
});
