import type { MessageContent, VariableValues } from '../../api/messages';
import { useServices } from '../../services/ServicesContext';
import { isolateText } from '../../utils/bidi';
import { AppText } from '../ui';
import { splitTemplateText, type TextPart } from './templateText';

const PART_COLORS = {
  text: 'text',
  guest_name: 'text',
  event_name: 'text',
  qr_link: 'primaryText',
  blank: 'warning',
} as const;
const MAX_LINK_LENGTH = 32;

type Props = {
  text: string;
  values: VariableValues;
  language: MessageContent['language'];
  variant?: 'body' | 'bodyStrong' | 'small';
};

/** A template's text with its variables filled, in the template's own direction. */
export default function FilledText({ text, values, language, variant = 'body' }: Props) {
  const isTextRtl = language === 'ar';
  const align = useServices().layoutDirection.isRtl === isTextRtl ? 'start' : 'end';
  const style = { writingDirection: isTextRtl ? 'rtl' : 'ltr' } as const;

  return (
    <AppText variant={variant} align={align} style={style}>
      {splitTemplateText(text, values).map((part, index) =>
        part.kind === 'text' ? (
          part.text
        ) : (
          <AppText
            key={index}
            variant={part.kind === 'qr_link' ? variant : 'bodyStrong'}
            color={PART_COLORS[part.kind]}
            style={style}
          >
            {isolateText(shortenLink(part))}
          </AppText>
        ),
      )}
    </AppText>
  );
}

function shortenLink({ text, kind }: TextPart): string {
  if (kind !== 'qr_link') return text;
  const link = text.replace(/^https?:\/\//, '');
  return link.length > MAX_LINK_LENGTH ? `${link.slice(0, MAX_LINK_LENGTH)}…` : link;
}
