export function openPrintWindow(html: string): void {
  window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
}
