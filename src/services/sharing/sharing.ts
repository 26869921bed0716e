/** The system share sheet. Dismissing the sheet is not an error. */
export interface Sharing {
  shareText: (text: string) => Promise<void>;
}
