use isolang::Language;

/// Converts a language tag (`zh-CN`) or an English language name (`chinese`) to its ISO 639-1
/// code. Engines report either form, and whisper.cpp rejects a tag that has a region.
pub fn normalize_language(language: &str) -> Option<&'static str> {
    let language = language.trim().to_lowercase();
    let primary_subtag = language.split(['-', '_']).next()?;
    Language::from_639_1(primary_subtag)
        .or_else(|| find_by_name(&language))?
        .to_639_1()
}

fn find_by_name(name: &str) -> Option<Language> {
    match name {
        // Whisper's names for these languages differ from the ISO 639 reference names.
        "cantonese" | "yue" => Some(Language::Zho),
        "greek" => Some(Language::Ell),
        "haitian creole" => Some(Language::Hat),
        "myanmar" => Some(Language::Mya),
        "nynorsk" => Some(Language::Nno),
        "pashto" => Some(Language::Pus),
        "punjabi" => Some(Language::Pan),
        _ => Language::from_name_lowercase(name),
    }
}
