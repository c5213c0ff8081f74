/** Stands in for the share sheet: opens `html` in a tab, with the print dialog. */
export function openPrintWindow(html: string): void {
  const url = URL.createObjectURL(new Blob([html], { type: 'text/html' }));
  const printWindow = window.open(url);
  printWindow?.addEventListener('load', () => printWindow.print());
}
