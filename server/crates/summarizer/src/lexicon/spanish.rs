use super::WordLists;

pub const WORD_LISTS: WordLists = WordLists {
    fillers: "\
        ahora así aunque ayer bastante bien bueno cada casi cosa cosas creo da dar decir dejar \
        después día días dice dicho dijo domingo dos eh entonces hace hacer hecho hice hizo hora \
        horas hoy igual ir jueves luego lunes mañana martes mejor menos mientras miércoles mismo \
        noche nunca parece pasado pasé puede puedo pues quiere quiero rato sábado sé semana ser \
        si siempre siento sigo sigue solo tan tarde tiempo toda todas todavía tres va vamos \
        veces ver verdad vez viernes voy",
    sentence_openers: "\
        además anoche ayer bueno después entonces hoy luego pero",
    clause_openers: "\
        ahora creo él ella estoy fui he me mi no nos por tengo y yo",
    connectors: "\
        a además al anoche aunque ayer bueno como con cuando de del después donde el en entonces \
        es he hoy la las le lo los luego me mi mis muy no nos o para pero por porque que se si \
        sin su sus un una y ya yo",
    back_references: "\
        además él ella ellas ellos entonces eso esto le luego pero y",
    salient_words: "\
        acepté agobiada agotada agradecida aliviada alivio ansiedad aprendí contenta culpable \
        decidí decidido decisión emocionada enfadada espero estrés feliz miedo nerviosa \
        orgullosa preocupada prometí terminé triste",
};
