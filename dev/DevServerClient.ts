import { SEEDED_EMAILS, SEEDED_WORKSPACE_NAME, type SeededRole } from './seededUsers';

export interface Mail {
  id: string;
  to: string;
  subject: string;
  text: string;
}

interface RequestOptions {
  token?: string;
  body?: unknown;
}

type Membership = { workspaceId: string; workspaceName: string };

const MAIL_POLL_INTERVAL_MS = 100;
const MAIL_TIMEOUT_MS = 20_000;

/** Calls the ordinary API and the mail stub. The dev menu and the browser tests share it. */
export class DevServerClient {
  constructor(
    private readonly apiUrl: string,
    private readonly stubsUrl: string,
  ) {}

  /** Throws on a status outside 2xx. */
  async sendRequest<Result>(
    method: string,
    path: string,
    { token, body }: RequestOptions = {},
  ): Promise<Result> {
    const response = await fetch(this.apiUrl + path, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'Content-Type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    }
    return JSON.parse(text || 'null');
  }

  /** Newest first. Without `recipient`, lists every captured mail. */
  async listMail(recipient?: string): Promise<Mail[]> {
    const query = recipient ? `?to=${encodeURIComponent(recipient)}` : '';
    const response = await fetch(`${this.stubsUrl}/mail${query}`);
    return response.json();
  }

  /** Resolves to the newest mail to `recipient` that satisfies `isMatch`. */
  async waitForMail(recipient: string, isMatch = (_mail: Mail) => true): Promise<Mail> {
    const deadline = Date.now() + MAIL_TIMEOUT_MS;
    while (Date.now() < deadline) {
      const mail = (await this.listMail(recipient)).find(isMatch);
      if (mail) {
        return mail;
      }
      await new Promise((resolve) => setTimeout(resolve, MAIL_POLL_INTERVAL_MS));
    }
    throw new Error(`No matching mail reached ${recipient} within ${MAIL_TIMEOUT_MS} ms.`);
  }

  /** Runs `requestCode` and resolves to the 6-digit code that it causes to be mailed to `email`. */
  async captureEmailCode(email: string, requestCode: () => Promise<unknown>): Promise<string> {
    const previousIds = (await this.listMail(email)).map((mail) => mail.id);
    await requestCode();
    const { text } = await this.waitForMail(
      email,
      (mail) => !previousIds.includes(mail.id) && findCode(mail.text) !== '',
    );
    return findCode(text);
  }

  /** Resolves to a session token. An unknown `email` becomes a new user. */
  async signIn(email: string): Promise<string> {
    const code = await this.captureEmailCode(email, () =>
      this.sendRequest('POST', '/auth/email-code', { body: { email } }),
    );
    const body = { email, code };
    return (await this.sendRequest<{ token: string }>('POST', '/auth/verify', { body })).token;
  }

  /** Resolves to a session token for the main seeded workspace. */
  async signInAsSeededUser(role: SeededRole): Promise<string> {
    const token = await this.signIn(SEEDED_EMAILS[role]);
    const user = await this.sendRequest<{ memberships: Membership[] }>('GET', '/me', { token });
    const membership = user.memberships.find(
      ({ workspaceName }) => workspaceName === SEEDED_WORKSPACE_NAME,
    );
    if (!membership) {
      throw new Error(`${SEEDED_EMAILS[role]} is not a member of "${SEEDED_WORKSPACE_NAME}".`);
    }
    const session = await this.sendRequest<{ token: string }>('POST', '/auth/switch-workspace', {
      token,
      body: { workspaceId: membership.workspaceId },
    });
    return session.token;
  }
}

function findCode(text: string): string {
  return /\b\d{6}\b/.exec(text)?.[0] ?? '';
}
