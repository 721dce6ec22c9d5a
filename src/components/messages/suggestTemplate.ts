import type { Audience, MessageTemplate } from '../../api/messages';

// Templates have no kind, and WhatsApp's are named by the workspace.
const INVITATION_NAME_PATTERN = /invit|rsvp|دعو/i;

/** The template that a new message starts with: an invitation for invitees, in `language`. */
export function suggestTemplate(
  templates: readonly MessageTemplate[],
  language: MessageTemplate['language'],
  audience: Audience,
): MessageTemplate | undefined {
  const invitations = templates.filter(({ name }) => INVITATION_NAME_PATTERN.test(name));
  const candidates =
    audience === 'rsvp_pending' && invitations.length > 0 ? invitations : templates;
  return candidates.find((template) => template.language === language) ?? candidates[0];
}
