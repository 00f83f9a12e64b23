use super::WordLists;

pub const WORD_LISTS: WordLists = WordLists {
    fillers: "\
        actually afternoon almost already also always another anyone anything anyway around ate \
        away back basically bit bought breakfast buy came come could day days dinner done else \
        enough even evening ever every everyone everything feel feeling feels felt first friday \
        get gets getting go goes going gone good got guess half honestly hour hours keep kept \
        kind know last later least let like little long look looked lot lunch made make makes \
        many maybe mean might minutes monday morning much need never new next nice nothing oh \
        okay one ordered pretty probably put quite really right said saturday say says see \
        someone something sort spent start started still stuff sunday take takes talked tell \
        thing things think though thought three thursday time times today told tomorrow tonight \
        took tuesday two uh um us want wanted watched way wednesday week well went whole without \
        would yeah yes yesterday yet",
    discourse_markers: "\
        also and anyway but oh okay so uh um yeah",
    sentence_openers: "\
        afterwards anyway honestly later meanwhile okay then today tomorrow tonight yesterday",
    clause_openers: "\
        after he i it maybe my she there they we",
    connectors: "\
        a about after afterwards all also an and anyway are as at because before but by every \
        for from guess he honestly how i i'm if in is know last later like maybe my next of oh \
        okay on one or our realized said says she since so some than that the their then they \
        think this thought to today told tomorrow tonight uh um until very was we were what when \
        where whether which while who why with yeah yesterday your",
    back_references: "\
        also and but he her his it she so that then these they those which",
    salient_words: "\
        afraid agreed angry anxious apologized argued ashamed cried decided decision \
        disappointed excited exhausted failed fight finally finished frustrated glad grateful \
        guilty happy hope hurt learned lonely love nervous overwhelmed pain promised proud \
        realized relieved sad scared sick stressed upset worried",
};
