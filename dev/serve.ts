import { parseArgs } from 'node:util';

import { startPreviewServer } from './previewServer';

const { values } = parseArgs({
  options: { port: { default: '8081', type: 'string' } },
});

void startPreviewServer({
  isProduction: false,
  port: Number(values.port),
}).then(({ origin }) => console.log(`Daykeep preview: ${origin}/dev/`));
