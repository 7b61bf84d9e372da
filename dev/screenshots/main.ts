// Usage: npm run screenshots [-- filter ...]
// Runs the scenarios whose "<feature>/<name>" contains a filter, or all of them.
import { readdirSync, rmSync } from 'node:fs';
import { basename, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { AppDriver } from '../driver/app-driver';
import { startPreviewHarness, type PreviewHarness } from '../driver/preview-harness';
import { SCREENSHOT_DIRECTORY } from '../paths';
import type { Scenario, ScenarioContext } from './scenario';

const SCENARIO_DIRECTORY = join(__dirname, 'scenarios');
/** A scenario spends much of its time waiting for the app to become idle. */
const CONCURRENT_SCENARIO_COUNT = 3;

interface FeatureScenario extends Scenario {
  feature: string;
}

async function loadScenarios(): Promise<FeatureScenario[]> {
  const featureScenarios: FeatureScenario[] = [];
  for (const fileName of readdirSync(SCENARIO_DIRECTORY)) {
    const moduleUrl = pathToFileURL(join(SCENARIO_DIRECTORY, fileName)).href;
    const { scenarios } = (await import(moduleUrl)) as { scenarios: Scenario[] };
    const feature = basename(fileName, '.ts');
    featureScenarios.push(...scenarios.map((scenario) => ({ ...scenario, feature })));
  }
  return featureScenarios;
}

function getScenarioId({ feature, name }: FeatureScenario): string {
  return `${feature}/${name}`;
}

function createContext(app: AppDriver, scenario: FeatureScenario): ScenarioContext {
  return {
    ...app,
    async captureState(stateName, extraDevices = []) {
      const pathPrefix = join(SCREENSHOT_DIRECTORY, scenario.feature, stateName);
      await app.saveScreenshot(`${pathPrefix}.dark.png`, 'dark');
      await app.saveScreenshot(`${pathPrefix}.light.png`, 'light');
      if (extraDevices.length === 0) return;
      for (const device of extraDevices) {
        await app.setDevice(device);
        await app.saveScreenshot(`${pathPrefix}.${device}.png`);
      }
      await app.setDevice(scenario.device ?? 'phone');
      await app.waitUntilIdle();
    },
  };
}

/** Returns the scenario's errors. A failed scenario also leaves a picture of its last state. */
async function runScenario(harness: PreviewHarness, scenario: FeatureScenario): Promise<unknown[]> {
  const failurePath = join(SCREENSHOT_DIRECTORY, scenario.feature, `${scenario.name}.failed.png`);
  rmSync(failurePath, { force: true });
  let app: AppDriver | undefined;
  try {
    app = await harness.openApp(scenario);
    await scenario.run(createContext(app, scenario));
    return [...new Set(app.errors)];
  } catch (error) {
    await app?.saveScreenshot(failurePath).catch(() => {});
    return [error, ...new Set(app?.errors)];
  } finally {
    if (app) await harness.closeApp(app);
  }
}

async function main(): Promise<void> {
  const filters = process.argv.slice(2);
  const allScenarios = await loadScenarios();
  const scenarios = allScenarios.filter(
    (scenario) =>
      filters.length === 0 || filters.some((filter) => getScenarioId(scenario).includes(filter)),
  );
  if (scenarios.length === 0) {
    const scenarioIds = allScenarios.map(getScenarioId).join('\n');
    throw new Error(`No scenario matches "${filters.join(' ')}". The scenarios:\n${scenarioIds}`);
  }
  if (filters.length === 0) rmSync(SCREENSHOT_DIRECTORY, { recursive: true, force: true });

  const harness = await startPreviewHarness();
  let failureCount = 0;
  // The workers share one iterator, so each scenario runs once.
  const pendingScenarios = scenarios.values();

  async function runPendingScenarios(): Promise<void> {
    for (const scenario of pendingScenarios) {
      const startTime = performance.now();
      const errors = await runScenario(harness, scenario);
      const seconds = ((performance.now() - startTime) / 1000).toFixed(1);
      console.log(
        `${errors.length > 0 ? 'FAIL' : 'ok  '} ${getScenarioId(scenario)} (${seconds} s)`,
      );
      errors.forEach((error) => console.error(error));
      if (errors.length > 0) failureCount += 1;
    }
  }

  try {
    await Promise.all(Array.from({ length: CONCURRENT_SCENARIO_COUNT }, runPendingScenarios));
  } finally {
    await harness.close();
  }
  console.log(`${failureCount} of ${scenarios.length} failed. Images: ${SCREENSHOT_DIRECTORY}`);
  if (failureCount > 0) process.exitCode = 1;
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
