import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DEV_OPERATOR_KEY } from '@gadeuk/dev-server/dev-operator-key';
import { COMMAND_GROUPS } from '@gadeuk/server/cli/command-groups';
import { describe, expect, it } from 'vitest';
import { createApiClient } from '../../support/api-client';
import { findFreePort } from '../../support/find-free-port';
import { createTestStation, createTestUser } from '../../support/fixtures';
import { setUpTestServer } from '../../support/test-server';
import { listRoutes } from '../http/route-table';
import { createTemporaryDirectory, runCli } from './run-cli';

const STATIONS_CSV = '상호,주소,위도,경도\n역삼주유소,서울 강남구 테헤란로 212,37.5006,127.0364\n';

const server = setUpTestServer();

function runOperator(commandLine: string, variables = {}) {
  return runCli(commandLine, { API_URL: server.url, OPERATOR_KEY: DEV_OPERATOR_KEY, ...variables });
}

it('has one command for each route under /operator', async () => {
  const routes = (await listRoutes(server)).filter(({ path }) => path.startsWith('/operator/'));
  const commands = COMMAND_GROUPS.flatMap((group) => group.commands);

  expect(commands.map(({ route }) => route).sort()).toEqual(routes.map(({ name }) => name).sort());
});

it('creates a working key through DATABASE_URL', async () => {
  const { stdout } = await runCli('keys bootstrap --name first --json', {
    DATABASE_URL: server.config.databaseUrl,
  });

  const response = await createApiClient(server.url, JSON.parse(stdout).key).get('/operator/keys');
  expect(response.status).toBe(200);
});

it('changes one price and keeps the others', async () => {
  await createTestStation(server, { id: 'yeoksam', prices: { gasoline: 1650, diesel: 1540 } });

  const { stdout } = await runOperator('stations update yeoksam --gasoline 1,659 --json');

  expect(JSON.parse(stdout).prices).toEqual({ gasoline: 1659, diesel: 1540 });
});

describe('grants', () => {
  it('changes nothing with --dry-run', async () => {
    const user = await createTestUser(server);

    const result = await runOperator(
      'points grant --audience all --amount 500 --reason 보상 --dry-run',
    );

    expect(result).toMatchObject({ exitCode: 0, stderr: 'Dry run: nothing was changed.\n' });
    expect((await user.api.get('/benefits')).body.pointBalance).toBe(0);
  });

  it('grants once when the command is repeated with the key that it printed', async () => {
    const user = await createTestUser(server);
    const commandLine = `points grant --user-id ${user.id} --amount 500 --reason 보상`;
    const { stderr } = await runOperator(commandLine);

    const { exitCode } = await runOperator(
      `${commandLine} ${stderr.match(/--idempotency-key \S+/)}`,
    );

    expect(exitCode).toBe(0);
    expect((await user.api.get('/benefits')).body.pointBalance).toBe(500);
  });
});

describe('files', () => {
  it('imports a file relative to the directory where npm was run', async () => {
    const directory = await createTemporaryDirectory();
    await writeFile(join(directory, '주유소.csv'), STATIONS_CSV);

    const { stdout } = await runOperator('stations import 주유소.csv', { INIT_CWD: directory });

    expect(stdout).toMatch(/createdCount +│ 1 /);
  });

  it('writes issued POS keys to the output file and not to the terminal', async () => {
    const outputPath = join(await createTemporaryDirectory(), 'keys.csv');
    await server.operator.post('/operator/stations/import', Buffer.from(STATIONS_CSV));

    const { stdout } = await runOperator(`pos-keys create-missing --output ${outputPath}`);

    expect(await readFile(outputPath, 'utf8')).toMatch(/"역삼주유소","pos_[\w-]{43}/);
    expect(stdout).not.toContain('pos_');
  });

  it('sends no request when the output file exists', async () => {
    const outputPath = join(await createTemporaryDirectory(), 'keys.csv');
    await writeFile(outputPath, 'earlier keys');

    const { exitCode } = await runOperator(`pos-keys create-missing --output ${outputPath}`);

    expect(exitCode).toBe(2);
    expect((await server.operator.get('/operator/audit-log')).body.items).toEqual([]);
  });

  it('leaves no output file when the request is refused', async () => {
    const directory = await createTemporaryDirectory();

    const { exitCode } = await runOperator(
      'cards issue --product-id unknown --card-count 1 --output cards.csv',
      { INIT_CWD: directory },
    );

    expect(exitCode).toBe(1);
    expect(await readdir(directory)).toEqual([]);
  });
});

describe('failures', () => {
  it.each([
    ['API_URL is not set', 'keys list', { API_URL: '' }, 2],
    ['OPERATOR_KEY is not set', 'keys list', { OPERATOR_KEY: '' }, 2],
    ['Cannot read', 'stations import absent.csv', {}, 2],
    ['Expected a number', 'stations update yeoksam --diesel 15,40', {}, 2],
    ['npm consumed --dry-run', 'pos-keys create-missing', { npm_config_dry_run: 'true' }, 2],
    ['Check OPERATOR_KEY', 'keys list', { OPERATOR_KEY: 'unknown' }, 1],
  ])('reports "%s"', async (expectedMessage, commandLine, variables, expectedExitCode) => {
    const result = await runOperator(commandLine, variables);

    expect(result).toEqual({
      exitCode: expectedExitCode,
      stdout: '',
      stderr: expect.stringContaining(expectedMessage),
    });
  });

  it('exits with 3 when the server is unreachable', async () => {
    const apiUrl = `http://127.0.0.1:${await findFreePort()}`;

    const { exitCode, stderr } = await runOperator('keys list', { API_URL: apiUrl });

    expect(exitCode).toBe(3);
    expect(stderr).toContain(`Cannot reach the server at ${apiUrl}`);
  });
});
