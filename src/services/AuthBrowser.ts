/** The system browser, presented over the app. */
export interface AuthBrowser {
  /** The URI to which the server redirects to end an auth session. */
  returnUri: string;
  /** Resolves to `returnUri` with the server's query string, or to null when the user cancels. */
  openAuthSession(url: string): Promise<string | null>;
  /** The return URL that relaunched the app after the system killed it during an auth session. */
  getLaunchUrl(): string | null;
  openPage(url: string): Promise<void>;
}
