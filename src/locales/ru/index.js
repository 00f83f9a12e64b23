import backup from './backup.json';
import calendar from './calendar.json';
import common from './common.json';
import email from './email.json';
import entries from './entries.json';
import errors from './errors.json';
import journals from './journals.json';
import link from './link.json';
import lock from './lock.json';
import paywall from './paywall.json';
import pdf from './pdf.json';
import recorder from './recorder.json';
import reminder from './reminder.json';
import search from './search.json';
import settings from './settings.json';
import signIn from './signIn.json';
import summaries from './summaries.json';
import sync from './sync.json';
import transfer from './transfer.json';

export default {
  backup,
  calendar,
  common,
  email,
  entries,
  errors,
  journals,
  link,
  lock,
  paywall,
  pdf,
  recorder,
  reminder,
  search,
  settings,
  signIn,
  summaries,
  sync,
  transfer,
};
