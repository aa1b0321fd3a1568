import { parseArgs } from 'node:util';
import { DEFAULT_INPUT_DIRECTORY, DEFAULT_SNAPSHOT_DIRECTORY } from './directories';
import { publishDirectory } from './publisher/publishDirectory';
import { runEntryPoint } from './runEntryPoint';

const USAGE = `Usage: npm run data:publish -- [OPTIONS]

  --input-directory DIR   the CSV files (default: server/data)
  --output-directory DIR  the directory that the server reads (default: server/snapshots)
  --dry-run               validate and list the changes, but write nothing
  --allow-removals        publish although many rows of the current snapshot are gone`;

async function publishData(): Promise<void> {
  const { values } = parseArgs({
    options: {
      'input-directory': { type: 'string', default: DEFAULT_INPUT_DIRECTORY },
      'output-directory': { type: 'string', default: DEFAULT_SNAPSHOT_DIRECTORY },
      'dry-run': { type: 'boolean' },
      'allow-removals': { type: 'boolean' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) {
    console.log(USAGE);
    return;
  }
  const report = await publishDirectory(values['input-directory'], values['output-directory'], {
    isDryRun: values['dry-run'],
    allowsRemovals: values['allow-removals'],
  });
  console.log(report);
}

runEntryPoint(publishData);
