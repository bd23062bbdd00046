export interface Pdf {
  /**
   * Prints `html` without margins on pages of the given size in points, and
   * resolves the path of a temporary file.
   */
  createPdf(
    html: string,
    pageSize: { width: number; height: number },
  ): Promise<string>;
}
