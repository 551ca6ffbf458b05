import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { getKoreaDate, getKoreaInstant } from '../src/time/koreaTime.js';
import { startTestServer } from './testServer.js';

describe.each(['UTC', 'Asia/Seoul', 'America/Los_Angeles'])(
  'under TZ=%s',
  timeZone => {
    beforeEach(() => void vi.stubEnv('TZ', timeZone));
    afterEach(() => void vi.unstubAllEnvs());

    test('reads a DATE column as the same day', async () => {
      const { context } = await startTestServer();
      const { rows } = await context.pool.query(
        "SELECT DATE '2023-09-01' AS day",
      );
      expect(rows).toEqual([{ day: '2023-09-01' }]);
    });

    test('finds the Korean date of an instant', () => {
      expect(getKoreaDate(new Date('2026-12-31T15:00:00Z'))).toBe('2027-01-01');
    });

    test('finds the instant of a Korean hour', () => {
      expect(getKoreaInstant('2027-03-14', 18)).toEqual(
        new Date('2027-03-14T09:00:00Z'),
      );
    });
  },
);
