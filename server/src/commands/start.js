import closeWithGrace from 'close-with-grace';
import { migrate } from '../db/migrate.js';
import { startServer } from '../server.js';
import { readSettings } from '../settings.js';
import { command } from './command.js';

await command(async () => {
  const settings = readSettings(process.env);
  await migrate(settings.DATABASE_URL);
  const { services, stop } = await startServer(settings);

  closeWithGrace({ delay: 30_000, logger: services.log }, async ({ signal, err }) => {
    services.log[err ? 'error' : 'info']({ signal, stack: err?.stack }, 'stopping');
    await stop();
  });
});
