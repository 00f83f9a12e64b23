use super::WordLists;

pub const WORD_LISTS: WordLists = WordLists {
    fillers: "\
        ahora así aunque ayer bastante bien bueno cada casi cena comprar comí cosa cosas creo da \
        dar decir dejar desayuno después dice dicho dijo domingo dos día días eh entonces hace \
        hacer hecho hice hizo hora horas hoy igual ir jueves luego lunes martes mañana mejor \
        menos mientras mismo miércoles noche nunca parece pasado pasé puede puedo pues quiere \
        quiero rato semana ser si siempre siento sigo sigue solo sábado sé tan tarde tiempo toda \
        todas todavía tres va vamos veces ver verdad vez vi viernes voy",
    discourse_markers: "\
        además bueno eh pero pues y",
    sentence_openers: "\
        además anoche ayer bueno después entonces hoy luego",
    clause_openers: "\
        ahora creo ella estoy estuve fui he hice me mi necesito no nos quiero tengo tuve yo él",
    connectors: "\
        a además al anoche aunque ayer bueno como con cuando de del después donde eh el en \
        entonces es ha han he hoy la las le lo los luego me mi mis mucha mucho muy no nos o para \
        pero por porque pues que se si sin su sus te todavía todo un una y ya yo",
    back_references: "\
        además ella ellas ellos entonces eso esto le luego pero y él",
    salient_words: "\
        acepté agobiada agotada agradecida aliviada alivio ansiedad aprendí contenta culpable \
        decidido decidí decisión discutí dolor emocionada enfadada enferma espero estrés feliz \
        lloré miedo nerviosa orgullosa perdón preocupada prometí suspendí terminé triste",
};

/// Spanish omits the subject pronoun, so a clause often starts with a verb such as `hablé`.
pub fn is_first_person_preterite(word: &str) -> bool {
    const EXCEPTIONS: [&str; 9] = [
        "ahí", "allí", "aquí", "así", "bebé", "café", "josé", "porqué", "qué",
    ];
    word.ends_with(['é', 'í']) && word.chars().count() > 2 && !EXCEPTIONS.contains(&word)
}
