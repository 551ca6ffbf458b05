import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

const DEFAULT_CELLS = {
  plate: '12가3456',
  report_date: '2027-03-01',
  ownership_status: 'normal',
  record_type: 'none',
  date: '',
  km: '',
  cost_krw: '',
  result: '',
  description: '',
  description_en: '',
};

/** Runs import-history on one row per element of `rowOverrides`, and returns its output. */
export async function importHistoryRows(
  server,
  rowOverrides: Partial<typeof DEFAULT_CELLS>[],
): Promise<string> {
  const lines = [
    Object.keys(DEFAULT_CELLS),
    ...rowOverrides.map(cells => Object.values({ ...DEFAULT_CELLS, ...cells })),
  ].map(cells => cells.join(','));
  const filePath = path.join(server.mediaDirectory, `${randomUUID()}.csv`);
  await writeFile(filePath, lines.join('\n'));
  return server.runCommand('import-history', filePath);
}

/** Looks `plate` up as a new member. */
export async function fetchHistoryReport(server, plate = '12가3456') {
  const { client } = await server.signIn();
  const response = await client
    .post('/history/lookup')
    .send({ plate })
    .expect(200);
  return response.body.report;
}
