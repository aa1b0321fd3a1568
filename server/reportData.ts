import { parseArgs } from 'node:util';
import { DEFAULT_INPUT_DIRECTORY } from './directories';
import { buildSnapshot } from './publisher/buildSnapshot';
import { formatJsonReport, formatTextReport } from './report/formatReport';
import { listClubVerdicts } from './report/listClubVerdicts';
import { runEntryPoint } from './runEntryPoint';

const USAGE = `Usage: npm run data:report -- [OPTIONS]

  --input-directory DIR  the CSV files (default: server/data)
  --json                 print [{ clubId, presetId, excessCount }]`;

function reportData(): void {
  const { values } = parseArgs({
    options: {
      'input-directory': { type: 'string', default: DEFAULT_INPUT_DIRECTORY },
      json: { type: 'boolean' },
      help: { type: 'boolean', short: 'h' },
    },
  });
  if (values.help) {
    console.log(USAGE);
    return;
  }
  const verdicts = listClubVerdicts(buildSnapshot(values['input-directory']));
  console.log(values.json ? formatJsonReport(verdicts) : formatTextReport(verdicts));
}

runEntryPoint(reportData);
