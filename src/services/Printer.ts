import type { LocalFile } from './LocalFile';

/** In points (1/72 inch). A4 is 595 by 842. */
export interface PageSize {
  width: number;
  height: number;
}

/** The HTML must inline its fonts and images, and set its margins in a CSS `@page` rule. */
export interface Printer {
  /**
   * Opens the system print dialog, and resolves to false when the user cancels it. Android does
   * not report a cancellation: it resolves to true as soon as the dialog opens.
   */
  printHtml(html: string, pageSize: PageSize): Promise<boolean>;
  /** Renders a temporary file. `fileName` includes the `.pdf` extension. */
  createPdf(html: string, pageSize: PageSize, fileName: string): Promise<LocalFile>;
}
