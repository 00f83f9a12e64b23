use super::WordLists;

pub const WORD_LISTS: WordLists = WordLists {
    fillers: "\
        actually afternoon almost already also always another anyone anything anyway around away \
        back basically bit came come could day days done else enough even evening ever every \
        everyone everything feel feeling feels felt first friday get gets getting go goes going \
        gone good got guess half honestly hour hours keep kept kind know last later least let \
        like little long look looked lot made make makes many maybe mean might minutes monday \
        morning much need never new next nice nothing oh okay one pretty probably put quite \
        really right said saturday say says see someone something sort spent start started still \
        stuff sunday take takes talked tell thing things think though thought three thursday \
        time times today told tomorrow tonight took tuesday two uh um us want wanted way \
        wednesday week well went whole without would yeah yes yesterday yet",
    sentence_openers: "\
        afterwards anyway but honestly later meanwhile okay then today tomorrow tonight \
        yesterday",
    clause_openers: "\
        after also and he i it maybe my she so there they um we",
    connectors: "\
        a about after afterwards also an and anyway are as at because before but by for from \
        guess he honestly how i i'm if in is know later like maybe my of okay on or our realized \
        said says she since so than that the their then they think thought to today told \
        tomorrow tonight um until very was we were what when where whether which while who why \
        with yesterday your",
    back_references: "\
        also and but he her his it she so that then these they those which",
    salient_words: "\
        afraid agreed angry anxious ashamed decided decision disappointed excited exhausted \
        finally finished frustrated glad grateful guilty happy hope learned lonely nervous \
        overwhelmed promised proud realized relieved sad scared stressed upset worried",
};
