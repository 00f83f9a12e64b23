//! The text of every message, in each language.

use crate::language::Language;

pub enum Notice {
    ConfirmationCode { code: String },
    DeviceLinked { device_name: String },
    DeviceRemoved { device_name: String },
    AccountDeleted,
}

/// A subject and a body, in which `{}` stands for the code or the device name.
type Template = (&'static str, &'static str);

struct Templates {
    confirmation_code: Template,
    device_linked: Template,
    device_removed: Template,
    account_deleted: Template,
}

impl Notice {
    /// Returns the subject and the plain-text body. User input appears only in the body.
    pub fn render(&self, language: Language) -> (&'static str, String) {
        let templates = match language {
            Language::En => ENGLISH,
            Language::Es => SPANISH,
            Language::Fr => FRENCH,
            Language::Ru => RUSSIAN,
            Language::Th => THAI,
            Language::Uk => UKRAINIAN,
            Language::Zh => CHINESE,
        };
        let ((subject, body), value) = match self {
            Self::ConfirmationCode { code } => (templates.confirmation_code, code.as_str()),
            Self::DeviceLinked { device_name } => (templates.device_linked, device_name.as_str()),
            Self::DeviceRemoved { device_name } => (templates.device_removed, device_name.as_str()),
            Self::AccountDeleted => (templates.account_deleted, ""),
        };
        (subject, body.replace("{}", value))
    }
}

const ENGLISH: Templates = Templates {
    confirmation_code: (
        "Your Hushleaf confirmation code",
        "Your code is {}.\n\nEnter it in Hushleaf within 15 minutes to get security notices at this address. If you didn't ask for it, ignore this message.",
    ),
    device_linked: (
        "A device was linked to your Hushleaf account",
        "“{}” was linked to your account and can now read your journals.\n\nIf this wasn't you, open Settings in Hushleaf and remove it.",
    ),
    device_removed: (
        "A device was removed from your Hushleaf account",
        "“{}” was removed from your account. It no longer syncs, and keeps what it already holds.\n\nIf this wasn't you, check your linked devices in Hushleaf's Settings.",
    ),
    account_deleted: (
        "Your Hushleaf account was deleted",
        "Your account and its synced data were erased from the server, along with this address.\n\nThis is the last message about this account.",
    ),
};

const SPANISH: Templates = Templates {
    confirmation_code: (
        "Tu código de confirmación de Hushleaf",
        "Tu código es {}.\n\nIntrodúcelo en Hushleaf en un plazo de 15 minutos para recibir avisos de seguridad en esta dirección. Si no lo has pedido, ignora este mensaje.",
    ),
    device_linked: (
        "Se vinculó un dispositivo a tu cuenta de Hushleaf",
        "«{}» se vinculó a tu cuenta y ya puede leer tus diarios.\n\nSi no fuiste tú, abre Ajustes en Hushleaf y quítalo.",
    ),
    device_removed: (
        "Se quitó un dispositivo de tu cuenta de Hushleaf",
        "«{}» se quitó de tu cuenta. Ya no se sincroniza y conserva lo que ya tenía.\n\nSi no fuiste tú, revisa tus dispositivos vinculados en los Ajustes de Hushleaf.",
    ),
    account_deleted: (
        "Se eliminó tu cuenta de Hushleaf",
        "Tu cuenta y sus datos sincronizados se borraron del servidor, junto con esta dirección.\n\nEste es el último mensaje sobre esta cuenta.",
    ),
};

const FRENCH: Templates = Templates {
    confirmation_code: (
        "Votre code de confirmation Hushleaf",
        "Votre code est {}.\n\nSaisissez-le dans Hushleaf dans les 15 minutes pour recevoir les alertes de sécurité à cette adresse. Si vous ne l’avez pas demandé, ignorez ce message.",
    ),
    device_linked: (
        "Un appareil a été associé à votre compte Hushleaf",
        "«\u{a0}{}\u{a0}» a été associé à votre compte et peut désormais lire vos journaux.\n\nSi ce n’était pas vous, ouvrez les Réglages de Hushleaf et retirez-le.",
    ),
    device_removed: (
        "Un appareil a été retiré de votre compte Hushleaf",
        "«\u{a0}{}\u{a0}» a été retiré de votre compte. Il ne se synchronise plus et conserve ce qu’il contient déjà.\n\nSi ce n’était pas vous, vérifiez vos appareils associés dans les Réglages de Hushleaf.",
    ),
    account_deleted: (
        "Votre compte Hushleaf a été supprimé",
        "Votre compte et ses données synchronisées ont été effacés du serveur, ainsi que cette adresse.\n\nCeci est le dernier message concernant ce compte.",
    ),
};

const RUSSIAN: Templates = Templates {
    confirmation_code: (
        "Ваш код подтверждения Hushleaf",
        "Ваш код: {}.\n\nВведите его в Hushleaf в течение 15 минут, чтобы получать уведомления о безопасности на этот адрес. Если вы не запрашивали код, не обращайте внимания на это письмо.",
    ),
    device_linked: (
        "К вашему аккаунту Hushleaf привязано устройство",
        "Устройство «{}» привязано к вашему аккаунту и теперь может читать ваши дневники.\n\nЕсли это были не вы, откройте настройки Hushleaf и удалите его.",
    ),
    device_removed: (
        "Из вашего аккаунта Hushleaf удалено устройство",
        "Устройство «{}» удалено из вашего аккаунта. Оно больше не синхронизируется, но сохраняет то, что на нём уже есть.\n\nЕсли это были не вы, проверьте привязанные устройства в настройках Hushleaf.",
    ),
    account_deleted: (
        "Ваш аккаунт Hushleaf удалён",
        "Ваш аккаунт, его синхронизированные данные и этот адрес стёрты с сервера.\n\nЭто последнее письмо об этом аккаунте.",
    ),
};

const THAI: Templates = Templates {
    confirmation_code: (
        "รหัสยืนยัน Hushleaf ของคุณ",
        "รหัสของคุณคือ {}\n\nป้อนรหัสนี้ใน Hushleaf ภายใน 15 นาทีเพื่อรับการแจ้งเตือนด้านความปลอดภัยทางอีเมลนี้ หากคุณไม่ได้ขอรหัส ไม่ต้องสนใจข้อความนี้",
    ),
    device_linked: (
        "มีอุปกรณ์เชื่อมโยงกับบัญชี Hushleaf ของคุณ",
        "“{}” เชื่อมโยงกับบัญชีของคุณแล้ว และอ่านสมุดบันทึกของคุณได้\n\nหากไม่ใช่คุณ โปรดเปิดการตั้งค่าใน Hushleaf แล้วนำอุปกรณ์นี้ออก",
    ),
    device_removed: (
        "มีอุปกรณ์ถูกนำออกจากบัญชี Hushleaf ของคุณ",
        "“{}” ถูกนำออกจากบัญชีของคุณแล้ว อุปกรณ์นี้จะไม่ซิงค์อีก แต่ยังเก็บข้อมูลที่มีอยู่เดิมไว้\n\nหากไม่ใช่คุณ โปรดตรวจสอบอุปกรณ์ที่เชื่อมโยงในการตั้งค่าของ Hushleaf",
    ),
    account_deleted: (
        "บัญชี Hushleaf ของคุณถูกลบแล้ว",
        "บัญชีของคุณ ข้อมูลที่ซิงค์ไว้ และอีเมลนี้ถูกลบออกจากเซิร์ฟเวอร์แล้ว\n\nนี่คือข้อความสุดท้ายเกี่ยวกับบัญชีนี้",
    ),
};

const UKRAINIAN: Templates = Templates {
    confirmation_code: (
        "Ваш код підтвердження Hushleaf",
        "Ваш код: {}.\n\nВведіть його в Hushleaf протягом 15 хвилин, щоб отримувати сповіщення про безпеку на цю адресу. Якщо ви не запитували код, не зважайте на цей лист.",
    ),
    device_linked: (
        "До вашого облікового запису Hushleaf прив’язано пристрій",
        "Пристрій «{}» прив’язано до вашого облікового запису, і тепер він може читати ваші щоденники.\n\nЯкщо це були не ви, відкрийте налаштування Hushleaf і вилучіть його.",
    ),
    device_removed: (
        "З вашого облікового запису Hushleaf вилучено пристрій",
        "Пристрій «{}» вилучено з вашого облікового запису. Він більше не синхронізується, але зберігає те, що на ньому вже є.\n\nЯкщо це були не ви, перевірте прив’язані пристрої в налаштуваннях Hushleaf.",
    ),
    account_deleted: (
        "Ваш обліковий запис Hushleaf видалено",
        "Ваш обліковий запис, його синхронізовані дані та цю адресу стерто із сервера.\n\nЦе останній лист про цей обліковий запис.",
    ),
};

const CHINESE: Templates = Templates {
    confirmation_code: (
        "你的 Hushleaf 验证码",
        "你的验证码是 {}。\n\n请在 15 分钟内在 Hushleaf 中输入，以便通过此邮箱接收安全通知。如果这不是你的请求，请忽略此邮件。",
    ),
    device_linked: (
        "有设备关联到你的 Hushleaf 账户",
        "“{}”已关联到你的账户，现在可以读取你的日记。\n\n如果这不是你本人的操作，请打开 Hushleaf 的设置并移除该设备。",
    ),
    device_removed: (
        "有设备已从你的 Hushleaf 账户移除",
        "“{}”已从你的账户移除。它不再同步，但会保留已有的内容。\n\n如果这不是你本人的操作，请在 Hushleaf 的设置中检查已关联的设备。",
    ),
    account_deleted: (
        "你的 Hushleaf 账户已删除",
        "你的账户、已同步的数据以及此邮箱地址均已从服务器清除。\n\n这是有关此账户的最后一封邮件。",
    ),
};
