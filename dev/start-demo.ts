// Starts the app for the browser and for a phone, with fakes in place of the server.
import { join } from 'node:path';
import { describeDemoAccounts } from './demo-data/accounts';
import { FAKE_CODE } from './fakes/fake-auth-client';
import { describeMetroServers, startMetroServers } from './processes/metro';
import { assertPortsAreFree, PORTS } from './processes/network';
import { runSupervisor } from './processes/supervisor';

runSupervisor(async (supervise) => {
  await assertPortsAreFree([PORTS.metro, PORTS.preview]);
  await startMetroServers(supervise, {
    phoneDirectory: join(__dirname, 'demo-phone'),
    browserDirectory: join(__dirname, 'demo-browser'),
  });

  const summaryLines = [
    ...describeMetroServers(),
    describeDemoAccounts(),
    `No mail is sent. Every code is ${FAKE_CODE}.`,
    'For a minute after sign-in, Jo ticks and unticks items in Weekly. Ctrl-C stops everything.',
  ];
  console.log(`\n${summaryLines.join('\n')}\n`);
});
