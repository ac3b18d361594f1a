import { type ChildProcess, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import type { Schemas } from '@/api/types';

import { ApiClient, ApiUser } from './ApiClient';

/** The dev server on a new PostgreSQL database. */
export class DevServer extends ApiClient {
  private constructor(
    port: number,
    private readonly serverProcess: ChildProcess,
  ) {
    super(`http://127.0.0.1:${port}`);
  }

  /** Starts at the beginning of a minute with the feed paused, so only the test moves prices. */
  static async start(port: number, withDemoData: boolean): Promise<DevServer> {
    const command =
      `-C server run python -m dev --host 127.0.0.1 --port ${port} --test-database`.split(' ');
    const serverProcess = spawn('poetry', withDemoData ? command : [...command, '--no-demo-data'], {
      stdio: ['ignore', 'ignore', 'pipe'],
    });
    await new Promise<void>((resolve, reject) => {
      let log = '';
      serverProcess.stderr.on('data', (chunk) => {
        log += chunk;
        if (log.includes('Uvicorn running')) resolve();
      });
      serverProcess.on('error', reject);
      serverProcess.on('exit', () => reject(new Error(`The dev server exited:\n${log}`)));
    });
    serverProcess.stderr.on('data', (chunk) => {
      if (!String(chunk).startsWith('INFO')) process.stderr.write(chunk);
    });

    const server = new DevServer(port, serverProcess);
    await server.setFeedPaused(true);
    await server.setPrices({});
    return server;
  }

  async stop(): Promise<void> {
    if (this.serverProcess.kill()) await once(this.serverProcess, 'exit');
  }

  async getLoginCode(email: string): Promise<string> {
    const path = `/dev/login-code?${new URLSearchParams({ email })}`;
    return (await this.sendRequest<{ code: string }>('GET', path)).code;
  }

  async signIn(email: string): Promise<ApiUser> {
    await this.sendRequest('POST', '/auth/request', { email });
    const code = await this.getLoginCode(email);
    const session = await this.sendRequest<Schemas['SessionResponse']>('POST', '/auth/verify', {
      email,
      code,
    });
    return new ApiUser(this.url, session);
  }

  async createUser(nickname = 'kumo'): Promise<ApiUser> {
    const user = await this.signIn(`${randomUUID()}@example.com`);
    await user.sendRequest('POST', '/account', { nickname });
    return user;
  }

  setFeedPaused(paused: boolean): Promise<void> {
    return this.sendRequest('PUT', '/dev/price-feed', { paused });
  }

  /** Moves the clock. The skipped minutes get ticks only if the feed is running. */
  advanceClock(minutes: number): Promise<void> {
    return this.sendRequest('POST', '/dev/clock/advance', { minutes });
  }

  /** Lets the random walk run for `minutes`. */
  async runMarket(minutes: number): Promise<void> {
    await this.setFeedPaused(false);
    await this.advanceClock(minutes);
    await this.setFeedPaused(true);
  }

  /** Moves to the next minute and ticks every pair, with `prices` changed. */
  setPrices(prices: Record<string, string>): Promise<void> {
    return this.sendRequest('POST', '/dev/ticks', { prices });
  }
}
