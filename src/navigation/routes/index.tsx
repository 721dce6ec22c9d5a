import { badgesRoutes, type BadgesParamList } from './badgesRoutes';
import { checkinRoutes, type CheckinParamList } from './checkinRoutes';
import { contactsRoutes, type ContactsParamList } from './contactsRoutes';
import { einvoicingRoutes, type EinvoicingParamList } from './einvoicingRoutes';
import { eventsRoutes, type EventsParamList } from './eventsRoutes';
import { expensesRoutes, type ExpensesParamList } from './expensesRoutes';
import { guestsRoutes, type GuestsParamList } from './guestsRoutes';
import { invoicesRoutes, type InvoicesParamList } from './invoicesRoutes';
import { messagesRoutes, type MessagesParamList } from './messagesRoutes';
import { micrositeRoutes, type MicrositeParamList } from './micrositeRoutes';
import { quotationsRoutes, type QuotationsParamList } from './quotationsRoutes';
import { settingsRoutes, type SettingsParamList } from './settingsRoutes';
import { syncRoutes, type SyncParamList } from './syncRoutes';
import { tasksRoutes, type TasksParamList } from './tasksRoutes';
import { teamRoutes, type TeamParamList } from './teamRoutes';

export type FeatureParamList = BadgesParamList &
  CheckinParamList &
  ContactsParamList &
  EinvoicingParamList &
  EventsParamList &
  ExpensesParamList &
  GuestsParamList &
  InvoicesParamList &
  MessagesParamList &
  MicrositeParamList &
  QuotationsParamList &
  SettingsParamList &
  SyncParamList &
  TasksParamList &
  TeamParamList;

/** The screens that features add to the root stack while a workspace is open. */
export const featureRoutes = (
  <>
    {badgesRoutes}
    {checkinRoutes}
    {contactsRoutes}
    {einvoicingRoutes}
    {eventsRoutes}
    {expensesRoutes}
    {guestsRoutes}
    {invoicesRoutes}
    {messagesRoutes}
    {micrositeRoutes}
    {quotationsRoutes}
    {settingsRoutes}
    {syncRoutes}
    {tasksRoutes}
    {teamRoutes}
  </>
);
