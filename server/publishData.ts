import { parseArgs } from 'node:util';
import { DEFAULT_INPUT_DIRECTORY, DEFAULT_SNAPSHOT_DIRECTORY } from './directories';
import { publishDirectory } from './publisher/publishDirectory';
import { runEntryPoint } from './runEntryPoint';

const USAGE = `Usage: npm run data:publish -- [--input-directory DIR] [--output-directory DIR]

  --input-directory   the CSV files (default: server/data)
  --output-directory  the directory that the server reads (default: server/snapshots)`;

async function publishData(): Promise<void> {
  const { values } = parseArgs({
    options: {
      'input-directory': { type: 'string', default: DEFAULT_INPUT_DIRECTORY },
      'output-directory': { type: 'string', default: DEFAULT_SNAPSHOT_DIRECTORY },
      help: { type: 'boolean', short: 'h' },
    },
  });
  console.log(
    values.help
      ? USAGE
      : await publishDirectory(values['input-directory'], values['output-directory']),
  );
}

runEntryPoint(publishData);
