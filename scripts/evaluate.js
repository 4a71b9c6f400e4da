// Usage: npm run -s evaluate -- TASK PATH
// Each file in scripts/evaluation/ is a task that exports `evaluateTask(dataPath)`.
import { existsSync } from 'node:fs';
import path from 'node:path';
import { listModules } from './support/listModules';

function exitWithMessage(message) {
  console.error(message);
  process.exit(2);
}

async function runEvaluation(taskName, dataPath) {
  const tasks = listModules('evaluation');
  const task = tasks.find(({ name }) => name === taskName);
  if (!task || !dataPath) {
    const taskNames = tasks.map(({ name }) => name).join(', ');
    exitWithMessage(
      `Usage: npm run -s evaluate -- TASK PATH\nTasks: ${taskNames}`,
    );
  }
  if (!existsSync(dataPath)) {
    exitWithMessage(`PATH ${dataPath} does not exist`);
  }
  const { evaluateTask } = require(task.modulePath);
  console.log(JSON.stringify(await evaluateTask(path.resolve(dataPath))));
}

runEvaluation(process.argv[2], process.argv[3]);
