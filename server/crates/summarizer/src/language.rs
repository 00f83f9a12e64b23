#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum Language {
    English,
    French,
    Spanish,
    Russian,
    Ukrainian,
    Thai,
    Chinese,
}

impl Language {
    pub const ALL: [Self; 7] = [
        Self::English,
        Self::French,
        Self::Spanish,
        Self::Russian,
        Self::Ukrainian,
        Self::Thai,
        Self::Chinese,
    ];

    /// Parses a language tag, ignoring case and any region or script.
    pub fn from_code(tag: &str) -> Option<Self> {
        let primary_subtag = tag.split(['-', '_']).next()?;
        Self::ALL
            .into_iter()
            .find(|language| language.code().eq_ignore_ascii_case(primary_subtag))
    }

    /// The ISO 639-1 code.
    pub fn code(self) -> &'static str {
        match self {
            Self::English => "en",
            Self::French => "fr",
            Self::Spanish => "es",
            Self::Russian => "ru",
            Self::Ukrainian => "uk",
            Self::Thai => "th",
            Self::Chinese => "zh",
        }
    }

    pub(crate) fn english_name(self) -> &'static str {
        match self {
            Self::English => "English",
            Self::French => "French",
            Self::Spanish => "Spanish",
            Self::Russian => "Russian",
            Self::Ukrainian => "Ukrainian",
            Self::Thai => "Thai",
            Self::Chinese => "Chinese",
        }
    }

    pub(crate) fn script(self) -> Script {
        match self {
            Self::English | Self::French | Self::Spanish => Script::Latin,
            Self::Russian | Self::Ukrainian => Script::Cyrillic,
            Self::Thai => Script::Thai,
            Self::Chinese => Script::Han,
        }
    }
}

/// The scripts of the supported languages.
#[derive(Clone, Copy, PartialEq, Eq)]
pub enum Script {
    Latin,
    Cyrillic,
    Thai,
    Han,
}

impl Script {
    pub fn of_character(character: char) -> Option<Self> {
        match character {
            'A'..='Z' | 'a'..='z' | '\u{C0}'..='\u{24F}' => Some(Self::Latin),
            '\u{400}'..='\u{52F}' => Some(Self::Cyrillic),
            '\u{E00}'..='\u{E7F}' => Some(Self::Thai),
            '\u{3400}'..='\u{9FFF}' | '\u{20000}'..='\u{3FFFF}' => Some(Self::Han),
            _ => None,
        }
    }

    pub fn of_word(word: &str) -> Option<Self> {
        word.chars().next().and_then(Self::of_character)
    }

    pub fn has_word_spaces(self) -> bool {
        matches!(self, Self::Latin | Self::Cyrillic)
    }
}
