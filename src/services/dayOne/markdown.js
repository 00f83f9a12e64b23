// Day One stores an entry as Markdown, and Hushleaf stores plain text.

const ESCAPE_SEQUENCE = /\\([!-/:-@[-`{-~])/g;
const MARKUP_CHARACTER = /[\\`*_[\]<>#~|=]/g;
const LINE_BREAK = /\r\n?|[\u2028\u2029]/g;
const ATTACHMENT = /!\[[^[\]\n]{0,200}\]\(dayone-moment:[^()\s]{1,200}\)/g;
const ATTACHMENT_MARK = '\uFFFC';
const ATTACHMENT_LINES = /^\uFFFC+$\n*/gm;
const ENTRY_LINK = /\[([^[\]\n]{0,500})\]\(dayone2?:[^()\s]{1,200}\)/g;
const HEADING_MARK = /^#{1,6} /gm;
/** Elsewhere a zero-width space is part of the text: it separates Thai words. */
const EMPHASIS_PADDING = /\u200B(?=\*)|(?<=\*)\u200B/g;

export const escapeMarkdown = text => text.replace(MARKUP_CHARACTER, '\\$&');

export const unescapeMarkdown = text => text.replace(ESCAPE_SEQUENCE, '$1');

/**
 * Removes what only Day One can show: attachments, links between entries,
 * heading marks and escapes. Lists, emphasis and web links read well as typed.
 */
export function convertMarkdown(markdown) {
  const text = markdown
    .replace(LINE_BREAK, '\n')
    .replace(ATTACHMENT, ATTACHMENT_MARK)
    .replace(ATTACHMENT_LINES, '')
    .replaceAll(ATTACHMENT_MARK, '')
    .replace(ENTRY_LINK, '$1')
    .replace(HEADING_MARK, '')
    .replace(EMPHASIS_PADDING, '');
  return unescapeMarkdown(text).trim();
}
