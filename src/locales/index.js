import en from './en';
import es from './es';
import fr from './fr';
import ru from './ru';
import th from './th';
import uk from './uk';
import zh from './zh';

export const resources = { en, es, fr, ru, th, uk, zh };
