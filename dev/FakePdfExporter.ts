export class FakePdfExporter {
  onShare: (html: string) => void = () => undefined;
}
