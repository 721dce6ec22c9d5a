import { isolateText } from '../../utils/bidi';
import { Banner } from '../ui';

type Props = { title: string; tone: 'danger' | 'warning'; messages: readonly string[] };

/** ZATCA's own errors or warnings, whose language can differ from the app's. */
export default function ZatcaMessages({ title, tone, messages }: Props) {
  if (messages.length === 0) return null;
  const prefix = messages.length > 1 ? '• ' : '';
  const lines = messages.map((message) => prefix + isolateText(message));

  return <Banner tone={tone} title={title} message={lines.join('\n')} />;
}
