/** The regions whose paper size is US Letter in the Unicode CLDR. */
const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

/** In points. */
export const PAGE_SIZES = {
  a4: { pageWidth: 595, pageHeight: 842, pageMargin: 68 },
  letter: { pageWidth: 612, pageHeight: 792, pageMargin: 68 },
};

export const getPaperName = region =>
  LETTER_REGIONS.includes(region) ? 'letter' : 'a4';
