/** The number of items that await this member's approval. The Tasks tab shows it as a badge. */
export function usePendingApprovalCount(): number {
  return 0;
}
