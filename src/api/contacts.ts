import { useQueryClient, type InfiniteData } from '@tanstack/react-query';

import { useIsOnline } from '../hooks/useIsOnline';
import { useCurrentMember } from '../hooks/useSession';
import {
  useIsNewRecord,
  useQueuedList,
  useQueuedMutation,
  useQueuedRecord,
} from '../offline/mutations/hooks';
import { buildRequest } from '../offline/mutations/requests';
import { generateId } from '../utils/ids';
import { createSearchMatcher } from '../utils/search';
import { buildSearchText } from '../utils/searchText';
import { useApiList, useApiQuery, useCachedListItem } from './hooks';
import type { Schemas } from './sendRequest';

export type Contact = Schemas['Contact'];
export type ContactKind = Contact['kind'];
export type ContactFields = Omit<Contact, 'id' | 'createdAt'>;
export type TimelineItem = Schemas['TimelineItem'];

interface ContactFilter {
  kind?: ContactKind[];
  search?: string;
  tag?: string;
}

const CONTACT_PAGE_SIZE = 100;

function getSearchText({ name, company, email, tags, phone }: Contact): string {
  return buildSearchText([name, company, email, ...tags], phone);
}

function createContactMatcher({ kind, search, tag }: ContactFilter) {
  const matchesSearch = createSearchMatcher(search ?? '');
  return (contact: Contact) =>
    (!kind || kind.includes(contact.kind)) &&
    (!tag || contact.tags.includes(tag)) &&
    (!search || matchesSearch(getSearchText(contact)));
}

function countByKind(contacts: Contact[]): Record<ContactKind, number> {
  const counts = { lead: 0, client: 0, vendor: 0 };
  for (const { kind } of contacts) counts[kind] += 1;
  return counts;
}

/** Returns a function that lists the contacts of every cached list, each in its newest version. */
function useCachedContacts() {
  const queryCache = useQueryClient().getQueryCache();
  return (): Contact[] => {
    const contacts = queryCache
      .findAll({ queryKey: ['/contacts', 'list'] })
      .sort((first, second) => first.state.dataUpdatedAt - second.state.dataUpdatedAt)
      .flatMap(({ state }) => (state.data as InfiniteData<Schemas['ContactPage']>)?.pages ?? [])
      .flatMap((page) => page.items);
    return [...new Map(contacts.map((contact) => [contact.id, contact])).values()].sort(
      (first, second) => (first.name.toLowerCase() < second.name.toLowerCase() ? -1 : 1),
    );
  };
}

/** Includes queued contacts. Offline, it filters the contacts that are saved on the phone. */
export function useContacts(filter: ContactFilter) {
  const isOnline = useIsOnline();
  const listCachedContacts = useCachedContacts();
  const query = { ...filter, search: filter.search?.trim() || undefined, limit: CONTACT_PAGE_SIZE };
  const list = useApiList('/contacts', { query }, { keepsPreviousData: true });
  const matchesFilter = createContactMatcher(query);
  const cachedContacts = isOnline ? [] : listCachedContacts();
  const offlineContacts = useQueuedList('contact', cachedContacts);
  const onlineContacts = useQueuedList('contact', list.items, matchesFilter);
  const counts = list.firstPage?.counts;

  if (isOnline || offlineContacts.length === 0) return { ...list, items: onlineContacts, counts };
  const matches = offlineContacts.filter(createContactMatcher({ ...query, kind: undefined }));
  return {
    ...list,
    items: matches.filter(matchesFilter),
    counts: countByKind(matches),
    error: null,
    isLoading: false,
  };
}

export function useContact(contactId: string | undefined, mutationId?: string) {
  const query = useApiQuery(
    '/contacts/{contact_id}',
    contactId ? { path: { contact_id: contactId } } : null,
    { initialData: useCachedListItem<Contact>('/contacts', contactId), initialDataUpdatedAt: 0 },
  );
  return useQueuedRecord('contact', contactId, query, mutationId);
}

export function useContactTags(): string[] {
  return useApiQuery('/contact-tags', {}).data?.items ?? [];
}

export function useContactTotals(contactId: string) {
  return useApiQuery('/contacts/{contact_id}/totals', { path: { contact_id: contactId } });
}

export function useTimeline(contactId: string) {
  const list = useApiList('/contacts/{contact_id}/timeline', { path: { contact_id: contactId } });
  const items = useQueuedList<TimelineItem & { contactId?: string }>(
    'note',
    list.items,
    (note) => note.contactId === contactId,
  );
  const isNewContact = useIsNewRecord(contactId);
  return { ...list, items, ...(isNewContact && { error: null, isLoading: false }) };
}

/** The queued writes of contacts and notes. `amendsId` is the refused entry being corrected. */
export function useContactMutations(amendsId?: string) {
  const submitMutation = useQueuedMutation();
  const member = useCurrentMember();

  function describeContact({ id, name }: Pick<Contact, 'id' | 'name'>) {
    const editRoute = { name: 'ContactForm', params: { contactId: id } } as const;
    return { resource: 'contact', recordId: id, title: name, editRoute, amendsId } as const;
  }

  async function createContact(fields: ContactFields) {
    const body = { id: generateId(), ...fields };
    const contact: Contact = { ...body, createdAt: new Date().toISOString() };
    const outcome = await submitMutation({
      ...describeContact(contact),
      action: 'create',
      request: buildRequest('post', '/contacts', { body }),
      preview: contact,
    });
    return { contact, outcome };
  }

  function updateContact(contact: Contact, body: Partial<ContactFields>) {
    const path = { contact_id: contact.id };
    return submitMutation({
      ...describeContact({ ...contact, ...body }),
      action: 'update',
      request: buildRequest('patch', '/contacts/{contact_id}', { path, body }),
      preview: body,
    });
  }

  function deleteContact(contact: Contact) {
    return submitMutation({
      ...describeContact(contact),
      action: 'delete',
      request: buildRequest('delete', '/contacts/{contact_id}', {
        path: { contact_id: contact.id },
      }),
      editRoute: undefined,
    });
  }

  function createNote(contactId: string, text: string, id = generateId()) {
    const note: TimelineItem = {
      id,
      kind: 'note',
      occurredAt: new Date().toISOString(),
      targetId: id,
      text,
      status: null,
      amount: null,
      authorId: member.id,
      authorName: member.displayName,
    };
    return submitMutation({
      resource: 'note',
      action: 'create',
      recordId: id,
      title: text,
      request: buildRequest('post', '/contacts/{contact_id}/notes', {
        path: { contact_id: contactId },
        body: { id, text },
      }),
      preview: { ...note, contactId },
      editRoute: { name: 'NoteForm', params: { contactId } },
      amendsId,
    });
  }

  function deleteNote(note: TimelineItem) {
    return submitMutation({
      resource: 'note',
      action: 'delete',
      recordId: note.id,
      title: note.text,
      request: buildRequest('delete', '/notes/{note_id}', { path: { note_id: note.id } }),
    });
  }

  return { createContact, updateContact, deleteContact, createNote, deleteNote };
}
