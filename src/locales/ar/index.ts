import app from './app.json';
import approvals from './approvals.json';
import auth from './auth.json';
import badges from './badges.json';
import checkin from './checkin.json';
import common from './common.json';
import contacts from './contacts.json';
import einvoicing from './einvoicing.json';
import events from './events.json';
import expenses from './expenses.json';
import finance from './finance.json';
import guestImport from './guest_import.json';
import guests from './guests.json';
import invoices from './invoices.json';
import media from './media.json';
import messages from './messages.json';
import microsite from './microsite.json';
import quotations from './quotations.json';
import registration from './registration.json';
import reports from './reports.json';
import settings from './settings.json';
import sync from './sync.json';
import tasks from './tasks.json';
import team from './team.json';

export default {
  app,
  approvals,
  auth,
  badges,
  checkin,
  common,
  contacts,
  einvoicing,
  events,
  expenses,
  finance,
  guest_import: guestImport,
  guests,
  invoices,
  media,
  messages,
  microsite,
  quotations,
  registration,
  reports,
  settings,
  sync,
  tasks,
  team,
};
