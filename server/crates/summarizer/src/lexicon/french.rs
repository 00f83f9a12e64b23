use super::WordLists;

pub const WORD_LISTS: WordLists = WordLists {
    fillers: "\
        a acheter aller alors ans après assez aujourd'hui aussi autre avant avoir beaucoup bien \
        bon bref cela cet cette chaque chose choses comme comment demain depuis deux dimanche \
        dire dit dois donc déjeuner déjà dîner encore enfin ensuite euh faire fais fait faut \
        fois heure heures hier jamais jeudi jour journée jours juste lundi là mangé mardi matin \
        mercredi midi moins où parce passé pendant peu peut plus presque pris puis quand quelque \
        quoi regardé rien samedi sans semaine si soir temps toujours tous tout toute toutes \
        trois trop très va vais vendredi veut veux voilà vraiment ça être",
    discourse_markers: "\
        alors bon bref donc et euh mais",
    sentence_openers: "\
        aujourd'hui bref demain enfin ensuite franchement hier puis sinon",
    clause_openers: "\
        après c ce elle elles il ils j je on ça",
    connectors: "\
        ai alors après au aujourd'hui aux avec bon bref c'est ce ces cette chez comme dans de \
        des donc du elle en enfin ensuite est et euh franchement il j'ai je la le les leur ma \
        mais me mes mon ne nous on ou où par parce pour puis quand que qui sa sans se ses si \
        sinon son sur tous tout très un une à",
    back_references: "\
        alors c cela donc elle elles ensuite et il ils mais puis ça",
    salient_words: "\
        accepté angoisse colère compris content contente dispute douleur décidé décision déçu \
        espère excusé fier finalement fière heureuse heureux honte inquiet inquiète malade peur \
        pleuré promis reconnaissante réalisé réussi soulagé stressé terminé triste échoué épuisé",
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
