use super::WordLists;

pub const WORD_LISTS: WordLists = WordLists {
    fillers: "\
        a aller alors ans après assez aujourd'hui aussi autre avant avoir beaucoup bien bon bref \
        ça cela cet cette chaque chose choses comme comment déjà demain depuis deux dimanche \
        dire dit dois donc encore enfin ensuite être euh faire fais fait faut fois heure heures \
        hier jamais jeudi jour journée jours juste là lundi mardi matin mercredi midi moins où \
        parce passé pendant peu peut plus presque pris puis quand quelque quoi rien samedi sans \
        semaine si soir temps toujours tous tout toute toutes très trois trop va vais vendredi \
        veut veux voilà vraiment",
    sentence_openers: "\
        aujourd'hui bref demain enfin ensuite franchement hier mais puis sinon",
    clause_openers: "\
        alors après c ça ce donc elle elles et il ils j je on",
    connectors: "\
        à alors après au aujourd'hui aux avec bref ce cette chez comme dans de des donc du elle \
        en enfin ensuite est et franchement il je la le les ma mais me mes mon ne nous on ou où \
        par parce pour puis quand que qui sa sans se ses si sinon son sur très un une",
    back_references: "\
        alors c ça cela donc elle elles ensuite et il ils mais puis",
    salient_words: "\
        accepté angoisse colère compris content contente déçu décidé décision épuisé espère fier \
        fière finalement heureuse heureux honte inquiet inquiète peur promis réalisé \
        reconnaissante réussi soulagé stressé terminé triste",
};

const ELIDED_WORDS: [&str; 11] = [
    "c", "d", "j", "jusqu", "l", "lorsqu", "m", "n", "qu", "s", "t",
];

/// Returns `école` for `l'école`.
pub fn strip_elision(word: &str) -> &str {
    match word.split_once('\'') {
        Some((head, tail)) if ELIDED_WORDS.contains(&head) => tail,
        _ => word,
    }
}
